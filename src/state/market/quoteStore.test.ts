import { describe, expect, test, vi } from 'vitest';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { alignClosedCandles, createFlatCandles } from '../../../test/fixtures/candles';
import { buildInstrument, buildInstruments } from '../../../test/fixtures/userData';
import {
  drainQueues,
  installFakeClock,
  loadStores,
  settleRequest,
  takeRequests,
} from '../../../test/support/marketStores';
import { HOUR_MS, MINUTE_MS, type Timeframe } from '../../engine/timeframe';
import { deleteInstrument, setPrimarySource } from '../actions/instrumentActions';

installFakeClock();

const BTC = buildInstrument('BTC/USDT');

async function loadQuotes(services = createFakeServices({ instruments: [BTC] })) {
  const stores = await loadStores(services);
  return {
    services,
    stores,
    market: services.market,
    refreshPrice: () => settleRequest(stores.quotes.refreshQuotes([BTC])),
    getQuote: () => stores.quotes.getQuote(BTC.id),
  };
}

/** Loads the stores and fetches a first price of 65,000. */
async function loadFetchedQuotes() {
  const context = await loadQuotes();
  await context.refreshPrice();
  takeRequests(context.market);
  return context;
}

describe('status', () => {
  test('is loading before the first response', async () => {
    const { stores } = await loadQuotes();

    expect(stores.getPriceStatus(BTC.id)).toBe('loading');
  });

  test('is live again after a failed and a successful refresh', async () => {
    const { stores, market, refreshPrice } = await loadFetchedQuotes();
    market.disconnectNetwork();
    await refreshPrice();
    market.restoreSources();
    vi.advanceTimersByTime(MINUTE_MS);

    await refreshPrice();

    expect(stores.getPriceStatus(BTC.id)).toBe('live');
  });

  const statusesByAge = [
    [179_000, 'live'],
    [181_000, 'cached'],
  ] as const;

  test.each(statusesByAge)('of a price %i ms old is %s', async (ageMs, expectedStatus) => {
    const { stores } = await loadFetchedQuotes();
    vi.advanceTimersByTime(ageMs);

    stores.quotes.markExpiredQuotes();

    expect(stores.getPriceStatus(BTC.id)).toBe(expectedStatus);
  });

  test.each(statusesByAge)('after a restart %i ms later is %s', async (ageMs, expectedStatus) => {
    const { services } = await loadFetchedQuotes();
    vi.advanceTimersByTime(ageMs);

    const restartedStores = await loadStores(services);

    expect(restartedStores.getPriceStatus(BTC.id)).toBe(expectedStatus);
  });
});

test('a second refresh joins the pending one', async () => {
  const { stores, market, refreshPrice } = await loadFetchedQuotes();
  market.delaySource('binance', 150);
  void stores.quotes.refreshQuote(BTC);
  await drainQueues();

  await refreshPrice();

  expect(takeRequests(market)).toEqual(['binance tickers']);
});

test('the 20 prices of one response notify a subscriber once', async () => {
  const instruments = buildInstruments(20);
  const { quotes } = await loadStores(createFakeServices({ instruments }));
  const listener = vi.fn();
  quotes.subscribe(listener);

  await settleRequest(quotes.refreshQuotes(instruments));

  expect(listener).toHaveBeenCalledOnce();
});

test('a failed refresh resolves to null, not to the cached quote', async () => {
  const { stores, market } = await loadFetchedQuotes();
  market.disconnectNetwork();

  expect(await settleRequest(stores.quotes.refreshQuote(BTC))).toBeNull();
});

test('a fallback price is compared with the last accepted price', async () => {
  const { market, refreshPrice, getQuote } = await loadFetchedQuotes();
  market.failSource('binance', 'timeout');
  market.setPrice(BTC.id, 0.00069);

  await refreshPrice();

  expect(getQuote()?.price).toBe(65_000);
});

test.each([
  ['is ignored', 0, 65_000],
  ['is accepted once the newer one has expired', 4 * MINUTE_MS, 64_000],
])('a ticker older than the last one %s', async (_name, elapsedMs, expectedPrice) => {
  const { market, refreshPrice, getQuote } = await loadFetchedQuotes();
  market.clockOffsetMs = -HOUR_MS;
  market.setPrice(BTC.id, 64_000);
  vi.advanceTimersByTime(elapsedMs);

  await refreshPrice();

  expect(getQuote()?.price).toBe(expectedPrice);
});

test('the offset of the server clock survives a restart', async () => {
  const { services, market, refreshPrice } = await loadQuotes();
  market.clockOffsetMs = HOUR_MS;
  await refreshPrice();

  const { clock } = await loadStores(services);

  expect(clock.getServerTime() - Date.now()).toBe(3_600_000);
});

test('a response from the previous primary source is discarded', async () => {
  const { stores } = await loadQuotes();
  const request = stores.quotes.refreshQuote(BTC);

  await setPrimarySource(stores, BTC.id, 'kraken');

  expect(await settleRequest(request)).toBeNull();
});

test('deleting an instrument deletes its cached price', async () => {
  const { services, stores } = await loadFetchedQuotes();

  await settleRequest(deleteInstrument(stores, BTC.id));

  expect(services.storage.items.get('tenki.cache.quotes')).toBe('{"clockOffsetMs":0,"quotes":[]}');
});

describe('a ticker without a 24-hour change', () => {
  /** A day ago the price was 50,000 by the 5M candles, and 52,000 by the 1H candles. */
  async function loadQuotesWithoutChange() {
    const context = await loadQuotes();
    const setFlatCandles = (timeframe: Timeframe, price: number) => {
      const candles = alignClosedCandles(createFlatCandles(Array(300).fill(price)), timeframe);
      context.market.setCandles(BTC.id, timeframe, candles);
    };
    context.market.setChangePct(BTC.id, null);
    setFlatCandles('5m', 50_000);
    setFlatCandles('1h', 52_000);
    return context;
  }

  test('first gets its change from the 1H candles', async () => {
    const { refreshPrice, getQuote } = await loadQuotesWithoutChange();

    await refreshPrice();

    expect(getQuote()?.changePct).toBe(25);
  });

  test('uses the same 5M candles for the next day', async () => {
    const { market, refreshPrice, getQuote } = await loadQuotesWithoutChange();
    await refreshPrice();
    takeRequests(market);
    vi.advanceTimersByTime(23.5 * HOUR_MS);

    await refreshPrice();

    expect(getQuote()?.changePct).toBe(30);
    expect(takeRequests(market)).toEqual(['binance tickers']);
  });

  test('gets its change from cached candles in a new background process', async () => {
    const { services, refreshPrice } = await loadQuotesWithoutChange();
    await refreshPrice();
    services.appLifecycle.setForeground(false);
    const backgroundProcess = await loadQuotes(services);

    await backgroundProcess.refreshPrice();

    expect(backgroundProcess.getQuote()?.changePct).toBe(30);
  });

  test('causes no candle request in the background', async () => {
    const { services, market, refreshPrice } = await loadQuotesWithoutChange();
    services.appLifecycle.setForeground(false);

    await refreshPrice();

    expect(takeRequests(market)).toEqual(['binance symbols', 'binance tickers']);
  });
});
