import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { useOperationQueue, useOperations } from '@/api/offlineQueue/useOperations';
import { AppText, Notice, Row } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';
import { toLocalDate } from '@/shared/utils/time';

import { PendingSyncBadge } from './PendingSyncBadge';

function StaleDataNotice({ query, isOnline, pendingCount, onRetry }) {
  const { t, formatTime, formatDayAndTime } = useTranslation();
  const now = useNow();
  const isFromToday = toLocalDate(query.dataUpdatedAt) === toLocalDate(now);
  const time = isFromToday
    ? formatTime(query.dataUpdatedAt)
    : formatDayAndTime(query.dataUpdatedAt, now);

  return (
    <Notice
      icon={isOnline ? CloudOff : WifiOff}
      title={t(isOnline ? 'sync.refreshFailed' : 'sync.offline')}
      onPress={onRetry}
    >
      <Row wrap gap="xs" style={styles.details}>
        <AppText variant="secondary">{t('sync.lastUpdated', { time })}</AppText>
        {pendingCount > 0 && <PendingSyncBadge count={pendingCount} />}
      </Row>
    </Notice>
  );
}

/**
 * Goes at the top of every screen that reads `query`. It says when the data on screen could not be
 * refreshed or an operation could not be sent, and leads to operations that the server refused.
 */
export function SyncNotice({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const queue = useOperationQueue();
  const { pendingOperations, refusedOperations } = useOperations();
  const isStale = query.data !== undefined && (!isOnline || query.isError);
  const isSendingDelayed = pendingOperations.some(({ isDelayed }) => isDelayed);

  function retrySync() {
    queue.sendPending();
    query.refetch();
  }

  return (
    <>
      {isStale && (
        <StaleDataNotice
          query={query}
          isOnline={isOnline}
          pendingCount={pendingOperations.length}
          onRetry={retrySync}
        />
      )}
      {!isStale && isSendingDelayed && (
        <Notice
          icon={CloudOff}
          title={t('sync.delayed.title', { count: pendingOperations.length })}
          message={t('sync.delayed.hint')}
          onPress={retrySync}
        />
      )}
      {refusedOperations.length > 0 && (
        <Notice
          tone="red"
          icon={CircleAlert}
          title={t('sync.notSent.count', { count: refusedOperations.length })}
          message={t('sync.notSent.hint')}
          onPress={() => navigation.navigate('NotSent')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { justifyContent: 'space-between' },
});
