import { expect, test } from 'vitest';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import type { CandleSeries } from '../engine/series';
import { createSeriesCache, pruneSeriesCaches } from './seriesCache';

const CACHE_KEY = 'tenki.cache.series.1h.BTC/USDT';

const SERIES: CandleSeries = {
  timeframe: '1h',
  source: 'okx',
  closedCandles: [{ openTime: 0, open: 2, high: 4, low: 1, close: 3, volume: 10 }],
  formingCandle: { openTime: 3_600_000, open: 3, high: 6, low: 2, close: 5, volume: 0 },
  fetchedAt: 4_000_000,
};
const CLOSED_ROW = [0, 2, 4, 1, 3, 10];
const FORMING_ROW = [3_600_000, 3, 6, 2, 5, 0];
const STORED_SERIES = {
  source: 'okx',
  fetchedAt: 4_000_000,
  closedCount: 1,
  rows: [CLOSED_ROW, FORMING_ROW],
};

function createHourlyCache() {
  const services = createFakeServices();
  return { items: services.storage.items, cache: createSeriesCache(services, 'BTC/USDT', '1h') };
}

test('candles are stored as tuples', async () => {
  const { items, cache } = createHourlyCache();

  await cache.write(SERIES);

  expect(items.get(CACHE_KEY)).toBe(JSON.stringify(STORED_SERIES));
});

test.each([
  ['with a forming candle', SERIES],
  ['without a forming candle', { ...SERIES, formingCandle: null }],
  ['without any candle', { ...SERIES, closedCandles: [], formingCandle: null }],
])('a series %s is read back unchanged', async (_name, series) => {
  const { cache } = createHourlyCache();

  await cache.write(series);

  expect(await cache.read()).toEqual(series);
});

test.each([
  ['an unknown source', { source: 'elsewhere' }],
  ['a short row', { rows: [[0, 2, 4]] }],
  ['a null price', { rows: [[0, 2, 4, 1, null, 10]] }],
  ['a high below the close', { rows: [[0, 2, 2, 1, 3, 10]] }],
  ['rows out of order', { rows: [FORMING_ROW, CLOSED_ROW] }],
])('a stored series with %s is discarded', async (_name, overrides) => {
  const { items, cache } = createHourlyCache();
  items.set(CACHE_KEY, JSON.stringify({ ...STORED_SERIES, ...overrides }));

  expect(await cache.read()).toBeNull();
});

test('pruning deletes only the series of other instruments', async () => {
  const services = createFakeServices();
  const keys = ['tenki.userData', CACHE_KEY, 'tenki.cache.series.1h.BTC/USD'];
  keys.forEach((key) => services.storage.items.set(key, '{}'));

  await pruneSeriesCaches(services, ['BTC/USDT']);

  expect(await services.storage.getAllKeys()).toEqual(['tenki.userData', CACHE_KEY]);
});

test('a failure to prune is logged, not thrown', async () => {
  const services = createFakeServices();
  services.storage.items.set(CACHE_KEY, '{}');
  services.storage.isWriteFailing = true;

  await pruneSeriesCaches(services, []);

  expect(services.loggedErrors).toMatchObject([{ message: 'pruneSeriesCaches failed' }]);
});
