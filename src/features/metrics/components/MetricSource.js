import { PendingSyncBadge } from '@/features/sync';
import { AppText, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { joinDetails } from '@/shared/utils/text';

import { useMetricFormat } from '../hooks/useMetricFormat';

/** "Manual · today", with a badge while the value is unsent. */
export function MetricSource({ metric, now }) {
  const { t } = useTranslation();
  const { formatDate } = useMetricFormat();
  return (
    <Row wrap>
      <AppText variant="caption">
        {joinDetails(t(`metrics.sources.${metric.source}`), formatDate(metric.localDate, now))}
      </AppText>
      {metric.isPending && <PendingSyncBadge />}
    </Row>
  );
}
