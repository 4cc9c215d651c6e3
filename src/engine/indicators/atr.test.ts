import { expect, test } from 'vitest';

import { calculateAtr } from './atr';

// QQQQ from 1 April 2010, in the ATR worked example of StockCharts ChartSchool.
const HIGHS = [
  48.7, 48.72, 48.9, 48.87, 48.82, 49.05, 49.2, 49.35, 49.92, 50.19, 50.12, 49.66, 49.88, 50.19,
  50.36, 50.57, 50.65, 50.43, 49.63, 50.33, 50.29, 50.17, 49.32, 48.5, 48.3201, 46.8, 47.8, 48.39,
  48.66, 48.79,
];
const LOWS = [
  47.79, 48.14, 48.39, 48.37, 48.24, 48.635, 48.94, 48.86, 49.5, 49.87, 49.2, 48.9, 49.43, 49.725,
  49.26, 50.09, 50.3, 49.21, 48.98, 49.61, 49.2, 49.43, 48.08, 47.64, 41.55, 44.2833, 47.31, 47.2,
  47.9, 47.7301,
];
const CLOSES = [
  48.16, 48.61, 48.75, 48.63, 48.74, 49.03, 49.07, 49.32, 49.91, 50.13, 49.53, 49.5, 49.75, 50.03,
  50.31, 50.52, 50.41, 49.34, 49.37, 50.23, 49.2375, 49.93, 48.43, 48.18, 46.57, 45.41, 47.77,
  47.72, 48.62, 47.85,
];

const candles = CLOSES.map((close, index) => ({ high: HIGHS[index], low: LOWS[index], close }));

test.each([
  [15, 0.5686],
  [16, 0.5622],
  [25, 1.1971],
  [30, 1.3081],
])('ATR of %d candles is %d, as in TA-Lib', (candleCount, expected) => {
  expect(calculateAtr(candles.slice(0, candleCount))).toBeCloseTo(expected, 4);
});

test('ATR is null for 14 candles', () => {
  expect(calculateAtr(candles.slice(0, 14))).toBeNull();
});
