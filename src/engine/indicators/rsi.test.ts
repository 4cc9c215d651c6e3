import { range } from 'd3-array';
import { expect, test } from 'vitest';

import { createFlatCandles } from '../../../test/fixtures/candles';
import { calculateRsi, getRsiZone } from './rsi';

// QQQQ from 14 December 2009, in the RSI worked example of StockCharts ChartSchool.
const EXAMPLE_CLOSES = [
  44.3389, 44.0902, 44.1497, 43.6124, 44.3278, 44.8264, 45.0955, 45.4245, 45.8433, 46.0826, 45.8931,
  46.0328, 45.614, 46.282, 46.282, 46.0028, 46.0328, 46.4116, 46.2222, 45.6439, 46.2122, 46.2521,
  45.7137, 46.4515, 45.7835, 45.3548, 44.0288, 44.1783, 44.2181, 44.5672, 43.4205, 42.6628, 43.1314,
];
const EXAMPLE_RSI = [
  70.53, 66.32, 66.55, 69.41, 66.36, 57.97, 62.93, 63.26, 56.06, 62.38, 54.71, 50.42, 39.99, 41.46,
  41.87, 45.46, 37.3, 33.08, 37.77,
];

test('RSI matches the StockCharts worked example to 2 decimals', () => {
  const rsi = calculateRsi(createFlatCandles(EXAMPLE_CLOSES));

  expect(rsi.slice(14)).toEqual(EXAMPLE_RSI.map((value) => expect.closeTo(value, 2)));
});

test('RSI is null for the first 14 bars', () => {
  expect(calculateRsi(createFlatCandles(EXAMPLE_CLOSES)).slice(0, 14)).toEqual(
    Array(14).fill(null),
  );
});

test.each([
  ['rising', range(1, 21), 100],
  ['falling', range(21, 1, -1), 0],
  ['constant', Array(20).fill(7), 50],
])('a %s price has the extreme or neutral RSI', (_name, prices, expected) => {
  expect(calculateRsi(createFlatCandles(prices)).at(-1)).toBe(expected);
});

test.each([
  [70, 'overbought'],
  [69.99, 'neutral'],
  [30.01, 'neutral'],
  [30, 'oversold'],
])('an RSI of %d is %s', (rsi, expected) => {
  expect(getRsiZone(rsi)).toBe(expected);
});
