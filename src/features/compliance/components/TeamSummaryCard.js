import { Card, StatRow } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

/** `summary` is a TeamSummary. Dashes stand in for it while `isLoading`. */
export function TeamSummaryCard({ summary, isLoading }) {
  const { t, formatPercent } = useTranslation();
  const { completionRate = null, inProgressCount, overdueCount } = summary ?? {};
  const hasFigures = completionRate !== null || inProgressCount > 0 || overdueCount > 0;
  if (!hasFigures && !isLoading) {
    return null;
  }
  return (
    <Card>
      <StatRow
        stats={[
          { label: t('compliance.summary.rate'), value: formatPercent(completionRate) },
          { label: t('compliance.summary.inProgress'), value: inProgressCount ?? '–' },
          {
            label: t('compliance.groups.overdue'),
            value: overdueCount ?? '–',
            color: overdueCount > 0 ? colors.statusRed : undefined,
          },
        ]}
      />
    </Card>
  );
}
