import type { Locale } from '../../../format/locale';
import type { ChartData } from './chartData';
import type { ChartLayout } from './chartLayout';
import type { LayerVisibility } from './layerVisibility';
import { getPriceTicks, type AxisLabel } from './priceAxis';
import { createIndexScale, type IndexScale, type ValueScale } from './scales';
import { getTimeTicks, type TimeTick } from './timeAxis';
import { getVisibleRange, type IndexRange, type Viewport } from './viewport';

/** A flat market is shown over this many steps of the axis's last decimal. */
const MIN_PRICE_STEP_COUNT = 4;
/** The RSI pane always covers this range, and grows to fit more extreme values. */
const MIN_RSI_EXTENT = [20, 80];

/** The data, layout and scales of one viewport: all that a layer needs to position its shapes. */
export interface ChartFrame {
  data: ChartData;
  layout: ChartLayout;
  indexScale: IndexScale;
  priceScale: ValueScale;
  volumeScale: ValueScale;
  rsiScale: ValueScale;
  priceTicks: readonly AxisLabel[];
  timeTicks: readonly TimeTick[];
}

type ValueExtent = Pick<ValueScale, 'minValue' | 'maxValue'>;

function getExtent(values: readonly (number | null | undefined)[]): ValueExtent {
  const numbers = values.filter((value) => typeof value === 'number');
  return { minValue: Math.min(...numbers), maxValue: Math.max(...numbers) };
}

/** Fits the candles, Tenkan and Kijun. Of the cloud it fits only the bar of the last candle. */
function fitPrices(
  data: ChartData,
  { start, end }: IndexRange,
  layers: LayerVisibility,
): ValueExtent {
  const candles = data.candles.slice(start, end);
  const { minValue, maxValue } = getExtent([
    Math.min(...candles.map(({ low }) => low)),
    Math.max(...candles.map(({ high }) => high)),
    ...(layers.tenkan ? data.tenkan.slice(start, end) : []),
    ...(layers.kijun ? data.kijun.slice(start, end) : []),
    ...(layers.cloud ? [data.spanA[end - 1], data.spanB[end - 1]] : []),
  ]);
  const minSpan = MIN_PRICE_STEP_COUNT * 10 ** -data.priceDecimalCount;
  const padding = Math.max(0, minSpan - (maxValue - minValue)) / 2;
  return { minValue: minValue - padding, maxValue: maxValue + padding };
}

function fitVolumes({ candles }: ChartData, { start, end }: IndexRange): ValueExtent {
  const maxVolume = Math.max(...candles.slice(start, end).map(({ volume }) => volume));
  return { minValue: 0, maxValue: maxVolume > 0 ? maxVolume : 1 };
}

function fitRsi({ rsi }: ChartData, { start, end }: IndexRange): ValueExtent {
  return getExtent([...MIN_RSI_EXTENT, ...rsi.slice(start, end)]);
}

interface FrameInputs {
  data: ChartData;
  layout: ChartLayout;
  viewport: Viewport;
  layers: LayerVisibility;
  locale: Locale;
}

export function createChartFrame({
  data,
  layout,
  viewport,
  layers,
  locale,
}: FrameInputs): ChartFrame {
  const visibleRange = getVisibleRange(viewport, data.candles.length);
  const indexScale = createIndexScale(viewport, layout.plotWidth, data.candles.length);
  const priceScale = { ...layout.priceArea, ...fitPrices(data, visibleRange, layers) };
  return {
    data,
    layout,
    indexScale,
    priceScale,
    volumeScale: { ...layout.volumeArea, ...fitVolumes(data, visibleRange) },
    rsiScale: { ...layout.rsiArea, ...fitRsi(data, visibleRange) },
    priceTicks: getPriceTicks(data, priceScale, locale),
    timeTicks: getTimeTicks(data, indexScale, locale),
  };
}
