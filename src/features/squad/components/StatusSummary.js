import { Card, SegmentBar, StatRow } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, tones } from '@/shared/theme';

const STATUSES = ['red', 'amber', 'green'];

function countEntries(entries, status) {
  return entries.filter((entry) => entry.status === status).length;
}

export function StatusSummary({ entries }) {
  const { t } = useTranslation();
  const statusStats = STATUSES.map((status) => ({
    label: t(`common.status.${status}`),
    value: countEntries(entries, status),
    color: tones[status].color,
  }));
  const missingStat = {
    label: t('common.status.none'),
    value: countEntries(entries, null),
    color: colors.foregroundMuted,
  };

  return (
    <Card>
      <StatRow stats={[...statusStats, missingStat]} />
      <SegmentBar segments={statusStats} total={entries.length} />
    </Card>
  );
}
