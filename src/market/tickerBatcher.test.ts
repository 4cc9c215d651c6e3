import { index } from 'd3-array';
import { expect, test, vi } from 'vitest';

import { installFakeClock, settleRequest } from '../../test/support/marketStores';
import { getPairId } from '../engine/instrument';
import { MarketError, type MarketErrorKind } from './MarketError';
import { createTickerBatcher } from './tickerBatcher';

installFakeClock();

const QUEUE_DELAY_MS = 10;

const buildSymbol = (id: string) => ({ id, base: id, quote: 'USD', tickSize: null });

/** Each letter is a symbol id. An id in `failures` fails every request that includes it. */
function createBatcher({ batchSize = 4, listedIds = 'ABCDE' } = {}) {
  const sentBatches: string[] = [];
  const failures = new Map<string, MarketErrorKind>();
  const fetchTickerBatch = createTickerBatcher({
    batchSize,
    reloadSymbols: async () => index([...listedIds].map(buildSymbol), getPairId),
    requestTickers: async (getSymbols) => {
      await new Promise((resolve) => setTimeout(resolve, QUEUE_DELAY_MS));
      const ids = getSymbols().map(({ id }) => id);
      sentBatches.push(ids.join(''));
      const failureKind = ids.map((id) => failures.get(id)).find(Boolean);
      if (failureKind) throw new MarketError(failureKind, 'binance', 'simulated');
      return {
        tickers: ids.map((symbolId) => ({ symbolId, price: 1, changePct: 0 })),
        serverTime: 0,
      };
    },
  });

  /** Resolves to the ids in the response, or to the error kind. */
  const requestTicker = (id: string) =>
    fetchTickerBatch(buildSymbol(id)).then(
      ({ tickers }) => tickers.map(({ symbolId }) => symbolId).join(''),
      (error: MarketError) => error.kind,
    );
  const fetchTickers = (ids: string) => settleRequest(Promise.all([...ids].map(requestTicker)));
  return { requestTicker, fetchTickers, sentBatches, failures };
}

test('symbols share requests of up to batchSize', async () => {
  const batcher = createBatcher({ batchSize: 2 });

  await batcher.fetchTickers('ABCDE');

  expect(batcher.sentBatches).toEqual(['AB', 'CD', 'E']);
});

test.each([
  ['joins a request that still waits', QUEUE_DELAY_MS - 1, ['AB']],
  ['gets a new request once the first is sent', QUEUE_DELAY_MS, ['A', 'B']],
])('a later symbol %s', async (_name, elapsedMs, expectedBatches) => {
  const batcher = createBatcher();
  batcher.requestTicker('A');
  await vi.advanceTimersByTimeAsync(elapsedMs);

  await batcher.fetchTickers('B');

  expect(batcher.sentBatches).toEqual(expectedBatches);
});

test('an unknown symbol fails alone', async () => {
  const batcher = createBatcher({ listedIds: 'ACD' });
  batcher.failures.set('B', 'unknown_symbol');

  expect(await batcher.fetchTickers('ABCD')).toEqual(['ACD', 'unknown_symbol', 'ACD', 'ACD']);
});

test.each([
  ['is retried once without the symbol that left the list', 'ACD', ['ABCD', 'ACD']],
  ['is bisected while the list has every symbol', 'ABCD', ['ABCD', 'AB', 'CD', 'A', 'B']],
  ['is not retried when every symbol left the list', 'E', ['ABCD']],
])('a rejected batch %s', async (_name, listedIds, expectedBatches) => {
  const batcher = createBatcher({ listedIds });
  batcher.failures.set('B', 'unknown_symbol');

  await batcher.fetchTickers('ABCD');

  expect(batcher.sentBatches).toEqual(expectedBatches);
});

test('a rejected symbol is requested alone until it has been accepted', async () => {
  const batcher = createBatcher();
  batcher.failures.set('B', 'unknown_symbol');
  await batcher.fetchTickers('B');
  batcher.failures.clear();

  await batcher.fetchTickers('ABCD');
  await batcher.fetchTickers('ABCD');

  expect(batcher.sentBatches).toEqual(['B', 'ACD', 'B', 'ABCD']);
});

test('any other error fails the whole batch', async () => {
  const batcher = createBatcher();
  batcher.failures.set('B', 'region_block');

  expect(await batcher.fetchTickers('AB')).toEqual(['region_block', 'region_block']);
});
