import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, radii, spacing } from '@/shared/theme';
import { parseLocalDate } from '@/shared/utils/time';

/** The value and date of a projected `point`, on the sides of it that have more room. */
export function Tooltip({ point, plotWidth, plotHeight, formatValue }) {
  const { formatDayAndMonth } = useTranslation();
  const verticalPosition = point.y < plotHeight / 2 ? { bottom: 0 } : { top: 0 };
  const horizontalPosition =
    point.x < plotWidth / 2
      ? { left: point.x + spacing.md }
      : { right: plotWidth - point.x + spacing.md };

  return (
    <View style={[styles.tooltip, verticalPosition, horizontalPosition]}>
      <AppText variant="numberSmall" color={point.color}>
        {formatValue(point.value)}
      </AppText>
      <AppText variant="caption">{formatDayAndMonth(parseLocalDate(point.localDate))}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.backgroundSelected,
    backgroundColor: colors.backgroundControl,
    pointerEvents: 'none',
  },
});
