import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Badge } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

/** Marks one unsent record, or, with `count`, sums up the queue. */
export function PendingSyncBadge({ count }) {
  const { t } = useTranslation();
  const label = count ? t('sync.pendingCount', { count }) : t('sync.pending');
  return <Badge tone="amber" icon={RefreshCw} label={label} />;
}
