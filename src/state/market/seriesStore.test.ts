import { describe, expect, test, vi } from 'vitest';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildInstrument } from '../../../test/fixtures/userData';
import {
  drainQueues,
  installFakeClock,
  loadStores,
  settleRequest,
  takeRequests,
} from '../../../test/support/marketStores';
import { PRIORITY } from '../../market/requestQueue';
import { deleteInstrument, setPrimarySource } from '../actions/instrumentActions';
import { getAnalysis } from './seriesEntry';

installFakeClock();

const BTC = buildInstrument('BTC/USDT');
const BTC_ON_KRAKEN = buildInstrument('BTC/USDT', { primarySource: 'kraken' });
const CANDLE_REQUEST = 'binance candles BTC/USDT 1h';
const CACHE_KEY = 'tenki.cache.series.1h.BTC/USDT';

async function loadSeriesStore(services = createFakeServices({ instruments: [BTC] })) {
  const stores = await loadStores(services);
  const { series } = stores;
  const { market } = services;
  return {
    services,
    stores,
    series,
    market,
    refreshSeries: (instrument = BTC) =>
      settleRequest(series.refreshSeries(instrument, '1h', PRIORITY.visible)),
    /** Resolves to the requests that the call caused. */
    refreshSeriesIfDue: async (instrument = BTC) => {
      takeRequests(market);
      await settleRequest(series.refreshSeriesIfDue(instrument, '1h', PRIORITY.visible));
      return takeRequests(market);
    },
  };
}

async function loadFetchedSeries() {
  const context = await loadSeriesStore();
  const fetchedSeries = await context.refreshSeries();
  takeRequests(context.market);
  return { ...context, fetchedSeries };
}

async function loadWithFailingSource({ fallbackEnabled }: { fallbackEnabled: boolean }) {
  const services = createFakeServices({ instruments: [BTC], settings: { fallbackEnabled } });
  services.market.failSource('binance', 'server');
  return loadSeriesStore(services);
}

describe('refreshSeriesIfDue', () => {
  test.each([
    ['10:00:04', []],
    ['10:00:05', [CANDLE_REQUEST]],
  ])(
    'at %s, an hourly series from 09:41 causes the requests %j',
    async (time, expectedRequests) => {
      const { refreshSeriesIfDue } = await loadFetchedSeries();

      vi.setSystemTime(`2027-01-09T${time}Z`);

      expect(await refreshSeriesIfDue()).toEqual(expectedRequests);
    },
  );

  test('serves a current series from the cache after a restart', async () => {
    const { services, fetchedSeries } = await loadFetchedSeries();

    const { series, refreshSeriesIfDue } = await loadSeriesStore(services);

    expect(await refreshSeriesIfDue()).toEqual([]);
    expect(series.getSeries(BTC.id, '1h')).toEqual(fetchedSeries);
  });

  test('fetches at once after a change of the primary source', async () => {
    const { stores, refreshSeriesIfDue } = await loadFetchedSeries();

    await setPrimarySource(stores, BTC.id, 'kraken');

    expect(await refreshSeriesIfDue(BTC_ON_KRAKEN)).toContain('kraken candles BTC/USDT 1h');
  });

  test.each([
    [29_000, []],
    [30_000, ['binance symbols']],
  ])('%i ms after a failure, causes the requests %j', async (elapsedMs, expectedRequests) => {
    const { refreshSeriesIfDue } = await loadWithFailingSource({ fallbackEnabled: false });
    await refreshSeriesIfDue();

    vi.advanceTimersByTime(elapsedMs);

    expect(await refreshSeriesIfDue()).toEqual(expectedRequests);
  });

  test.each([
    ['repeats a failed request', false, ['binance symbols']],
    ['keeps a current series from a fallback source', true, []],
  ])('after resetRetryDelays, %s', async (_name, fallbackEnabled, expectedRequests) => {
    const { series, refreshSeriesIfDue } = await loadWithFailingSource({ fallbackEnabled });
    await refreshSeriesIfDue();

    series.resetRetryDelays();

    expect(await refreshSeriesIfDue()).toEqual(expectedRequests);
  });
});

describe('refreshSeries', () => {
  test('joins a waiting request and raises its priority', async () => {
    const { series, market } = await loadFetchedSeries();
    void series.refreshSeries(BTC, '4h', PRIORITY.visible);
    void series.refreshSeries(BTC, '1h', PRIORITY.idle);

    await settleRequest(series.refreshSeries(BTC, '1h', PRIORITY.interactive));

    expect(takeRequests(market)).toEqual([CANDLE_REQUEST, 'binance candles BTC/USDT 4h']);
  });

  test('resolves to null on failure, and keeps the cached series', async () => {
    const { series, market, refreshSeries, fetchedSeries } = await loadFetchedSeries();
    market.disconnectNetwork();

    expect(await refreshSeries()).toBeNull();
    expect(series.getSeries(BTC.id, '1h')).toBe(fetchedSeries);
  });

  test('delivers a series that cannot be cached', async () => {
    const { services, refreshSeries } = await loadSeriesStore();
    services.storage.isWriteFailing = true;

    expect((await refreshSeries())?.closedCandles).toHaveLength(299);
  });

  test('keeps a series that arrived while a failing request was pending', async () => {
    const { stores, series, market, refreshSeries } = await loadWithFailingSource({
      fallbackEnabled: false,
    });
    market.delaySource('binance', 5000);
    void series.refreshSeries(BTC, '1h', PRIORITY.visible);
    await setPrimarySource(stores, BTC.id, 'kraken');
    await refreshSeries(BTC_ON_KRAKEN);
    await setPrimarySource(stores, BTC.id, 'binance');

    await vi.advanceTimersByTimeAsync(5000);

    expect(series.getSeries(BTC.id, '1h')?.source).toBe('kraken');
  });

  test('supplies the price that a first fallback quote is compared with', async () => {
    const { stores, market } = await loadFetchedSeries();
    market.failSource('binance', 'timeout');
    market.setPrice(BTC.id, 1, ['okx']);

    expect((await settleRequest(stores.quotes.refreshQuote(BTC)))?.source).toBe('bybit');
  });
});

describe('deleting an instrument', () => {
  test('deletes its series from memory and from the cache', async () => {
    const { services, stores, series } = await loadFetchedSeries();

    await settleRequest(deleteInstrument(stores, BTC.id));

    expect(series.getSeries(BTC.id, '1h')).toBeNull();
    expect(services.storage.items.has(CACHE_KEY)).toBe(false);
  });

  test('discards its pending series', async () => {
    const { services, stores, series } = await loadSeriesStore();
    void series.refreshSeries(BTC, '1h', PRIORITY.visible);

    await deleteInstrument(stores, BTC.id);
    await drainQueues();

    expect(services.storage.writtenKeys).not.toContain(CACHE_KEY);
  });
});

test('a series is analysed once', async () => {
  const { fetchedSeries } = await loadFetchedSeries();

  const analysis = getAnalysis(fetchedSeries);

  expect(analysis).not.toBeNull();
  expect(getAnalysis(fetchedSeries)).toBe(analysis);
});
