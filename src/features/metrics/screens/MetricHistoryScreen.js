import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useMetricHistory, useMetricSummaries } from '@/api/metrics';
import { useSession } from '@/api/session/SessionContext';
import { SyncNotice } from '@/features/sync';
import {
  Button,
  EmptyState,
  ListScreen,
  NavBar,
  QueryFallback,
  SectionHeader,
  SkeletonCard,
  SkeletonRows,
} from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';

import { DeleteMetricSheet } from '../components/DeleteMetricSheet';
import { MetricHistoryRow } from '../components/MetricHistoryRow';
import { MetricOverview } from '../components/MetricOverview';
import { METRIC_TYPES } from '../utils/metricTypes';

function EmptyHistory({ query, type, hasOverview }) {
  const { t } = useTranslation();
  if (!query.data) {
    const skeleton = (
      <>
        {!hasOverview && <SkeletonCard height={280} />}
        <SkeletonRows count={4} />
      </>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <EmptyState
      icon={METRIC_TYPES[type].icon}
      tone="metric"
      title={t('metrics.history.emptyTitle')}
      message={t('metrics.history.emptyMessage')}
    />
  );
}

/** The readings of one type. The athlete can add and delete values; a coach only reads. */
export function MetricHistoryScreen({ navigation, route }) {
  const { athleteId, type } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const isOwnHistory = useSession().userId === athleteId;
  const { query, metrics } = useMetricHistory(athleteId, type);
  const { query: summariesQuery, summaries } = useMetricSummaries(athleteId);
  const [metricToDelete, setMetricToDelete] = useState(null);
  const summary = summaries.find((candidate) => candidate.type === type);

  return (
    <>
      <ListScreen
        isGrouped
        navBar={<NavBar title={t(`metrics.types.${type}.name`)} />}
        onRefresh={() => Promise.all([query.refetch(), summariesQuery.refetch()])}
        header={
          <>
            <SyncNotice query={query} />
            {summary && <MetricOverview summary={summary} now={now} />}
            {metrics.length > 0 && <SectionHeader title={t('metrics.history.readings')} />}
          </>
        }
        empty={<EmptyHistory query={query} type={type} hasOverview={Boolean(summary)} />}
        data={metrics}
        pagedQuery={query}
        renderItem={({ item, index }) => (
          <MetricHistoryRow
            metric={item}
            now={now}
            isFirst={index === 0}
            isLast={index === metrics.length - 1}
            onDelete={isOwnHistory ? setMetricToDelete : undefined}
          />
        )}
        footer={
          isOwnHistory && (
            <Button
              icon={Plus}
              label={t('metrics.addValue')}
              onPress={() => navigation.navigate('AddMetric', { type })}
            />
          )
        }
      />
      {metricToDelete && (
        <DeleteMetricSheet metric={metricToDelete} onClose={() => setMetricToDelete(null)} />
      )}
    </>
  );
}
