import { StyleSheet } from 'react-native';

import { colors, containerStyles, sizes, spacing, tones } from '@/shared/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** One option of a set. For a chip that only acts, use a compact secondary Button. */
export function Chip({ label, icon: Icon, isSelected, style, ...touchableProps }) {
  const color = isSelected ? colors.accent : colors.foreground;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {Icon && <Icon size={16} color={color} />}
      <AppText variant="action" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...containerStyles.pill,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  selected: { borderColor: colors.accent, backgroundColor: tones.accent.fill },
  label: { flexShrink: 1 },
});
