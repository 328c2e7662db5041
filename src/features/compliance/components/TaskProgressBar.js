import { SegmentBar } from '@/shared/components';
import { colors } from '@/shared/theme';

export function TaskProgressBar({ counts, isWithdrawn }) {
  return (
    <SegmentBar
      total={counts.total}
      segments={[
        { value: counts.done, color: isWithdrawn ? colors.borderStrong : colors.statusGreen },
        { value: counts.overdue, color: colors.statusRed },
      ]}
    />
  );
}
