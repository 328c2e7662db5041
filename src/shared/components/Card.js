import { StyleSheet, View } from 'react-native';

import { containerStyles, spacing, tones } from '@/shared/theme';

import { Touchable } from './Touchable';

/** `tone` is a key of `tones`. With `onPress` the whole card is one button. */
export function Card({ tone = 'neutral', style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const toneStyle = { backgroundColor: tones[tone].cardFill, borderColor: tones[tone].border };
  return <Container style={[styles.card, toneStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { ...containerStyles.card, padding: spacing.lg, gap: spacing.md },
});
