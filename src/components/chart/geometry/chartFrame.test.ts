import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';

import { alignClosedCandles, createFlatCandles } from '../../../../test/fixtures/candles';
import { DECIMAL_COMMA_LOCALE } from '../../../../test/fixtures/locales';
import {
  buildChartData,
  buildChartFrame,
  createRisingCandles,
} from '../../../../test/support/chartFrames';
import type { CandleSeries } from '../../../engine/series';
import type { Timeframe } from '../../../engine/timeframe';
import { ALL_LAYERS_VISIBLE } from './layerVisibility';

const getLabels = (ticks: readonly { label: string }[]) => ticks.map(({ label }) => label);

describe('the price scale', () => {
  const risingData = buildChartData(createRisingCandles(300));

  test('it fits the visible candles and Kijun, and clips the older cloud', () => {
    expect(buildChartFrame(risingData).priceScale).toMatchObject({
      minValue: 1241.5,
      maxValue: 1299,
    });
  });

  test('it ignores hidden lines', () => {
    const layers = { ...ALL_LAYERS_VISIBLE, tenkan: false, kijun: false, cloud: false };

    expect(buildChartFrame(risingData, { layers }).priceScale.minValue).toBe(1254);
  });

  test('it includes the cloud at the last visible candle', () => {
    const anchor = { barCount: 20, centerTime: null };

    expect(buildChartFrame(risingData, { anchor }).priceScale.minValue).toBe(1247.5);
  });

  test('it centres a constant price', () => {
    const data = buildChartData(createFlatCandles([50, 50, 50]));

    expect(buildChartFrame(data).priceScale).toMatchObject({ minValue: 49.98, maxValue: 50.02 });
  });
});

describe('the price ticks', () => {
  test.each([
    [
      [94_480, 97_460],
      ['94,500', '95,000', '95,500', '96,000', '96,500', '97,000', '97,500'],
    ],
    [
      [0.00001786, 0.00001842],
      ['0.00001790', '0.00001800', '0.00001810', '0.00001820', '0.00001830', '0.00001840'],
    ],
  ])('prices %j get round labels', (prices, expected) => {
    const frame = buildChartFrame(buildChartData(createFlatCandles(prices)));

    expect(getLabels(frame.priceTicks)).toEqual(expected);
  });

  test('a price at the smallest step gets no zero or negative label', () => {
    const frame = buildChartFrame(buildChartData(createFlatCandles([0.01])));

    expect(getLabels(frame.priceTicks)).toEqual(['0.01', '0.02', '0.03']);
  });

  test('labels use the device’s separators', () => {
    const data = buildChartData(createFlatCandles([1000, 1040]));

    const frame = buildChartFrame(data, { locale: DECIMAL_COMMA_LOCALE });

    expect(frame.priceTicks[0].label).toBe('1.000,0');
  });
});

describe('the time ticks', () => {
  function getTimeLabels(timeframe: Timeframe, overrides?: Partial<CandleSeries>) {
    const candles = alignClosedCandles(createFlatCandles(range(1, 301)), timeframe);
    return getLabels(
      buildChartFrame(buildChartData(candles, { timeframe, ...overrides })).timeTicks,
    );
  }

  test('5-minute candles are labelled at round local hours', () => {
    expect(getTimeLabels('5m')).toEqual(['Jan 9', '02:00']);
  });

  test('hourly candles are labelled at local midnights, into the projection', () => {
    expect(getTimeLabels('1h')).toEqual(['Jan 8', 'Jan 9', 'Jan 10']);
  });

  test('daily candles are labelled by their UTC date', () => {
    expect(getTimeLabels('1d')).toEqual(['Dec 1', 'Dec 15', '2027', 'Jan 15', 'Feb 1']);
  });

  test('a stock has no labels in the projection', () => {
    expect(getTimeLabels('1h', { source: 'stock_provider' })).toEqual(['Jan 8', 'Jan 9']);
  });
});
