import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';
import { parseLocalDate, shiftDate, toLocalDate } from '@/shared/utils/time';

import { countDaysBetween } from './geometry';

const LABEL_HEIGHT = 24;

function AxisLabel(textProps) {
  return (
    <AppText
      variant="caption"
      color={colors.foregroundMuted}
      maxFontSizeMultiplier={1.3}
      numberOfLines={1}
      {...textProps}
    />
  );
}

export function ValueAxis({ ticks, scaleY, formatValue }) {
  return (
    <View>
      {ticks.map((tick) => (
        <View key={tick} style={[styles.valueLabel, { top: scaleY(tick) - LABEL_HEIGHT / 2 }]}>
          <AxisLabel align="right">{formatValue(tick)}</AxisLabel>
        </View>
      ))}
    </View>
  );
}

export function DateAxis({ startDate, endDate }) {
  const { t, formatDayAndMonth } = useTranslation();
  const middleDate = shiftDate(startDate, Math.round(countDaysBetween(startDate, endDate) / 2));

  function formatDate(localDate) {
    return localDate === toLocalDate(new Date())
      ? t('progress.chart.today')
      : formatDayAndMonth(parseLocalDate(localDate));
  }

  return (
    <View style={styles.dateAxis}>
      <AxisLabel style={styles.dateLabel}>{formatDate(startDate)}</AxisLabel>
      <AxisLabel>{formatDate(middleDate)}</AxisLabel>
      <AxisLabel align="right" style={styles.dateLabel}>
        {formatDate(endDate)}
      </AxisLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the height. Absolute labels would give the axis no width.
  valueLabel: { height: LABEL_HEIGHT, marginBottom: -LABEL_HEIGHT, justifyContent: 'center' },
  dateAxis: { flexDirection: 'row' },
  dateLabel: { flex: 1 },
});
