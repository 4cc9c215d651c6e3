import { expect, test } from 'vitest';

import { buildPortfolioData } from '../../../test/fixtures/portfolio';
import type { AssetFilter } from '../instrument';
import { groupPositionsByCurrency } from './currencyGroups';

/** Returns each group as its currency followed by the instrument ids of its positions. */
function groupInstrumentIds(instrumentIds: string[], filter: AssetFilter = 'all') {
  const data = buildPortfolioData(instrumentIds.map((instrumentId) => ({ instrumentId })));
  return groupPositionsByCurrency(data, filter).map(({ currency, entries }) => [
    currency,
    ...entries.map(({ instrument }) => instrument.id),
  ]);
}

test('the currency with the most positions comes first', () => {
  expect(groupInstrumentIds(['BTC/EUR', 'SOL/USDT', 'BTC/USDT'])).toEqual([
    ['USDT', 'SOL/USDT', 'BTC/USDT'],
    ['EUR', 'BTC/EUR'],
  ]);
});

test('currencies with equally many positions keep the order of recording', () => {
  expect(groupInstrumentIds(['BTC/USDT', 'BTC/EUR'])).toEqual([
    ['USDT', 'BTC/USDT'],
    ['EUR', 'BTC/EUR'],
  ]);
});

test('a stock and a pair in the same currency share a group', () => {
  expect(groupInstrumentIds(['AAPL', 'ETH/USD'])).toEqual([['USD', 'AAPL', 'ETH/USD']]);
});

test('the stocks filter leaves out crypto', () => {
  expect(groupInstrumentIds(['AAPL', 'ETH/USD'], 'stocks')).toEqual([['USD', 'AAPL']]);
});

test('the crypto filter leaves out stocks', () => {
  expect(groupInstrumentIds(['AAPL', 'ETH/USD'], 'crypto')).toEqual([['USD', 'ETH/USD']]);
});

test('a filter that matches no position gives no group', () => {
  expect(groupInstrumentIds(['BTC/USDT'], 'stocks')).toEqual([]);
});
