import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { colors, radii } from '@/shared/theme';

function Segment({ percent, color }) {
  const share = useAnimatedNumber(percent);
  const animatedStyle = useAnimatedStyle(() => ({ flexGrow: share.get() }));
  return <Animated.View style={[styles.segment, { backgroundColor: color }, animatedStyle]} />;
}

/**
 * Shares of `total` as a bar; what `segments` (`{ value, color }`) leave over is grey. It is hidden
 * from screen readers, so show the numbers beside it.
 */
export function SegmentBar({ segments, total }) {
  const filledCount = segments.reduce((sum, { value }) => sum + value, 0);
  const remainder = total === 0 ? 100 : (100 * (total - filledCount)) / total;
  return (
    <View aria-hidden style={styles.bar}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <Segment key={color} percent={(100 * value) / total} color={color} />
        ))}
      {remainder > 0 && <View style={[styles.segment, styles.track, { flexGrow: remainder }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', gap: 3 },
  segment: { minWidth: 8, borderRadius: radii.round },
  track: { backgroundColor: colors.borderSubtle },
});
