import { STOCK_SOURCE_ID, type Pair } from '../engine/instrument';
import type { Quote } from '../engine/quote';
import { buildSeries, type CandleSeries } from '../engine/series';
import { MarketError } from './MarketError';
import { createRequestQueue, PRIORITY } from './requestQueue';
import type { ServerClock } from './serverClock';
import {
  assertPlausibleCandles,
  requestCandles,
  type SeriesRequest,
  type SourceClient,
} from './sourceClient';
import type { PauseCache } from './sourcePause';
import type { StockSource } from './sources';

/** Every service for US stocks lists this symbol. */
const KEY_TEST_SYMBOL = 'AAPL';

interface StockClient extends SourceClient {
  /** Resolves when the service accepts `apiKey`; otherwise rejects with a `MarketError`. */
  testApiKey: (apiKey: string) => Promise<void>;
}

interface StockClientOptions {
  source: StockSource | null;
  /** Resolves to null without a saved key, and rejects when secure storage is unreadable. */
  readApiKey: () => Promise<string | null>;
  pauseCache: PauseCache;
  clock: ServerClock;
}

/** US stocks are quoted in cents, and below 1 USD in hundredths of a cent. */
function getTickSize(price: number): number {
  return price < 1 ? 0.0001 : 0.01;
}

export function createStockClient({
  source,
  readApiKey,
  pauseCache,
  clock,
}: StockClientOptions): StockClient {
  const queue = createRequestQueue(STOCK_SOURCE_ID, source?.requestIntervalMs ?? 0, pauseCache);

  function getSource(): StockSource {
    if (source) return source;
    throw new MarketError('not_configured', STOCK_SOURCE_ID, 'stockSource is null');
  }

  async function getSavedApiKey(): Promise<string> {
    // A build without a source reports that, and asks for no key.
    getSource();
    const apiKey = await readApiKey().catch((cause: unknown) => {
      throw new MarketError('unreadable_key', STOCK_SOURCE_ID, 'secure storage read failed', {
        cause,
      });
    });
    if (apiKey === null) throw new MarketError('invalid_key', STOCK_SOURCE_ID, 'no key is saved');
    return apiKey;
  }

  async function requestQuote(symbol: string, apiKey: string): Promise<Quote> {
    const { price, changePct, serverTime } = await queue.enqueueRequest(
      (signal) =>
        getSource().fetchQuote(symbol, { apiKey, signal, serverTime: clock.getServerTime() }),
      () => PRIORITY.ticker,
    );
    clock.setServerTime(serverTime);
    return {
      price,
      changePct,
      tickSize: getTickSize(price),
      source: STOCK_SOURCE_ID,
      serverTime,
      fetchedAt: Date.now(),
    };
  }

  /** Always fetches the whole series, because a split rewrites a stock's history. */
  async function fetchSeries({ base }: Pair, request: SeriesRequest): Promise<CandleSeries> {
    const { timeframe, cachedSeries, getPriority } = request;
    const apiKey = await getSavedApiKey();
    const response = await requestCandles({
      queue,
      clock,
      getPriority,
      send: (signal, serverTime) =>
        getSource().fetchCandles(base, timeframe, { apiKey, signal, serverTime }),
    });
    assertPlausibleCandles(STOCK_SOURCE_ID, response, cachedSeries);
    return buildSeries({ timeframe, source: STOCK_SOURCE_ID, cachedCandles: [], response });
  }

  return {
    fetchQuote: async ({ base }) => requestQuote(base, await getSavedApiKey()),
    fetchSeries,
    testApiKey: async (apiKey) => {
      queue.endCooldown();
      await requestQuote(KEY_TEST_SYMBOL, apiKey);
    },
    endCooldown: queue.endCooldown,
  };
}
