import { colors, radii, spacing } from './tokens';

const outlined = { borderWidth: 1, borderColor: colors.borderSubtle };

export const containerStyles = {
  card: { ...outlined, backgroundColor: colors.backgroundCard, borderRadius: radii.card },
  input: { ...outlined, backgroundColor: colors.backgroundRaised, borderRadius: radii.input },
  pill: { ...outlined, backgroundColor: colors.backgroundRaised, borderRadius: radii.round },
  /** The margins and the vertical rhythm of a screen's scrolling content. */
  screenContent: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl, gap: spacing.md },
};
