import { Fragment, memo, type ReactNode } from 'react';
import { G } from 'react-native-svg';

import type { Divergence } from '../../../engine/analysis/divergence';
import type { ChartFrame } from '../geometry/chartFrame';
import { buildDivergencePaths } from '../geometry/markerPaths';
import { Fill, Pane, Stroke } from './svgPrimitives';
import { SIGNAL_COLORS } from './trendColors';

const LINE_WIDTH = 1.8;

interface DivergenceLayerProps {
  frame: ChartFrame;
  /** The divergence at the candle under the crosshair, drawn as well as the current one. */
  replayedDivergence: Divergence | null;
}

/** Joins the two pivots of each divergence, on the price and on the RSI. */
export const DivergenceLayer = memo(function DivergenceLayer({
  frame,
  replayedDivergence,
}: DivergenceLayerProps): ReactNode {
  const shapes = [frame.data.divergence, replayedDivergence]
    .filter((divergence) => divergence !== null)
    .map(({ type, pivots }) => ({
      color: SIGNAL_COLORS[type],
      paths: buildDivergencePaths(frame, pivots),
    }));
  if (shapes.length === 0) return null;

  return (['pricePane', 'rsiPane'] as const).map((pane) => (
    <Pane key={pane} width={frame.layout.plotWidth} bounds={frame.layout[pane]}>
      <G testID="divergence-layer">
        {shapes.map(({ color, paths }, index) => (
          <Fragment key={index}>
            <Stroke path={paths[pane].line} color={color} width={LINE_WIDTH} />
            <Fill path={paths[pane].dots} color={color} />
          </Fragment>
        ))}
      </G>
    </Pane>
  ));
});
