import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { AppText, Row, STATUS_ICONS } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, radii, spacing, tones } from '@/shared/theme';
import { parseLocalDate } from '@/shared/utils/time';

function DayCell({ day: { localDate, status, isPending }, isToday }) {
  const { t, formatLongDate, formatWeekdayInitial } = useTranslation();
  const date = parseLocalDate(localDate);
  const Icon = isPending ? RefreshCw : STATUS_ICONS[status];
  const { color, fill } = tones[status ?? 'neutral'];
  const statusText = t(isPending ? 'sync.pending' : `common.status.${status ?? 'none'}`);

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatLongDate(date)}: ${statusText}`}
      style={styles.day}
    >
      <View style={[styles.cell, Icon ? { backgroundColor: fill } : styles.emptyCell]}>
        {Icon && <Icon size={14} color={color} />}
      </View>
      <AppText variant={isToday ? 'badge' : 'caption'} align="center">
        {formatWeekdayInitial(date)}
      </AppText>
    </View>
  );
}

/** The statuses of `days`, which end today. */
export function RecentDays({ days }) {
  return (
    <Row style={styles.row}>
      {days.map((day, index) => (
        <DayCell key={day.localDate} day={day} isToday={index === days.length - 1} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  day: { flex: 1, gap: spacing.xs },
  cell: { height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  emptyCell: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong },
});
