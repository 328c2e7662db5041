import { LineChart, summarizeField } from '@/shared/charts';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

import { useMetricFormat } from '../hooks/useMetricFormat';
import { MINUTES_PER_HOUR, SLEEP_TYPE } from '../utils/metricTypes';

/** The daily values of one type. `period` is the result of `selectPeriod`. */
export function MetricChart({ type, period: { startDate, endDate, items: days } }) {
  const { t } = useTranslation();
  const { formatAmount, formatValue } = useMetricFormat();
  // Sleep is plotted in hours, so that the ticks fall on whole hours.
  const divisor = type === SLEEP_TYPE ? MINUTES_PER_HOUR : 1;

  function describeDays() {
    const name = t(`metrics.types.${type}.name`);
    const statistics = summarizeField(days, 'value');
    if (!statistics) {
      return t('metrics.chart.empty', { name });
    }
    return t('metrics.chart.summary', {
      name,
      min: formatValue(type, statistics.min),
      mean: formatValue(type, statistics.mean),
      max: formatValue(type, statistics.max),
    });
  }

  return (
    <LineChart
      points={days.map(({ localDate, value }) => ({ localDate, value: value / divisor }))}
      startDate={startDate}
      endDate={endDate}
      color={colors.chartMetric}
      formatValue={(value) => formatAmount(type, value * divisor)}
      summary={describeDays()}
    />
  );
}
