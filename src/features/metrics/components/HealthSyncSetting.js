import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { useProfile, useUpdateProfile } from '@/api/profile';
import { IconAvatar, ListGroup, SwitchRow, useToast } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';

import { useHealthLink } from '../hooks/useHealthLink';

export function HealthSyncSetting() {
  const { t, describeError } = useTranslation();
  const { healthSource } = useAdapters();
  const { healthSyncEnabled } = useProfile();
  const { isLinked } = useHealthLink();
  const updateProfile = useUpdateProfile();
  const { showError } = useToast();

  if (!healthSource.isSupported) {
    return null;
  }

  const isOn = updateProfile.isPending
    ? updateProfile.variables.healthSyncEnabled
    : healthSyncEnabled;
  const enabledSubtitle = t(isLinked ? 'metrics.setting.on' : 'metrics.setting.notConnected');

  function saveSetting(isEnabled) {
    updateProfile.mutate(
      { healthSyncEnabled: isEnabled },
      { onError: (error) => showError(describeError(error)) },
    );
  }

  return (
    <ListGroup>
      <SwitchRow
        leading={<IconAvatar icon={HeartPulse} />}
        title={t('metrics.setting.title')}
        subtitle={isOn ? enabledSubtitle : t('metrics.setting.off')}
        isOn={isOn}
        disabled={updateProfile.isPending}
        onChange={saveSetting}
      />
    </ListGroup>
  );
}
