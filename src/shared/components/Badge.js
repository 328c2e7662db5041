import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '@/shared/theme';

import { AppText } from './AppText';

export function Badge({ label, icon: Icon, tone = 'neutral' }) {
  const { color, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {Icon && <Icon size={13} color={color} />}
      <AppText variant="badge" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
