import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import { RSI_OVERBOUGHT, RSI_OVERSOLD } from '../../../engine/indicators/rsi';
import type { ChartFrame } from '../geometry/chartFrame';
import { buildLinePath } from '../geometry/linePaths';
import { buildHorizontalBand, buildHorizontalLines } from '../geometry/pathCommands';
import { getValueY } from '../geometry/scales';
import { Fill, Stroke } from './svgPrimitives';

const BAND_FILL_OPACITY = 0.08;
const BAND_EDGE_OPACITY = 0.4;
const BAND_DASH_PATTERN = [3, 3];
const LINE_WIDTH = 1.5;

export function RsiLayer({ frame }: { frame: ChartFrame }): ReactNode {
  const { data, layout, indexScale, rsiScale } = frame;
  const overboughtY = getValueY(rsiScale, RSI_OVERBOUGHT);
  const oversoldY = getValueY(rsiScale, RSI_OVERSOLD);
  return (
    <>
      <Fill
        path={buildHorizontalBand(overboughtY, oversoldY, layout.plotWidth)}
        color="rsi"
        opacity={BAND_FILL_OPACITY}
      />
      <Stroke
        path={buildHorizontalLines([overboughtY, oversoldY], layout.plotWidth)}
        color="rsi"
        opacity={BAND_EDGE_OPACITY}
        dashPattern={BAND_DASH_PATTERN}
      />
      <G testID="rsi-layer">
        <Stroke
          path={buildLinePath(data.rsi, indexScale, rsiScale)}
          color="rsi"
          width={LINE_WIDTH}
        />
      </G>
    </>
  );
}
