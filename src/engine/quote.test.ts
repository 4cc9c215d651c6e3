import { expect, test } from 'vitest';

import { createFlatCandles } from '../../test/fixtures/candles';
import { calculateRollingChangePct, isPlausibleFallbackPrice, isQuoteExpired } from './quote';
import { HOUR_MS } from './timeframe';

const quote = {
  price: 120,
  changePct: null,
  tickSize: null,
  source: 'kraken',
  serverTime: 0,
  fetchedAt: 1_000_000,
};
const series = {
  timeframe: '1h',
  source: 'kraken',
  closedCandles: createFlatCandles([80, 100, 110]),
  formingCandle: null,
  fetchedAt: 0,
};

test('a quote of exactly 3 minutes has not expired', () => {
  expect(isQuoteExpired(quote, 1_180_000)).toBe(false);
});

test('a quote older than 3 minutes has expired', () => {
  expect(isQuoteExpired(quote, 1_180_001)).toBe(true);
});

test('a quote expires when the device clock moves back', () => {
  expect(isQuoteExpired(quote, 500_000)).toBe(true);
});

test.each([50, 100, 200])('a fallback price of %d is plausible after 100', (price) => {
  expect(isPlausibleFallbackPrice(price, 100)).toBe(true);
});

test.each([
  [5.69, 0.00069],
  [200.01, 100],
  [49.99, 100],
])('a fallback price of %d after %d belongs to another coin', (price, lastAcceptedPrice) => {
  expect(isPlausibleFallbackPrice(price, lastAcceptedPrice)).toBe(false);
});

test('the rolling change starts at the open of the candle 24 hours earlier', () => {
  expect(calculateRollingChangePct({ ...quote, serverTime: 25 * HOUR_MS }, series)).toBe(20);
});

test.each([23, 27])('there is no rolling change at hour %d, outside the series', (hour) => {
  expect(calculateRollingChangePct({ ...quote, serverTime: hour * HOUR_MS }, series)).toBeNull();
});
