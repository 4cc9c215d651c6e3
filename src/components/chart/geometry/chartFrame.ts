import type { IndicatorSeries } from '../../../engine/indicators/indicatorSeries';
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
const MIN_RSI_EXTENT = { minValue: 20, maxValue: 80 };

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

/** Returns `extent` widened to every value of `series` in the range. */
function includeSeries(
  extent: ValueExtent,
  series: IndicatorSeries,
  { start, end }: IndexRange,
): ValueExtent {
  let { minValue, maxValue } = extent;
  for (let index = start; index < end; index++) {
    const value = series[index] ?? null;
    if (value === null) continue;
    if (value < minValue) minValue = value;
    if (value > maxValue) maxValue = value;
  }
  return { minValue, maxValue };
}

/** Fits the candles, Tenkan and Kijun. Of the cloud it fits only the bar of the last candle. */
function fitPrices(data: ChartData, range: IndexRange, layers: LayerVisibility): ValueExtent {
  const candles = data.candles.slice(range.start, range.end);
  let extent = {
    minValue: Math.min(...candles.map(({ low }) => low)),
    maxValue: Math.max(...candles.map(({ high }) => high)),
  };
  if (layers.tenkan) extent = includeSeries(extent, data.tenkan, range);
  if (layers.kijun) extent = includeSeries(extent, data.kijun, range);
  if (layers.cloud) {
    const lastBar = { start: range.end - 1, end: range.end };
    extent = includeSeries(includeSeries(extent, data.spanA, lastBar), data.spanB, lastBar);
  }

  const { minValue, maxValue } = extent;
  const minSpan = MIN_PRICE_STEP_COUNT * 10 ** -data.priceDecimalCount;
  const padding = Math.max(0, minSpan - (maxValue - minValue)) / 2;
  return { minValue: minValue - padding, maxValue: maxValue + padding };
}

function fitVolumes({ candles }: ChartData, { start, end }: IndexRange): ValueExtent {
  const maxVolume = Math.max(...candles.slice(start, end).map(({ volume }) => volume));
  return { minValue: 0, maxValue: maxVolume > 0 ? maxVolume : 1 };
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
    rsiScale: { ...layout.rsiArea, ...includeSeries(MIN_RSI_EXTENT, data.rsi, visibleRange) },
    priceTicks: getPriceTicks(data, priceScale, locale),
    timeTicks: getTimeTicks(data, indexScale, locale),
  };
}
