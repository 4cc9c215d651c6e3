import { memo, type ReactNode } from 'react';
import { G } from 'react-native-svg';

import type { Divergence } from '../../../engine/analysis/divergence';
import type { ChartFrame } from '../geometry/chartFrame';
import { buildDivergencePaths } from '../geometry/markerPaths';
import { Fill, Pane, Stroke } from './svgPrimitives';
import { SIGNAL_COLORS } from './trendColors';

const LINE_WIDTH = 2;

interface DivergenceLayerProps {
  frame: ChartFrame;
  divergence: Divergence;
}

/** Joins the two pivots of a divergence, on the price and on the RSI. */
export const DivergenceLayer = memo(function DivergenceLayer({
  frame,
  divergence,
}: DivergenceLayerProps): ReactNode {
  const paths = buildDivergencePaths(frame, divergence.pivots);
  const color = SIGNAL_COLORS[divergence.type];
  return (['pricePane', 'rsiPane'] as const).map((pane) => (
    <Pane key={pane} width={frame.layout.plotWidth} bounds={frame.layout[pane]}>
      <G testID="divergence-layer">
        <Stroke path={paths[pane].dots} color="surface" width={LINE_WIDTH} />
        <Stroke path={paths[pane].line} color={color} width={LINE_WIDTH} />
        <Fill path={paths[pane].dots} color={color} />
      </G>
    </Pane>
  ));
});
