import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/shared/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const PALETTES = {
  primary: { fill: colors.accent, border: colors.accent, label: colors.backgroundScreen },
  secondary: {
    fill: colors.backgroundRaised,
    border: colors.borderSubtle,
    label: colors.foreground,
  },
  danger: { fill: colors.statusRed, border: colors.statusRed, label: colors.backgroundScreen },
  disabled: {
    fill: colors.backgroundRaised,
    border: colors.borderSubtle,
    label: colors.foregroundMuted,
  },
};

/** `variant` is primary, secondary or danger. `isCompact` makes a pill for headers and cards. */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  style,
  ...touchableProps
}) {
  const palette = PALETTES[disabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: palette.fill, borderColor: palette.border },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette.label} />}
      {!isLoading && Icon && <Icon size={isCompact ? 16 : 20} color={palette.label} />}
      <AppText
        variant={isCompact ? 'action' : 'button'}
        color={palette.label}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 14, borderRadius: radii.round },
  label: { flexShrink: 1 },
});
