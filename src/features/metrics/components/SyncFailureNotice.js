import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Notice } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { useHealthSync } from '../hooks/useHealthSync';

/** Names the types that the last sync could not read or upload, and retries on press. */
export function SyncFailureNotice() {
  const { t, formatList } = useTranslation();
  const { failures, syncNow } = useHealthSync();

  if (failures.length === 0) {
    return null;
  }

  const names = failures
    .filter(({ type }) => type)
    .map(({ type }) => t(`metrics.types.${type}.name`));
  return (
    <Notice
      tone="amber"
      icon={CircleAlert}
      title={t('metrics.sync.failed')}
      message={
        names.length > 0
          ? t('metrics.sync.failedTypes', { names: formatList(names) })
          : t('metrics.sync.noAnswer')
      }
      onPress={() => syncNow()}
    />
  );
}
