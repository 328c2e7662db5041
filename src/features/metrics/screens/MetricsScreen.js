import Eye from 'lucide-react-native/icons/eye';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { useMetricSummaries } from '@/api/metrics';
import { useSession } from '@/api/session/SessionContext';
import { SyncNotice } from '@/features/sync';
import {
  AppText,
  Button,
  EmptyState,
  PageTitle,
  QueryFallback,
  Row,
  ScrollScreen,
} from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';
import { toLocalDate } from '@/shared/utils/time';

import { HealthConnectCard } from '../components/HealthConnectCard';
import { EmptyMetricTile, MetricTile, TileGrid, TileGridSkeleton } from '../components/MetricTile';
import { SyncFailureNotice } from '../components/SyncFailureNotice';
import { useHealthSync } from '../hooks/useHealthSync';
import { useVisibilityText } from '../hooks/useVisibilityText';
import { METRIC_TYPE_KEYS } from '../utils/metricTypes';

const TREND_POINT_COUNT = 7;

function useOverline(now) {
  const { t, formatTime, formatDay } = useTranslation();
  const { isSyncing, lastSyncedAt } = useHealthSync();
  if (isSyncing) {
    return t('metrics.sync.running');
  }
  if (!lastSyncedAt) {
    return t('metrics.overline');
  }
  const isFromToday = toLocalDate(lastSyncedAt) === toLocalDate(now);
  const time = isFromToday ? formatTime(lastSyncedAt) : formatDay(lastSyncedAt, now);
  return t('metrics.sync.done', { time });
}

function MetricTiles({ query, summaries, now }) {
  const { t } = useTranslation();
  if (summaries.length === 0) {
    return query.data ? (
      <EmptyState
        icon={HeartPulse}
        tone="metric"
        title={t('metrics.empty.title')}
        message={t('metrics.empty.message')}
      />
    ) : (
      <QueryFallback query={query} skeleton={<TileGridSkeleton />} />
    );
  }
  return (
    <TileGrid>
      {METRIC_TYPE_KEYS.map((type) => {
        const summary = summaries.find((candidate) => candidate.type === type);
        return summary ? (
          <MetricTile
            key={type}
            metric={summary.latest}
            trendPoints={summary.days.slice(-TREND_POINT_COUNT)}
            now={now}
          />
        ) : (
          query.data && <EmptyMetricTile key={type} type={type} />
        );
      })}
    </TileGrid>
  );
}

function VisibilityNote() {
  const visibilityText = useVisibilityText();
  return (
    <Row style={styles.note}>
      <Eye size={14} color={colors.foregroundMuted} />
      <AppText variant="caption" color={colors.foregroundMuted} style={styles.noteText}>
        {visibilityText}
      </AppText>
    </Row>
  );
}

export function MetricsScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const { query, summaries } = useMetricSummaries(useSession().userId);
  const { syncNow } = useHealthSync();
  const overline = useOverline(now);

  function refreshMetrics() {
    syncNow();
    return query.refetch();
  }

  return (
    <ScrollScreen onRefresh={refreshMetrics}>
      <PageTitle overline={overline} title={t('common.tabs.Metrics')}>
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label={t('metrics.addManually')}
          onPress={() => navigation.navigate('AddMetric')}
        />
      </PageTitle>
      <SyncNotice query={query} />
      <SyncFailureNotice />
      <MetricTiles query={query} summaries={summaries} now={now} />
      <HealthConnectCard />
      <VisibilityNote />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: 'center' },
  noteText: { flexShrink: 1 },
});
