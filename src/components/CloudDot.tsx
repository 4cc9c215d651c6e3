import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { CloudPosition } from '../engine/analysis/cloud';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

const DOT_SIZE = 14;

const DOT_STYLES: Record<CloudPosition, { fill: ColorName; path: string }> = {
  above: { fill: 'candleUp', path: 'M4.4 8.2 7 5.6l2.6 2.6' },
  inside: { fill: 'controlOutline', path: 'M4.2 7h5.6' },
  below: { fill: 'candleDown', path: 'M4.4 5.8 7 8.4l2.6-2.6' },
};

/** Shows a cloud position by colour and shape; an empty ring when it is unknown. */
export function CloudDot({ position }: { position: CloudPosition | null }): ReactNode {
  const { colors } = useTheme();
  const dotStyle = position && DOT_STYLES[position];
  return (
    <Svg aria-hidden width={DOT_SIZE} height={DOT_SIZE}>
      {dotStyle ? (
        <>
          <Circle cx={7} cy={7} r={7} fill={colors[dotStyle.fill]} />
          <Path
            d={dotStyle.path}
            fill="none"
            stroke={colors.surface}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      ) : (
        <Circle
          cx={7}
          cy={7}
          r={6}
          fill="none"
          stroke={colors.controlOutline}
          strokeOpacity={0.5}
          strokeWidth={1.5}
        />
      )}
    </Svg>
  );
}
