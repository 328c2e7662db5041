import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

import { colors } from './tokens';

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

export const MAX_FONT_SCALE = 1.5;

// Android does not select a weight within a custom family, so each weight is a family.
const regular = { fontFamily: 'Inter_400Regular', color: colors.foreground };
const semiBold = { fontFamily: 'Inter_600SemiBold', color: colors.foreground };
const bold = { fontFamily: 'Inter_700Bold', color: colors.foreground };
const extraBold = { fontFamily: 'Inter_800ExtraBold', color: colors.foreground };
const figures = { ...extraBold, fontVariant: ['tabular-nums'] };

export const textStyles = {
  title: { ...extraBold, fontSize: 34, lineHeight: 41, letterSpacing: -1 },
  heading: { ...extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  subheading: { ...bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  button: { ...bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  rowTitle: { ...semiBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  input: { ...regular, fontSize: 16 },
  body: { ...regular, fontSize: 15, lineHeight: 21 },
  action: { ...semiBold, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  secondary: { ...regular, fontSize: 13, lineHeight: 18, color: colors.foregroundSecondary },
  caption: { ...regular, fontSize: 12, lineHeight: 16, color: colors.foregroundSecondary },
  badge: { ...semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    ...bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: colors.foregroundMuted,
  },
  numberHero: { ...figures, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  numberLarge: { ...figures, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  numberMedium: { ...figures, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  numberSmall: { ...figures, ...bold, fontSize: 15, lineHeight: 20 },
};
