import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { colors, radii, tones } from '@/shared/theme';

import { buildLinePath, splitAtGaps } from './geometry';

/** Dots and line get finer as the points move closer together. */
function getMarkSizes(pointCount) {
  if (pointCount <= 7) {
    return { dotRadius: 4.5, lineWidth: 2 };
  }
  return pointCount <= 31 ? { dotRadius: 3.25, lineWidth: 1.5 } : { dotRadius: 2, lineWidth: 1 };
}

function Selection({ point, color, height }) {
  return (
    <G>
      <Line x1={point.x} x2={point.x} y1={0} y2={height} stroke={colors.borderStrong} />
      <Circle
        cx={point.x}
        cy={point.y}
        r={6}
        fill={point.color ?? color}
        stroke={colors.foreground}
        strokeWidth={2}
      />
    </G>
  );
}

/** Draws projected `points`. `gridYs` and `bandYs` (top, bottom) are vertical coordinates. */
export function Plot({ width, height, points, selectedPoint, gridYs, bandYs, color }) {
  const { dotRadius, lineWidth } = getMarkSizes(points.length);
  return (
    <Svg width={width} height={height}>
      {bandYs && (
        <Rect
          y={bandYs[0]}
          width={width}
          height={Math.max(bandYs[1] - bandYs[0], 2)}
          rx={radii.small / 2}
          fill={tones.accent.fill}
        />
      )}
      {gridYs.map((y) => (
        <Line key={y} x2={width} y1={y} y2={y} stroke={colors.borderSubtle} strokeDasharray="3 4" />
      ))}
      <Path
        d={splitAtGaps(points).map(buildLinePath).join('')}
        fill="none"
        stroke={color}
        strokeWidth={lineWidth}
        strokeLinejoin="round"
      />
      {points.map((point) => (
        <Circle
          key={point.localDate}
          cx={point.x}
          cy={point.y}
          r={dotRadius}
          fill={point.color ?? color}
        />
      ))}
      {selectedPoint && <Selection point={selectedPoint} color={color} height={height} />}
    </Svg>
  );
}
