import { Fragment, type ReactNode } from 'react';
import { G } from 'react-native-svg';

import { TREND_DIRECTIONS } from '../../../engine/userData';
import { buildCandlePaths } from '../geometry/candlePaths';
import type { ChartFrame } from '../geometry/chartFrame';
import type { LayerVisibility } from '../geometry/layerVisibility';
import { buildCloudPaths, buildLinePath } from '../geometry/linePaths';
import { buildCrossMarkers } from '../geometry/markerPaths';
import { Fill, Stroke } from './svgPrimitives';
import { CANDLE_COLORS, SIGNAL_COLORS } from './trendColors';

const CLOUD_FILL_OPACITY = 0.15;
const CLOUD_EDGE_OPACITY = 0.5;
const VOLUME_OPACITY = 0.35;
const LINE_WIDTHS = { tenkan: 1.5, kijun: 1.5, laggingSpan: 1 };

function Cloud({ frame }: { frame: ChartFrame }): ReactNode {
  const { spanA, spanB, fills } = buildCloudPaths(frame);
  return (
    <G testID="cloud-layer">
      <Fill path={fills.bull} color="candleUp" opacity={CLOUD_FILL_OPACITY} />
      <Fill path={fills.bear} color="candleDown" opacity={CLOUD_FILL_OPACITY} />
      <Stroke path={spanA} color="candleUp" opacity={CLOUD_EDGE_OPACITY} />
      <Stroke path={spanB} color="candleDown" opacity={CLOUD_EDGE_OPACITY} />
    </G>
  );
}

function IndicatorLine({
  frame,
  name,
}: {
  frame: ChartFrame;
  name: keyof typeof LINE_WIDTHS;
}): ReactNode {
  const path = buildLinePath(frame.data[name], frame.indexScale, frame.priceScale);
  return (
    <G testID={`${name}-layer`}>
      <Stroke path={path} color={name} width={LINE_WIDTHS[name]} />
    </G>
  );
}

function CandlesWithVolume({ frame }: { frame: ChartFrame }): ReactNode {
  const { bodyWidth, wickWidth, ...paths } = buildCandlePaths(frame);
  return (
    <>
      <G testID="volume-layer">
        {TREND_DIRECTIONS.map((direction) => (
          <Stroke
            key={direction}
            path={paths[direction].volumes}
            color={CANDLE_COLORS[direction]}
            opacity={VOLUME_OPACITY}
            width={bodyWidth}
          />
        ))}
      </G>
      <G testID="candles-layer">
        {TREND_DIRECTIONS.map((direction) => (
          <Fragment key={direction}>
            <Stroke
              path={paths[direction].wicks}
              color={CANDLE_COLORS[direction]}
              width={wickWidth}
            />
            <Stroke
              path={paths[direction].bodies}
              color={CANDLE_COLORS[direction]}
              width={bodyWidth}
            />
          </Fragment>
        ))}
      </G>
    </>
  );
}

function CrossMarkers({ frame }: { frame: ChartFrame }): ReactNode {
  return (
    <G testID="crosses-layer">
      {TREND_DIRECTIONS.map((direction) => (
        <Fill
          key={direction}
          path={buildCrossMarkers(frame, direction)}
          color={SIGNAL_COLORS[direction]}
        />
      ))}
    </G>
  );
}

interface PriceLayerProps {
  frame: ChartFrame;
  layers: LayerVisibility;
}

export function PriceLayer({ frame, layers }: PriceLayerProps): ReactNode {
  return (
    <>
      {layers.cloud && <Cloud frame={frame} />}
      {layers.laggingSpan && <IndicatorLine frame={frame} name="laggingSpan" />}
      {layers.kijun && <IndicatorLine frame={frame} name="kijun" />}
      {layers.tenkan && <IndicatorLine frame={frame} name="tenkan" />}
      <CandlesWithVolume frame={frame} />
      {layers.crosses && <CrossMarkers frame={frame} />}
    </>
  );
}
