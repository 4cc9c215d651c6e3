import { expect, test } from 'vitest';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createSymbolCache } from './symbolCache';

function readStoredRow(row: unknown) {
  const services = createFakeServices();
  services.storage.items.set(
    'tenki.cache.symbols.okx',
    JSON.stringify({ fetchedAt: 1000, rows: [row] }),
  );
  return createSymbolCache(services, 'okx').read();
}

test.each([0.1, null])(
  'a stored tuple with the tick size %s is read as a symbol',
  async (tickSize) => {
    expect(await readStoredRow(['BTC-USDT', 'BTC', 'USDT', tickSize])).toEqual({
      fetchedAt: 1000,
      symbols: [{ id: 'BTC-USDT', base: 'BTC', quote: 'USDT', tickSize }],
    });
  },
);

test.each([
  ['no quote', ['BTC-USDT', 'BTC']],
  ['a tick size of 0', ['BTC-USDT', 'BTC', 'USDT', 0]],
])('a list that has a row with %s is discarded', async (_name, row) => {
  expect(await readStoredRow(row)).toBeNull();
});
