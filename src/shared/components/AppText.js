import { Text } from 'react-native';

import { MAX_FONT_SCALE, textStyles } from '@/shared/theme';

/** `variant` is a key of `textStyles`. */
export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], color && { color }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
