import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../theme/ThemeProvider';
import type { ChartFrame } from '../geometry/chartFrame';
import { PANE_NAMES } from '../geometry/chartLayout';
import type { LayerVisibility } from '../geometry/layerVisibility';
import type { PriceTag } from '../geometry/priceTags';
import { DivergenceLayer } from './DivergenceLayer';
import { GridLayer } from './GridLayer';
import { LevelLines } from './LevelLines';
import { PriceLayer } from './PriceLayer';
import { RsiLayer } from './RsiLayer';
import { Pane } from './svgPrimitives';

interface SeriesPanesProps {
  frame: ChartFrame;
  layers: LayerVisibility;
  levelTags: readonly PriceTag[];
}

/**
 * Everything that is independent of the crosshair. The layers of a pane share one `Svg`, because
 * Android allocates a new bitmap for each changed `Svg` on every frame of a pan.
 */
export const SeriesPanes = memo(function SeriesPanes({
  frame,
  layers,
  levelTags,
}: SeriesPanesProps): ReactNode {
  const { colors } = useTheme();
  const { layout } = frame;
  const { divergence } = frame.data;
  return (
    <>
      <Pane width={layout.plotWidth} bounds={layout.pricePane}>
        <GridLayer frame={frame} pane="pricePane" />
        <PriceLayer frame={frame} layers={layers} />
        {divergence && <DivergenceLayer frame={frame} pane="pricePane" divergence={divergence} />}
        <LevelLines frame={frame} tags={levelTags} />
      </Pane>
      <Pane width={layout.plotWidth} bounds={layout.rsiPane}>
        <GridLayer frame={frame} pane="rsiPane" />
        <RsiLayer frame={frame} />
        {divergence && <DivergenceLayer frame={frame} pane="rsiPane" divergence={divergence} />}
      </Pane>
      {PANE_NAMES.map((pane) => (
        <View
          key={pane}
          style={[styles.separator, { top: layout[pane].bottom, backgroundColor: colors.border }]}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  separator: { position: 'absolute', width: '100%', height: 1 },
});
