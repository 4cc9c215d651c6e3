import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/ThemeProvider';
import { formatPoint, toPathUnits } from '../geometry/pathCommands';
import type { VerticalBounds } from '../geometry/scales';

interface PaneProps extends PropsWithChildren {
  width: number;
  bounds: VerticalBounds;
}

/** A drawing surface that clips its paths to `bounds`. Every pane uses the chart's coordinates. */
export function Pane({ width, bounds: { top, bottom }, children }: PaneProps): ReactNode {
  const height = bottom - top;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${formatPoint(0, top)} ${formatPoint(width, height)}`}
      style={{ position: 'absolute', top }}
    >
      {children}
    </Svg>
  );
}

interface FillProps {
  path: string;
  color: ColorName;
  opacity?: number;
}

export function Fill({ path, color, opacity }: FillProps): ReactNode {
  const { colors } = useTheme();
  return path === '' ? null : <Path d={path} fill={colors[color]} fillOpacity={opacity} />;
}

interface StrokeProps extends FillProps {
  /** In dp, like `dashPattern`. */
  width?: number;
  dashPattern?: readonly number[];
}

export function Stroke({ path, color, opacity, width = 1, dashPattern }: StrokeProps): ReactNode {
  const { colors } = useTheme();
  if (path === '') return null;
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeOpacity={opacity}
      strokeWidth={toPathUnits(width)}
      strokeDasharray={dashPattern?.map(toPathUnits)}
      strokeLinejoin="round"
    />
  );
}
