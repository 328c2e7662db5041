import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/shared/theme';

import { AppText } from './AppText';

/** Big numbers side by side, for use in a Card. `stats` are `{ label, value, suffix?, color? }`. */
export function StatRow({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, suffix, color }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divided]}>
          <AppText variant="numberLarge" color={color} align="center">
            {value}
            {suffix && (
              <AppText variant="secondary" style={styles.suffix}>
                {suffix}
              </AppText>
            )}
          </AppText>
          <AppText variant="caption" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
  stat: { flex: 1, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.borderSubtle },
  suffix: { letterSpacing: 0 },
});
