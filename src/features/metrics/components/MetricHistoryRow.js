import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';

import { PendingSyncBadge } from '@/features/sync';
import { IconButton, ListGroupItem, ListRow, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { capitalizeText, joinDetails } from '@/shared/utils/text';

import { useMetricFormat } from '../hooks/useMetricFormat';
import { METRIC_TYPES } from '../utils/metricTypes';

/** With `onDelete`, a manual value that the server has stored gets a delete button. */
export const MetricHistoryRow = memo(function MetricHistoryRow({
  metric,
  now,
  isFirst,
  isLast,
  onDelete,
}) {
  const { t, formatTime } = useTranslation();
  const { formatValue, formatDate } = useMetricFormat();
  const isManual = metric.source === 'manual';
  const hasTimeOfDay = !isManual && !METRIC_TYPES[metric.type].isDailyTotal;
  const value = formatValue(metric.type, metric.value);
  const date = formatDate(metric.localDate, now);

  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={value}
        subtitle={joinDetails(
          capitalizeText(date),
          hasTimeOfDay && formatTime(metric.measuredAt),
          t(`metrics.sources.${metric.source}`),
        )}
        trailing={
          onDelete &&
          isManual &&
          !metric.isPending && (
            <IconButton
              icon={Trash}
              label={t('metrics.history.deleteLabel', { value, date })}
              onPress={() => onDelete(metric)}
            />
          )
        }
      >
        {metric.isPending && (
          <Row>
            <PendingSyncBadge />
          </Row>
        )}
      </ListRow>
    </ListGroupItem>
  );
});
