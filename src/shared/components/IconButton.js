import { StyleSheet } from 'react-native';

import { colors, containerStyles, radii, sizes } from '@/shared/theme';

import { Touchable } from './Touchable';

/** `label` is for screen readers. `isLarge` matches the height of a Button beside it. */
export function IconButton({ icon: Icon, label, isLarge, style, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isLarge && styles.large, style]}
      {...touchableProps}
    >
      <Icon size={20} color={touchableProps.disabled ? colors.borderStrong : colors.foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.backgroundControl,
  },
  large: {
    ...containerStyles.pill,
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.card,
  },
});
