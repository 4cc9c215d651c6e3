import { expect, test } from 'vitest';

import { parseStockTicker } from './stockTicker';

test.each([
  ['AAPL', 'AAPL'],
  [' aapl ', 'AAPL'],
  ['$aapl', 'AAPL'],
  ['aapl. ', 'AAPL'],
  ['ＡＡＰＬ', 'AAPL'],
  ['f', 'F'],
  ['brk.b', 'BRK.B'],
  ['brk-b', 'BRK-B'],
  ['bac.prl', 'BAC.PRL'],
])('%j is the ticker %s', (text, expected) => {
  expect(parseStockTicker(text)).toBe(expected);
});

test.each(['', '$', 'Apple Inc', 'Microsoft', 'BTC/USDT', 'AAPL,MSFT', 'AAPL&x=1', '7203'])(
  '%j is not a ticker',
  (text) => {
    expect(parseStockTicker(text)).toBeNull();
  },
);
