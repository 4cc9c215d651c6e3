import { afterEach, beforeEach, onTestFinished, vi } from 'vitest';

import type { Services } from '../../src/services';
import { createStores } from '../../src/state/createStores';
import { getPriceStatus, getQuoteEntry } from '../../src/state/market/quoteEntry';
import type { FakeMarket } from '../fakes/FakeMarket';
import { START_TIME } from '../fixtures/time';

/** Enough for requests without a delay to pass through the queues of every source. */
const QUEUE_DRAIN_MS = 100;

/** Gives each test of the calling file fake timers that start at `START_TIME`. */
export function installFakeClock() {
  beforeEach(() => void vi.useFakeTimers({ now: START_TIME }));
  afterEach(() => void vi.useRealTimers());
}

export async function drainQueues() {
  await vi.advanceTimersByTimeAsync(QUEUE_DRAIN_MS);
}

/** Advances the fake clock so that `request` can settle, and returns it. */
export async function settleRequest<Result>(request: Promise<Result>) {
  await Promise.allSettled([request, drainQueues()]);
  return request;
}

/** Returns the requests since the previous call, such as `binance tickers`. */
export function takeRequests(market: FakeMarket) {
  return market.requests.splice(0).map(({ source, route }) => `${source} ${route}`);
}

/** Creates the stores and reads their stored state. Call it twice to simulate a restart. */
export async function loadStores(services: Services) {
  const stores = createStores(services);
  await stores.loadStoredState();
  return {
    ...stores,
    getPriceStatus: (instrumentId: string) =>
      getPriceStatus(getQuoteEntry(stores.quotes.getState(), instrumentId)),
  };
}

/** Loads the stores, starts their session for the current test, and lets the first poll finish. */
export async function startStores(services: Services) {
  const stores = await loadStores(services);
  onTestFinished(stores.startSession());
  await drainQueues();
  return stores;
}
