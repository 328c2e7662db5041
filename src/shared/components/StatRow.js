import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/shared/theme';

import { AppText } from './AppText';

// A third of a 320 pt screen holds a long German word up to this scale.
const MAX_LABEL_SCALE = 1.15;

/** Big numbers side by side, for use in a Card. `stats` are `{ label, value, suffix?, color? }`. */
export function StatRow({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, suffix, color }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divided]}>
          <AppText variant="numberLarge" color={color} align="center" allowFontScaling={false}>
            {value}
            {suffix && (
              <AppText variant="secondary" allowFontScaling={false} style={styles.suffix}>
                {suffix}
              </AppText>
            )}
          </AppText>
          <AppText variant="caption" align="center" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
  stat: { flex: 1, paddingHorizontal: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.borderSubtle },
  suffix: { letterSpacing: 0 },
});
