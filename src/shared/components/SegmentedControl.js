import { StyleSheet, View } from 'react-native';

import { colors, containerStyles, radii, sizes, spacing } from '@/shared/theme';
import { playSelectionHaptic } from '@/shared/utils/haptics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `options` are `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectOption(option)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="action"
              align="center"
              color={isSelected ? colors.foreground : colors.foregroundSecondary}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...containerStyles.input, flexDirection: 'row', padding: 2, borderRadius: radii.row },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input - 1,
  },
  selected: { backgroundColor: colors.backgroundSelected },
});
