import Download from 'lucide-react-native/icons/download';
import Link from 'lucide-react-native/icons/link';
import Pause from 'lucide-react-native/icons/pause';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useUpdateProfile } from '@/api/profile';
import { Button, Card, IconAvatar, ListRow, useToast } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';
import { radii, spacing } from '@/shared/theme';

import { useHealthSync } from '../hooks/useHealthSync';
import { METRIC_TYPE_KEYS } from '../utils/metricTypes';
import { HealthConnectSheet } from './HealthConnectSheet';

/** `action` is the next step, and a key of `metrics.connection`. */
const PRESENTATIONS_BY_STATUS = {
  notInstalled: { icon: Download, tone: 'accent', action: 'install' },
  notConnected: { icon: Link, tone: 'accent', action: 'start' },
  syncOff: { icon: Pause, tone: 'neutral', action: 'enableSync', hasDetails: true },
  denied: { icon: Unlink, tone: 'amber', action: 'openSettings' },
  partial: { icon: Link, tone: 'amber', action: 'openSettings', hasDetails: true },
  connected: { icon: Link, tone: 'green', hasDetails: true },
};

/** The state of the link to Health Connect and the next step; nothing on iOS. */
export function HealthConnectCard() {
  const { t, describeError } = useTranslation();
  const { healthSource, links } = useAdapters();
  const { status, grantedTypes } = useHealthSync();
  const updateProfile = useUpdateProfile();
  const { showError } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!status) {
    return null;
  }

  const { icon, tone, action, hasDetails } = PRESENTATIONS_BY_STATUS[status];
  const openSheet = () => setIsSheetOpen(true);
  const actionHandlers = {
    start: openSheet,
    openSettings: () => healthSource.openSettings(),
    install: () =>
      links
        .openUrl(healthSource.installUrl)
        .catch(() => showError(t('metrics.connection.storeFailed'))),
    enableSync: () =>
      updateProfile.mutate(
        { healthSyncEnabled: true },
        { onError: (error) => showError(describeError(error)) },
      ),
  };

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconAvatar icon={icon} tone={tone} />}
        title={t('metrics.connection.title')}
        subtitle={t(`metrics.connection.status.${status}`, {
          grantedCount: grantedTypes.length,
          typeCount: METRIC_TYPE_KEYS.length,
        })}
        onPress={hasDetails ? openSheet : undefined}
      />
      {action && (
        <Button
          isCompact
          variant={status === 'notConnected' ? 'primary' : 'secondary'}
          label={t(`metrics.connection.${action}`)}
          isLoading={updateProfile.isPending}
          onPress={actionHandlers[action]}
          style={styles.action}
        />
      )}
      {isSheetOpen && <HealthConnectSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 0, gap: 0, borderRadius: radii.row },
  action: { marginBottom: spacing.md },
});
