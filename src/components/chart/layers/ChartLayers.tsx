import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findDivergenceAt } from '../geometry/chartData';
import type { ChartFrame } from '../geometry/chartFrame';
import type { CrosshairGeometry } from '../geometry/crosshair';
import type { LayerVisibility } from '../geometry/layerVisibility';
import { createLevelTags, type PriceLevels } from '../geometry/priceTags';
import { DivergenceLayer } from './DivergenceLayer';
import { GridLayer } from './GridLayer';
import { LevelLines } from './LevelLines';
import { PriceAxis } from './PriceAxis';
import { PriceLayer } from './PriceLayer';
import { RsiCaption } from './RsiCaption';
import { RsiLayer } from './RsiLayer';
import { TimeAxis } from './TimeAxis';

interface ChartLayersProps {
  frame: ChartFrame;
  layers: LayerVisibility;
  levels: PriceLevels;
  crosshair: CrosshairGeometry | null;
}

/** The panes and axes. The series layers are memoised on `frame`, which a crosshair never changes. */
export function ChartLayers({ frame, layers, levels, crosshair }: ChartLayersProps): ReactNode {
  const { data, layout } = frame;
  const levelTags = useMemo(() => createLevelTags(frame, levels), [frame, levels]);
  const isReplay = crosshair !== null && crosshair.barIndex < data.closedCandles.length - 1;
  const replayedDivergence = isReplay ? findDivergenceAt(data, crosshair.barIndex) : null;
  const rsi = crosshair ? data.rsi[crosshair.barIndex] : data.rsi.at(-1);

  return (
    <View style={styles.layers}>
      <GridLayer frame={frame} />
      <PriceLayer frame={frame} layers={layers} />
      <RsiLayer frame={frame} />
      <DivergenceLayer frame={frame} replayedDivergence={replayedDivergence} />
      <LevelLines frame={frame} tags={levelTags} />
      <RsiCaption
        layout={layout}
        rsi={rsi ?? null}
        divergenceType={(isReplay ? replayedDivergence : data.divergence)?.type}
      />
      <PriceAxis frame={frame} levelTags={levelTags} crosshairTag={crosshair?.priceTag ?? null} />
      <TimeAxis frame={frame} crosshairTag={crosshair?.timeTag ?? null} />
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, pointerEvents: 'none' },
});
