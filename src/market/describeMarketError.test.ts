import { expect, test } from 'vitest';

import { describeMarketError } from './describeMarketError';

test.each([
  ['timeout', 'binance', 'Binance didn’t answer in time'],
  ['network', 'okx', 'OKX can’t be reached'],
  ['rate_limit', 'kraken', 'Kraken is limiting requests for now'],
  ['region_block', 'bybit', 'Bybit isn’t available in your region'],
  ['unknown_symbol', 'coinbase', 'This pair isn’t trading on Coinbase'],
  ['invalid_response', 'binance', 'Binance sent data that Tenki can’t read'],
  ['server', 'stock_provider', 'The stock data service is having problems'],
  ['unknown_symbol', 'stock_provider', 'The stock data service doesn’t know this symbol'],
  ['invalid_key', 'stock_provider', 'A valid stock data key is needed'],
  ['unreadable_key', 'stock_provider', 'Your stock data key can’t be read right now'],
  ['not_configured', 'stock_provider', 'Stock data isn’t available in this version of Tenki'],
] as const)('%s on %s reads "%s"', (kind, source, expectedText) => {
  expect(describeMarketError({ kind, source })).toBe(expectedText);
});
