import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { colors } from '@/shared/theme';

import { buildLinePath, countDaysBetween, createScale, getExtent, projectPoints } from './geometry';
import { useLayoutWidth } from './useLayoutWidth';

const HEIGHT = 32;
const DOT_RADIUS = 3;

function GuideLine({ width }) {
  const y = HEIGHT / 2;
  return <Line x2={width} y1={y} y2={y} stroke={colors.borderSubtle} strokeDasharray="3 4" />;
}

function Series({ points, domain, color, width }) {
  const startDate = points[0].localDate;
  const lastDayIndex = countDaysBetween(startDate, points.at(-1).localDate);
  const projectedPoints = projectPoints(points, {
    startDate,
    scaleX: createScale([0, lastDayIndex], [DOT_RADIUS, width - DOT_RADIUS]),
    scaleY: createScale(domain, [HEIGHT - DOT_RADIUS, DOT_RADIUS]),
  });
  const lastPoint = projectedPoints.at(-1);

  return (
    <>
      <Path
        d={buildLinePath(projectedPoints)}
        fill="none"
        stroke={color}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={color} />
    </>
  );
}

/**
 * The shape of `points` (`{ localDate, value }`, oldest first) as one unbroken line without axes.
 * It is hidden from screen readers, so show the latest value beside it.
 */
export function Sparkline({ points, color, domain = getExtent(points.map(({ value }) => value)) }) {
  const [width, onLayout] = useLayoutWidth();
  return (
    <View aria-hidden onLayout={onLayout} style={styles.sparkline}>
      <Svg width={width} height={HEIGHT}>
        {points.length < 2 && <GuideLine width={width} />}
        {points.length > 0 && (
          <Series points={points} domain={domain} color={color} width={width} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sparkline: { height: HEIGHT },
});
