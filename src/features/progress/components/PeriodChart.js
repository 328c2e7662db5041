import { LineChart } from '@/shared/charts';
import { useTranslation } from '@/shared/i18n';
import { colors, tones } from '@/shared/theme';

import { summarizeValues } from '../utils/statistics';

/** Charts `field` of the check-ins of `period`. `getTone(checkIn)` colours each dot. */
export function PeriodChart({ title, period, field, getTone, ticks, band }) {
  const { t, formatNumber } = useTranslation();
  const { dayCount, startDate, endDate, checkIns } = period;
  const points = checkIns.map((checkIn) => ({
    localDate: checkIn.localDate,
    value: checkIn[field],
    color: tones[getTone(checkIn)].color,
  }));
  const statistics = summarizeValues(points.map(({ value }) => value));
  const summary = statistics
    ? t('progress.summary', { title, dayCount, ...statistics, mean: formatNumber(statistics.mean) })
    : t('progress.emptySummary', { title, dayCount });

  return (
    <LineChart
      points={points}
      startDate={startDate}
      endDate={endDate}
      ticks={ticks}
      band={band}
      color={colors.foregroundSecondary}
      formatValue={formatNumber}
      summary={summary}
    />
  );
}
