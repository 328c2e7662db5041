import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '@/shared/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function TextButton({
  label,
  icon: Icon,
  color = colors.accent,
  isLoading,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      style={[styles.button, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden size={16} color={color} />}
      {!isLoading && Icon && <Icon size={16} color={color} />}
      <AppText variant="action" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
