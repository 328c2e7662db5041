import { Card, StatRow } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

/** `summary` is a TeamSummary. Without one, dashes keep the card's place. */
export function TeamSummaryCard({ summary }) {
  const { t, formatPercent } = useTranslation();
  const { completionRate = null, inProgressCount = '–', overdueCount = '–' } = summary ?? {};
  return (
    <Card>
      <StatRow
        stats={[
          { label: t('compliance.summary.rate'), value: formatPercent(completionRate) },
          { label: t('compliance.summary.inProgress'), value: inProgressCount },
          {
            label: t('compliance.groups.overdue'),
            value: overdueCount,
            color: summary?.overdueCount > 0 ? colors.statusRed : undefined,
          },
        ]}
      />
    </Card>
  );
}
