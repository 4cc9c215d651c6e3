import { range } from 'd3-array';
import { expect, test } from 'vitest';

import { createFlatCandles } from '../../../test/fixtures/candles';
import { calculateIchimoku, calculateLaggingSpan } from './ichimoku';

const candles = createFlatCandles(range(1, 101));

test.each([
  ['tenkan', 96],
  ['kijun', 87.5],
  ['spanA', 65.75],
  ['spanB', 48.5],
] as const)('for prices 1 to 100, %s at the last bar is %d', (line, expected) => {
  expect(calculateIchimoku(candles)[line][99]).toBe(expected);
});

test.each([
  ['tenkan', 8],
  ['kijun', 25],
  ['spanA', 51],
  ['spanB', 77],
] as const)('%s is null before index %d', (line, expected) => {
  expect(calculateIchimoku(candles)[line].findIndex((value) => value !== null)).toBe(expected);
});

test('the cloud is projected 26 bars past the last candle', () => {
  const { spanA, spanB } = calculateIchimoku(candles);

  expect([spanA.slice(125), spanB.slice(125)]).toEqual([[91.75], [74.5]]);
});

test('the lagging line shows each close 26 bars earlier', () => {
  expect(calculateLaggingSpan(candles)).toEqual(range(27, 101));
});
