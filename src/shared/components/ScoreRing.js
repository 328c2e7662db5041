import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { colors, tones } from '@/shared/theme';

import { AppText } from './AppText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const DIMENSIONS = {
  small: { diameter: 48, strokeWidth: 4, textVariant: 'numberSmall' },
  medium: { diameter: 64, strokeWidth: 6, textVariant: 'numberMedium' },
  large: { diameter: 112, strokeWidth: 10, textVariant: 'numberHero' },
};

/** A wellness score from 0 to 100 in the colour of `status`; an empty ring when `score` is null. */
export function ScoreRing({ score, status, size = 'small' }) {
  const { diameter, strokeWidth, textVariant } = DIMENSIONS[size];
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth, fill: 'none' };

  // The minimum leaves a dot in the status colour at score 0.
  const fraction = useAnimatedNumber(Math.max(score ?? 0, 0.5) / 100);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));

  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <Svg width={diameter} height={diameter} style={styles.arcs}>
        <Circle {...circleProps} stroke={colors.borderSubtle} />
        {status && (
          <AnimatedCircle
            {...circleProps}
            stroke={tones[status].color}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      <AppText
        variant={textVariant}
        color={status ? colors.foreground : colors.foregroundMuted}
        allowFontScaling={false}
      >
        {score ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
