import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';

/** Children side by side, centred vertically. `gap` is a key of `spacing`. */
export function Row({ gap = 'sm', wrap, style, ...viewProps }) {
  return (
    <View style={[styles.row, { gap: spacing[gap] }, wrap && styles.wrap, style]} {...viewProps} />
  );
}

/** Children below each other. With `fill` it takes the free width of a Row. */
export function Column({ gap, fill, style, ...viewProps }) {
  return <View style={[{ gap: spacing[gap] }, fill && styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
