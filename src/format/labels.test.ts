import { expect, test } from 'vitest';

import { formatSourceTag } from './labels';

test.each([
  ['binance', 'Binance'],
  ['okx', 'OKX'],
  ['bybit', 'Bybit'],
  ['coinbase', 'Coinbase'],
  ['kraken', 'Kraken'],
  ['stock_provider', 'US stock'],
] as const)('data from the primary source %s is tagged "%s"', (source, expectedTag) => {
  expect(formatSourceTag(source, source)).toBe(expectedTag);
});

test('data from another source is tagged as fallback', () => {
  expect(formatSourceTag('binance', 'okx')).toBe('OKX · fallback');
});

test('before any data, the tag names the primary source', () => {
  expect(formatSourceTag('binance', null)).toBe('Binance');
});
