import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { useTranslation } from '@/shared/i18n';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Stands in for a query's content until it has data: the cause and Retry, or else `skeleton`. */
export function QueryFallback({ query, skeleton }) {
  const { t, describeError } = useTranslation();
  if (!query.error) {
    return <Skeleton>{skeleton}</Skeleton>;
  }
  return (
    <EmptyState
      icon={CloudAlert}
      tone="red"
      title={t('common.loadFailed')}
      message={describeError(query.error)}
    >
      <Button
        isCompact
        variant="secondary"
        icon={RefreshCw}
        label={t('common.retry')}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}
