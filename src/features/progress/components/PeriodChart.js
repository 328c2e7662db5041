import { LineChart, summarizeField } from '@/shared/charts';
import { useTranslation } from '@/shared/i18n';
import { colors, tones } from '@/shared/theme';

/** Charts `field` of the check-ins of `period`. `getTone(checkIn)` colours each dot. */
export function PeriodChart({ title, period, field, getTone, ticks, band }) {
  const { t, formatNumber } = useTranslation();
  const { dayCount, startDate, endDate, items: checkIns } = period;
  const points = checkIns.map((checkIn) => ({
    localDate: checkIn.localDate,
    value: checkIn[field],
    color: tones[getTone(checkIn)].color,
  }));
  const statistics = summarizeField(checkIns, field);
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
