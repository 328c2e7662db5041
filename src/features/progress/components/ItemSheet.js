import { getAnswerTone, RATINGS } from '@/features/checkIns';
import { PeriodPicker, summarizeField } from '@/shared/charts';
import { AppText, Card, Sheet, StatRow } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { PeriodChart } from './PeriodChart';

export function ItemSheet({ item, period, onDayCountChange, onClose }) {
  const { t, formatNumber } = useTranslation();
  const title = t(`checkIns.items.${item}.title`);
  const statistics = summarizeField(period.items, item);
  const isLowerBetter = getAnswerTone(item, RATINGS[0]) === 'green';
  const stats = ['latest', 'mean'].map((key) => ({
    label: t(`progress.statistics.${key}`),
    value: statistics ? formatNumber(statistics[key]) : '–',
  }));

  return (
    <Sheet title={title} onClose={onClose}>
      <PeriodPicker dayCount={period.dayCount} onChange={onDayCountChange} />
      <Card>
        <StatRow stats={stats} />
        <PeriodChart
          title={title}
          period={period}
          field={item}
          getTone={(checkIn) => getAnswerTone(item, checkIn[item])}
          ticks={RATINGS}
        />
      </Card>
      <AppText variant="secondary" align="center">
        {t(isLowerBetter ? 'progress.lowerIsBetter' : 'progress.higherIsBetter')}
      </AppText>
    </Sheet>
  );
}
