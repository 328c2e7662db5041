import { useLatestMetrics } from '@/api/metrics';
import { SectionHeader } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';

import { EmptyMetricTile, MetricTile, TileGrid } from './MetricTile';

const SUGGESTED_TYPES = ['sleep_minutes', 'resting_hr'];

/** Today's section for its `latestMetrics`. Without any, it suggests two types to start with. */
export function LatestMetricTiles({ metrics }) {
  const { t } = useTranslation();
  const now = useNow();
  const latestMetrics = useLatestMetrics(metrics);
  return (
    <>
      <SectionHeader title={t('metrics.latest')} />
      <TileGrid>
        {latestMetrics.length === 0
          ? SUGGESTED_TYPES.map((type) => <EmptyMetricTile key={type} type={type} />)
          : latestMetrics.map((metric) => (
              <MetricTile key={metric.type} metric={metric} now={now} />
            ))}
      </TileGrid>
    </>
  );
}
