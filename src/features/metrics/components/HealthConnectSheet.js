import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';

import { useProfile, useUpdateProfile } from '@/api/profile';
import {
  AppText,
  Badge,
  Button,
  Column,
  ErrorNotice,
  IconAvatar,
  Notice,
  Row,
  Sheet,
} from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

import { useHealthLink } from '../hooks/useHealthLink';
import { useHealthSync } from '../hooks/useHealthSync';
import { useVisibilityText } from '../hooks/useVisibilityText';
import { METRIC_TYPE_KEYS, METRIC_TYPES } from '../utils/metricTypes';

function ReadTypeRow({ type, showsPermission }) {
  const { t } = useTranslation();
  const isGranted = useHealthSync().grantedTypes.includes(type);
  return (
    <Row gap="md" accessible>
      <IconAvatar icon={METRIC_TYPES[type].icon} tone="metric" />
      <Column fill>
        <AppText variant="action">{t(`metrics.types.${type}.name`)}</AppText>
        <AppText variant="secondary">{t(`metrics.types.${type}.read`)}</AppText>
      </Column>
      {showsPermission &&
        (isGranted ? (
          <Badge tone="green" icon={Check} label={t('metrics.connection.on')} />
        ) : (
          <Badge label={t('metrics.connection.off')} />
        ))}
    </Row>
  );
}

function ConnectButton({ onConnected }) {
  const { t } = useTranslation();
  const { healthSource } = useAdapters();
  const { healthSyncEnabled } = useProfile();
  const updateProfile = useUpdateProfile();
  const { syncNow } = useHealthSync();
  const { createLink } = useHealthLink();
  const [attempt, setAttempt] = useState({ isPending: false, error: null });

  async function connectSource() {
    setAttempt({ isPending: true, error: null });
    try {
      if (!healthSyncEnabled) {
        await updateProfile.mutateAsync({ healthSyncEnabled: true });
      }
      await healthSource.requestAccess();
      await createLink();
      syncNow();
      onConnected();
    } catch (error) {
      setAttempt({ isPending: false, error });
    }
  }

  return (
    <>
      <ErrorNotice error={attempt.error} />
      <Button
        label={t('metrics.connection.connect')}
        isLoading={attempt.isPending}
        onPress={connectSource}
      />
    </>
  );
}

/** States what is read and who sees it. Before the link it connects; later it leads to settings. */
export function HealthConnectSheet({ onClose }) {
  const { t } = useTranslation();
  const { healthSource } = useAdapters();
  const { isLinked } = useHealthLink();
  const visibilityText = useVisibilityText();

  const footer = isLinked ? (
    <Button
      variant="secondary"
      label={t('metrics.connection.openSettings')}
      onPress={() => healthSource.openSettings()}
    />
  ) : (
    <ConnectButton onConnected={onClose} />
  );

  return (
    <Sheet title={t('metrics.connection.title')} footer={footer} onClose={onClose}>
      <AppText color={colors.foregroundSecondary}>{t('metrics.connection.statement')}</AppText>
      <Notice icon={Eye} title={visibilityText} message={t('metrics.visibility.details')} />
      {METRIC_TYPE_KEYS.map((type) => (
        <ReadTypeRow key={type} type={type} showsPermission={isLinked} />
      ))}
    </Sheet>
  );
}
