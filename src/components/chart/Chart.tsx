import BellPlus from 'lucide-react-native/icons/bell-plus';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { IconButton } from '../IconButton';
import { useLocale } from '../LocaleProvider';
import { getChartAccessibilityProps } from './chartAccessibility';
import type { ChartData } from './geometry/chartData';
import { createChartFrame } from './geometry/chartFrame';
import { createChartLayout, formatAxisPrice, type Size } from './geometry/chartLayout';
import { getCrosshairGeometry, type Crosshair } from './geometry/crosshair';
import type { LayerVisibility } from './geometry/layerVisibility';
import type { PriceLevels } from './geometry/priceTags';
import {
  isAtLatestBar,
  resolveViewport,
  type AnchorUpdate,
  type ViewportAnchor,
} from './geometry/viewport';
import { TouchSurface } from './gestures/TouchSurface';
import { useCrosshairGesture, type CrosshairListeners } from './gestures/useCrosshairGesture';
import { useViewportGesture } from './gestures/useViewportGesture';
import { ChartLayers } from './layers/ChartLayers';
import { CrosshairLayer } from './layers/CrosshairLayer';

/** Keeps the button clear of the tags that extend from the price axis into the plot. */
const LATEST_BUTTON_INSET = 40;

interface ChartProps extends CrosshairListeners {
  data: ChartData;
  size: Size;
  anchor: ViewportAnchor;
  layers: LayerVisibility;
  levels: PriceLevels;
  crosshair: Crosshair | null;
  /** What the chart says, for a screen reader. */
  summary: string;
  onAnchorUpdate: (update: AnchorUpdate) => void;
  /** Called when a screen reader steps to a candle, which may be outside the viewport. */
  onSelectCandle: (openTime: number) => void;
  onCreateAlert: (price: number) => void;
}

/** An Ichimoku candlestick chart with volume and RSI. Its parent owns the viewport and the crosshair. */
export function Chart(props: ChartProps): ReactNode {
  const { data, size, anchor, layers, levels, crosshair, summary } = props;
  const { onAnchorUpdate, onCrosshairMove, onTap, onSelectCandle, onCreateAlert } = props;
  const locale = useLocale();

  const layout = useMemo(() => createChartLayout(size, data, locale), [size, data, locale]);
  const frame = useMemo(
    () =>
      createChartFrame({ data, layout, viewport: resolveViewport(data, anchor), layers, locale }),
    [data, layout, anchor, layers, locale],
  );
  const crosshairGeometry = crosshair && getCrosshairGeometry(frame, crosshair, locale);
  const crosshairPrice = crosshair?.price ?? null;

  const { gesture: viewportGesture, stopMomentum } = useViewportGesture(frame, onAnchorUpdate);
  const { gesture: crosshairGesture, touchPoint } = useCrosshairGesture(frame, {
    onCrosshairMove,
    onTap,
  });

  const accessibilityProps = getChartAccessibilityProps({
    frame,
    locale,
    summary,
    selectedIndex: crosshairGeometry?.barIndex,
    onSelectCandle,
  });
  const latestButtonPosition = {
    left: layout.plotWidth - MIN_TOUCH_SIZE - LATEST_BUTTON_INSET,
    top: layout.volumeArea.bottom - MIN_TOUCH_SIZE,
  };

  function showLatestBar(): void {
    stopMomentum();
    onAnchorUpdate(({ barCount }) => ({ barCount, centerTime: null }));
  }

  return (
    <View
      testID={`chart-${data.timeframe}`}
      style={[styles.absolute, { width: layout.width, height: layout.height }]}
    >
      <View style={StyleSheet.absoluteFill} {...accessibilityProps}>
        <ChartLayers frame={frame} layers={layers} levels={levels} crosshair={crosshairGeometry} />
        <TouchSurface viewportGesture={viewportGesture} crosshairGesture={crosshairGesture} />
      </View>
      {!isAtLatestBar(data, frame.indexScale) && (
        <View style={[styles.absolute, latestButtonPosition]}>
          <IconButton
            icon={ChevronsRight}
            label="Go to the latest candle"
            onPress={showLatestBar}
          />
        </View>
      )}
      {crosshairGeometry && (
        <CrosshairLayer frame={frame} geometry={crosshairGeometry} touchPoint={touchPoint}>
          {crosshairPrice !== null && (
            <IconButton
              icon={BellPlus}
              label={`Set an alert at ${formatAxisPrice(crosshairPrice, data, locale)}`}
              variant="primary"
              onPress={() => onCreateAlert(crosshairPrice)}
            />
          )}
        </CrosshairLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  absolute: { position: 'absolute' },
});
