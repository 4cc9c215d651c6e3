import { expect, test, vi } from 'vitest';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { VALID_STOCK_API_KEY } from '../../../test/fakes/FakeMarket';
import { buildInstrument } from '../../../test/fixtures/userData';
import {
  drainQueues,
  installFakeClock,
  settleRequest,
  startStores,
  takeRequests,
} from '../../../test/support/marketStores';
import { HOUR_MS, MINUTE_MS } from '../../engine/timeframe';
import { addInstrument, setPrimarySource } from '../actions/instrumentActions';
import { updateSettings } from '../actions/settingsActions';
import type { SeriesDemand } from './marketPoller';

installFakeClock();

const BTC = buildInstrument('BTC/USDT');
const CANDLE_REQUEST = 'binance candles BTC/USDT 1h';

/** Finishes the first load, with a demand for 1H candles when `priority` is given. */
async function startPolling(priority?: SeriesDemand['priority']) {
  const services = createFakeServices({ instruments: [BTC] });
  const stores = await startStores(services);
  const stopWatching =
    priority &&
    stores.poller.watchSeries({ instrumentIds: [BTC.id], timeframes: ['1h'], priority });
  await drainQueues();
  takeRequests(services.market);

  async function collectRequests(durationMs: number) {
    await vi.advanceTimersByTimeAsync(durationMs);
    return takeRequests(services.market);
  }
  return { ...services, stores, stopWatching, collectRequests };
}

test('prices refresh every 60 seconds', async () => {
  const { collectRequests } = await startPolling();

  expect(await collectRequests(59_000)).toEqual([]);
  expect(await collectRequests(1000)).toEqual(['binance tickers']);
});

test('an open chart refreshes its candles and price every 30 seconds', async () => {
  const { collectRequests } = await startPolling('interactive');

  expect(await collectRequests(29_000)).toEqual([]);
  expect(await collectRequests(1000)).toEqual([CANDLE_REQUEST, 'binance tickers']);
});

test('a list refreshes an hourly series once an hour', async () => {
  const { collectRequests } = await startPolling('visible');

  const requests = await collectRequests(HOUR_MS);

  expect(requests.filter((request) => request === CANDLE_REQUEST)).toHaveLength(1);
});

test('a closed chart requests no candles', async () => {
  const { stopWatching, collectRequests } = await startPolling('interactive');

  stopWatching?.();

  expect(await collectRequests(HOUR_MS)).not.toContain(CANDLE_REQUEST);
});

test('polling stops in the background', async () => {
  const { appLifecycle, collectRequests } = await startPolling('interactive');

  appLifecycle.setForeground(false);

  expect(await collectRequests(HOUR_MS)).toEqual([]);
});

test('returning to the foreground refreshes at once', async () => {
  const { appLifecycle, collectRequests } = await startPolling('interactive');
  appLifecycle.setForeground(false);

  appLifecycle.setForeground(true);

  expect(await collectRequests(100)).toEqual([CANDLE_REQUEST, 'binance tickers']);
});

test('an old price reads as cached until the refresh on return has answered', async () => {
  const { stores, appLifecycle } = await startPolling();
  appLifecycle.setForeground(false);
  await vi.advanceTimersByTimeAsync(4 * MINUTE_MS);

  appLifecycle.setForeground(true);

  expect(stores.getPriceStatus(BTC.id)).toBe('cached');
});

test('an added instrument gets its price at once', async () => {
  const { stores } = await startPolling();

  await settleRequest(addInstrument(stores, buildInstrument('ETH/USDT')));

  expect(stores.quotes.getQuote('ETH/USDT')?.price).toBe(3400);
});

test('a new primary source supplies the price at once', async () => {
  const { stores } = await startPolling();

  await settleRequest(setPrimarySource(stores, BTC.id, 'kraken'));

  expect(stores.quotes.getQuote(BTC.id)?.source).toBe('kraken');
});

test('turning fallback on refreshes a failed price', async () => {
  const services = createFakeServices({ instruments: [BTC], settings: { fallbackEnabled: false } });
  services.market.failSource('binance', 'region_block');
  const stores = await startStores(services);

  await settleRequest(updateSettings(stores, { fallbackEnabled: true }));

  expect(stores.quotes.getQuote(BTC.id)?.source).toBe('okx');
});

test('saving a stock key refreshes a stock that needed one', async () => {
  const stores = await startStores(createFakeServices({ instruments: [buildInstrument('AAPL')] }));
  const statusWithoutKey = stores.getPriceStatus('AAPL');

  await settleRequest(stores.stockKey.saveKey(VALID_STOCK_API_KEY));

  expect([statusWithoutKey, stores.getPriceStatus('AAPL')]).toEqual(['key_needed', 'live']);
});

test.each([
  ['timeout', 'binance'],
  ['rate_limit', 'okx'],
] as const)(
  'a manual retry after a %s of Binance is served by %s',
  async (kind, expectedSource) => {
    const { stores, market } = await startPolling();
    market.failSource('binance', kind);
    await settleRequest(stores.poller.refreshAll());
    market.restoreSources();

    await settleRequest(stores.poller.refreshAll());

    expect(stores.quotes.getQuote(BTC.id)?.source).toBe(expectedSource);
  },
);
