import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findDivergenceAt } from '../geometry/chartData';
import type { ChartFrame } from '../geometry/chartFrame';
import { PANE_NAMES } from '../geometry/chartLayout';
import type { CrosshairGeometry } from '../geometry/crosshair';
import type { LayerVisibility } from '../geometry/layerVisibility';
import { createLevelTags, type PriceLevels } from '../geometry/priceTags';
import { DivergenceLayer } from './DivergenceLayer';
import { PriceAxis } from './PriceAxis';
import { RsiCaption } from './RsiCaption';
import { SeriesPanes } from './SeriesPanes';
import { Pane } from './svgPrimitives';
import { TimeAxis } from './TimeAxis';

interface ReplayLayerProps {
  frame: ChartFrame;
  barIndex: number;
}

/** The RSI at an earlier candle, and the divergence that was known when it closed. */
const ReplayLayer = memo(function ReplayLayer({ frame, barIndex }: ReplayLayerProps): ReactNode {
  const { data, layout } = frame;
  const divergence = findDivergenceAt(data, barIndex);
  return (
    <>
      {divergence &&
        PANE_NAMES.map((pane) => (
          <Pane key={pane} width={layout.plotWidth} bounds={layout[pane]}>
            <DivergenceLayer frame={frame} pane={pane} divergence={divergence} />
          </Pane>
        ))}
      <RsiCaption
        layout={layout}
        rsi={data.rsi[barIndex] ?? null}
        divergenceType={divergence?.type}
      />
    </>
  );
});

interface ChartLayersProps {
  frame: ChartFrame;
  layers: LayerVisibility;
  levels: PriceLevels;
  crosshair: CrosshairGeometry | null;
}

/** The panes and axes. */
export function ChartLayers({ frame, layers, levels, crosshair }: ChartLayersProps): ReactNode {
  const { data, layout } = frame;
  const levelTags = useMemo(() => createLevelTags(frame, levels), [frame, levels]);
  const isReplay = crosshair !== null && crosshair.barIndex < data.closedCandles.length - 1;

  return (
    <View style={styles.layers}>
      <SeriesPanes frame={frame} layers={layers} levelTags={levelTags} />
      {isReplay ? (
        <ReplayLayer frame={frame} barIndex={crosshair.barIndex} />
      ) : (
        <RsiCaption
          layout={layout}
          rsi={data.rsi.at(-1) ?? null}
          divergenceType={data.divergence?.type}
        />
      )}
      <PriceAxis frame={frame} levelTags={levelTags} crosshairTag={crosshair?.priceTag ?? null} />
      <TimeAxis frame={frame} crosshairTag={crosshair?.timeTag ?? null} />
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, pointerEvents: 'none' },
});
