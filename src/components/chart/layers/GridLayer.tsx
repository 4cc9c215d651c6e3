import type { ReactNode } from 'react';

import type { ChartFrame } from '../geometry/chartFrame';
import type { PaneName } from '../geometry/chartLayout';
import { buildHorizontalLines, buildVerticalLine } from '../geometry/pathCommands';
import { Stroke } from './svgPrimitives';

const GRID_OPACITY = 0.55;

/** The lines at the axes' ticks. */
export function GridLayer({ frame, pane }: { frame: ChartFrame; pane: PaneName }): ReactNode {
  const { layout, priceTicks, timeTicks } = frame;
  const { top, bottom } = layout[pane];
  const priceYs = pane === 'pricePane' ? priceTicks.map(({ y }) => y) : [];
  const priceLines = buildHorizontalLines(priceYs, layout.plotWidth);
  const timeLines = timeTicks.map(({ x }) => buildVerticalLine(x, top, bottom)).join('');
  return <Stroke path={priceLines + timeLines} color="border" opacity={GRID_OPACITY} />;
}
