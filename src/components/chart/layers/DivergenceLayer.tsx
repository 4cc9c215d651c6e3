import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import type { Divergence } from '../../../engine/analysis/divergence';
import type { ChartFrame } from '../geometry/chartFrame';
import type { PaneName } from '../geometry/chartLayout';
import { buildDivergencePaths } from '../geometry/markerPaths';
import { Fill, Stroke } from './svgPrimitives';
import { SIGNAL_COLORS } from './trendColors';

const LINE_WIDTH = 1.8;

interface DivergenceLayerProps {
  frame: ChartFrame;
  pane: PaneName;
  divergence: Divergence;
}

/** Joins the two pivots of `divergence` on one pane. */
export function DivergenceLayer({ frame, pane, divergence }: DivergenceLayerProps): ReactNode {
  const { line, dots } = buildDivergencePaths(frame, divergence.pivots)[pane];
  const color = SIGNAL_COLORS[divergence.type];
  return (
    <G testID="divergence-layer">
      <Stroke path={line} color={color} width={LINE_WIDTH} />
      <Fill path={dots} color={color} />
    </G>
  );
}
