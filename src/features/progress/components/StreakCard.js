import { summarizeField } from '@/shared/charts';
import { Card, StatRow } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

export function StreakCard({ streak, period }) {
  const { t } = useTranslation();
  const statistics = summarizeField(period.items, 'score');
  const stats = [
    {
      label: t('progress.statistics.streak'),
      value: streak.current,
      color: streak.current > 0 ? colors.accent : colors.foregroundMuted,
    },
    { label: t('progress.statistics.bestStreak'), value: streak.best },
    {
      label: t('progress.statistics.meanScore'),
      value: statistics ? Math.round(statistics.mean) : '–',
    },
  ];

  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}
