import { expect, test } from 'vitest';

import { getCloseTime, isValidCandle } from './candle';

const candle = { openTime: 0, open: 10, high: 12, low: 9, close: 11, volume: 0 };

test.each([
  ['5m', 300_000],
  ['1h', 3_600_000],
  ['4h', 14_400_000],
  ['1d', 86_400_000],
] as const)('a %s candle closes after %d ms', (timeframe, expected) => {
  expect(getCloseTime(candle, timeframe)).toBe(expected);
});

test('a flat candle without volume is valid', () => {
  expect(isValidCandle({ ...candle, high: 10, low: 10, close: 10 })).toBe(true);
});

test.each([
  { openTime: -1 },
  { openTime: 0.5 },
  { open: NaN },
  { close: NaN },
  { high: Infinity },
  { high: 10.5 },
  { low: 10.5 },
  { low: 0 },
  { volume: -1 },
  { volume: Infinity },
])('a candle with %o is invalid', (overrides) => {
  expect(isValidCandle({ ...candle, ...overrides })).toBe(false);
});
