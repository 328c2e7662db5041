import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { tones } from '@/shared/theme';

const CANVAS_SIZE = 380;
const CENTER = CANVAS_SIZE / 2;
const MAX_SCALE = 1.05;
const RINGS = [
  { radius: 92, opacity: 0.3 },
  { radius: 134, opacity: 0.17 },
  { radius: 176, opacity: 0.08 },
];

/**
 * A glow with concentric rings behind `children`. They are laid out on a square of CANVAS_SIZE
 * points, which is scaled to the free space of the screen.
 */
export function RingBackdrop({ tone = 'accent', children }) {
  const gradientId = useId();
  const [scale, setScale] = useState(0);
  const { color } = tones[tone];

  function fitCanvas({ nativeEvent: { layout } }) {
    setScale(Math.min(layout.width / CANVAS_SIZE, layout.height / CANVAS_SIZE, MAX_SCALE));
  }

  return (
    <View aria-hidden onLayout={fitCanvas} style={styles.frame}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <Svg width={CANVAS_SIZE} height={CANVAS_SIZE} style={StyleSheet.absoluteFill}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={color} stopOpacity={0.34} />
              <Stop offset={0.5} stopColor={color} stopOpacity={0.11} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={`url(#${gradientId})`} />
          {RINGS.map(({ radius, opacity }) => (
            <Circle
              key={radius}
              cx={CENTER}
              cy={CENTER}
              r={radius}
              fill="none"
              stroke={color}
              strokeOpacity={opacity}
            />
          ))}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 110,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  canvas: { position: 'absolute', width: CANVAS_SIZE, height: CANVAS_SIZE },
  content: { alignItems: 'center', justifyContent: 'center' },
});
