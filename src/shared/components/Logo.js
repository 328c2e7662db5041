import Svg, { Path } from 'react-native-svg';

import { colors } from '@/shared/theme';

/** The open ring with a pulse line, as in assets/logo.svg. */
export function Logo({ size }) {
  const strokeProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d="M50 8a42 42 0 1 0 39.5 27.6"
        stroke={colors.accent}
        strokeWidth={11}
        {...strokeProps}
      />
      <Path
        d="M29 52h9l7 13 12-31 7 18h7"
        stroke={colors.foreground}
        strokeWidth={7}
        {...strokeProps}
      />
    </Svg>
  );
}
