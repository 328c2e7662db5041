import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import {
  colors,
  containerStyles,
  MAX_FONT_SCALE,
  spacing,
  textStyles,
  tones,
} from '@/shared/theme';

import { AppText } from './AppText';
import { Row } from './Layout';

// iOS makes the selection translucent by itself; Android paints it as given, behind light text.
const SELECTION_COLOR = Platform.OS === 'android' ? tones.accent.border : colors.accent;

export function FieldError({ message }) {
  useAnnouncement(message);
  return (
    Boolean(message) && (
      <AppText variant="secondary" role="alert" color={colors.statusRed}>
        {message}
      </AppText>
    )
  );
}

/** `isLabelHidden` leaves `label` to screen readers. `trailing` sits inside the box. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon: Icon,
  trailing,
  style,
  inputStyle,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="action" color={colors.foregroundSecondary} aria-hidden>
          {label}
        </AppText>
      )}
      <Row style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {Icon && <Icon size={18} color={colors.foregroundMuted} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance="dark"
          placeholderTextColor={colors.foregroundMuted}
          selectionColor={SELECTION_COLOR}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </Row>
      <FieldError message={error} />
      {!error && hint && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { ...containerStyles.input, paddingHorizontal: 14 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.statusRed },
  input: { ...textStyles.input, flex: 1, minWidth: 0, minHeight: 50, paddingVertical: spacing.md },
  multiline: { textAlignVertical: 'top' },
});
