import { LineChart } from '@/shared/charts';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

import { useMetricFormat } from '../hooks/useMetricFormat';
import { calculateStatistics } from '../utils/metricDays';
import { MINUTES_PER_HOUR, SLEEP_TYPE } from '../utils/metricTypes';

/** The daily values of one type. `period` is the result of `selectPeriod`. */
export function MetricChart({ type, period: { startDate, endDate, points } }) {
  const { t } = useTranslation();
  const { formatAmount, formatValue } = useMetricFormat();
  // Sleep is plotted in hours, so that the ticks fall on whole hours.
  const divisor = type === SLEEP_TYPE ? MINUTES_PER_HOUR : 1;

  function describePoints() {
    const name = t(`metrics.types.${type}.name`);
    if (points.length === 0) {
      return t('metrics.chart.empty', { name });
    }
    const { lowest, average, highest } = calculateStatistics(points);
    return t('metrics.chart.summary', {
      name,
      lowest: formatValue(type, lowest),
      average: formatValue(type, average),
      highest: formatValue(type, highest),
    });
  }

  return (
    <LineChart
      points={points.map(({ localDate, value }) => ({ localDate, value: value / divisor }))}
      startDate={startDate}
      endDate={endDate}
      color={colors.chartMetric}
      formatValue={(value) => formatAmount(type, value * divisor)}
      summary={describePoints()}
    />
  );
}
