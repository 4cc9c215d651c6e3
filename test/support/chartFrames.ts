import { range } from 'd3-array';

import { getChartData, type ChartData } from '../../src/components/chart/geometry/chartData';
import { createChartFrame } from '../../src/components/chart/geometry/chartFrame';
import { createChartLayout } from '../../src/components/chart/geometry/chartLayout';
import { ALL_LAYERS_VISIBLE } from '../../src/components/chart/geometry/layerVisibility';
import { DEFAULT_ANCHOR, resolveViewport } from '../../src/components/chart/geometry/viewport';
import type { Candle } from '../../src/engine/candle';
import type { CandleSeries } from '../../src/engine/series';
import { createFlatCandles } from '../fixtures/candles';
import { DECIMAL_POINT_LOCALE } from '../fixtures/locales';

/** With a 65 dp axis the plot is 360 dp wide, so a bar takes 5 dp at the default zoom. */
const CHART_SIZE = { width: 425, height: 400 };

export function buildChartData(
  closedCandles: readonly Candle[],
  overrides: Partial<CandleSeries> = {},
) {
  return getChartData({
    timeframe: '1h',
    source: 'binance',
    closedCandles,
    formingCandle: null,
    fetchedAt: 0,
    ...overrides,
  })!;
}

/** Hourly candles from time 0. The candle at index i has the price 1,000 + i. */
export function createRisingCandles(count: number) {
  return createFlatCandles(range(1000, 1000 + count));
}

export function buildChartFrame(
  data: ChartData,
  {
    anchor = DEFAULT_ANCHOR,
    layers = ALL_LAYERS_VISIBLE,
    size = CHART_SIZE,
    locale = DECIMAL_POINT_LOCALE,
  } = {},
) {
  const layout = createChartLayout(size, data, locale);
  return createChartFrame({
    data,
    layout,
    viewport: resolveViewport(data, anchor),
    layers,
    locale,
  });
}
