import { memo, type ReactNode } from 'react';

import type { ChartFrame } from '../geometry/chartFrame';
import { buildHorizontalLines, buildVerticalLine } from '../geometry/pathCommands';
import { Pane, Stroke } from './svgPrimitives';

const GRID_OPACITY = 0.55;

/** The grid at the axes' ticks, and the line below each pane. */
export const GridLayer = memo(function GridLayer({ frame }: { frame: ChartFrame }): ReactNode {
  const { width, height, plotWidth, pricePane, rsiPane } = frame.layout;
  const priceLines = buildHorizontalLines(
    frame.priceTicks.map(({ y }) => y),
    plotWidth,
  );
  const timeLines = frame.timeTicks.map(({ x }) =>
    buildVerticalLine(x, pricePane.top, rsiPane.bottom),
  );
  return (
    <Pane width={width} bounds={{ top: 0, bottom: height }}>
      <Stroke path={priceLines + timeLines.join('')} color="border" opacity={GRID_OPACITY} />
      <Stroke
        path={buildHorizontalLines([pricePane.bottom, rsiPane.bottom], width)}
        color="border"
      />
    </Pane>
  );
});
