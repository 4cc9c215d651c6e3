import { expect, test, vi } from 'vitest';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { START_TIME } from '../../test/fixtures/time';
import { drainQueues, installFakeClock } from '../../test/support/marketStores';
import { HOUR_MS, MINUTE_MS } from '../engine/timeframe';
import { createSymbolCache } from '../storage/symbolCache';
import { MarketError } from './MarketError';
import { createSymbolCatalog } from './symbolCatalog';

installFakeClock();

const CACHED_SYMBOL = { id: 'OLD-USD', base: 'OLD', quote: 'USD', tickSize: 0.01 };
const FETCHED_SYMBOL = { id: 'NEW-USD', base: 'NEW', quote: 'USD', tickSize: null };
const REGION_BLOCK = new MarketError('region_block', 'okx', 'simulated');

async function createCatalog({ cacheAgeHours }: { cacheAgeHours: number | null }) {
  const services = createFakeServices();
  const cache = createSymbolCache(services, 'okx');
  if (cacheAgeHours !== null) {
    await cache.write({
      symbols: [CACHED_SYMBOL],
      fetchedAt: START_TIME - cacheAgeHours * HOUR_MS,
    });
  }
  const fetchSymbols = vi.fn(async () => [FETCHED_SYMBOL]);
  const catalog = createSymbolCatalog({ fetchSymbols, cache, logError: services.logError });
  const getPairIds = async () => [...(await catalog.getSymbols()).keys()];
  return { ...catalog, getPairIds, fetchSymbols, cache };
}

test('simultaneous callers share one request', async () => {
  const catalog = await createCatalog({ cacheAgeHours: null });

  await Promise.all([catalog.getSymbols(), catalog.findSymbol(FETCHED_SYMBOL)]);

  expect(catalog.fetchSymbols).toHaveBeenCalledTimes(1);
});

test('a fetched list is cached', async () => {
  const catalog = await createCatalog({ cacheAgeHours: null });

  await catalog.getSymbols();

  expect(await catalog.cache.read()).toEqual({ symbols: [FETCHED_SYMBOL], fetchedAt: START_TIME });
});

test('a list under a day old needs no request', async () => {
  const catalog = await createCatalog({ cacheAgeHours: 23 });

  expect(await catalog.getPairIds()).toEqual(['OLD/USD']);
  expect(catalog.fetchSymbols).not.toHaveBeenCalled();
});

test('a list over a day old is served while its replacement loads', async () => {
  const catalog = await createCatalog({ cacheAgeHours: 25 });

  const firstPairIds = await catalog.getPairIds();
  await drainQueues();

  expect([firstPairIds, await catalog.getPairIds()]).toEqual([['OLD/USD'], ['NEW/USD']]);
});

test.each([
  ['is not trading according to a list under an hour old', 0.9, null],
  ['is looked up in a new list after an hour', 1, FETCHED_SYMBOL],
])('a missing pair %s', async (_name, cacheAgeHours, expectedSymbol) => {
  const catalog = await createCatalog({ cacheAgeHours });

  expect(await catalog.findSymbol({ base: 'NEW', quote: 'USD' })).toEqual(expectedSymbol);
});

test('USDT does not match a USD pair', async () => {
  const catalog = await createCatalog({ cacheAgeHours: 0 });

  expect(await catalog.findSymbol({ base: 'OLD', quote: 'USDT' })).toBeNull();
});

test('without a list, a lookup rejects with the cause of the failed request', async () => {
  const catalog = await createCatalog({ cacheAgeHours: null });
  catalog.fetchSymbols.mockRejectedValue(REGION_BLOCK);

  await expect(catalog.findSymbol(FETCHED_SYMBOL)).rejects.toBe(REGION_BLOCK);
});

test('a failed reload keeps the cached list', async () => {
  const catalog = await createCatalog({ cacheAgeHours: 1 });
  await catalog.getSymbols();
  catalog.fetchSymbols.mockRejectedValue(REGION_BLOCK);

  await catalog.reloadSymbols();

  expect(await catalog.getPairIds()).toEqual(['OLD/USD']);
});

test.each([
  [9, 1],
  [10, 2],
])('a reload %i minutes after a request makes %i in total', async (minutes, expectedCount) => {
  const catalog = await createCatalog({ cacheAgeHours: null });
  await catalog.getSymbols();
  vi.advanceTimersByTime(minutes * MINUTE_MS);

  await catalog.reloadSymbols();

  expect(catalog.fetchSymbols).toHaveBeenCalledTimes(expectedCount);
});
