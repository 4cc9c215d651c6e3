import { expect, test } from 'vitest';

import { createFlatCandles } from '../../test/fixtures/candles';
import type { SourceId } from './instrument';
import type { CandleSeries } from './series';
import { getSparklinePrices } from './sparkline';
import { HOUR_MS } from './timeframe';

function buildSeries(source: SourceId, closesByHour: Record<number, number>): CandleSeries {
  const closedCandles = Object.entries(closesByHour).map(([hour, close]) => ({
    ...createFlatCandles([close])[0]!,
    openTime: Number(hour) * HOUR_MS,
  }));
  return { timeframe: '1h', source, closedCandles, formingCandle: null, fetchedAt: 0 };
}

test('the line runs from the reference price of the change to the current price', () => {
  const series = buildSeries('binance', { 0: 160, 1: 155 });

  expect(getSparklinePrices(series, 150, 50)).toEqual([100, 160, 155, 150]);
});

test('a crypto line covers the last 24 hours', () => {
  const series = buildSeries('binance', { 5: 90, 6: 91, 30: 92 });

  expect(getSparklinePrices(series, 93, null)).toEqual([91, 92, 93]);
});

test('a stock line covers the latest session only', () => {
  const series = buildSeries('stock_provider', { 20: 90, 38: 91, 39: 92 });

  expect(getSparklinePrices(series, 93, null)).toEqual([91, 92, 93]);
});

test('a change of −100% adds no reference price', () => {
  expect(getSparklinePrices(buildSeries('binance', { 0: 2 }), 1, -100)).toEqual([2, 1]);
});

test('a series without candles has no line', () => {
  expect(getSparklinePrices(buildSeries('binance', {}), 100, 1)).toEqual([]);
});
