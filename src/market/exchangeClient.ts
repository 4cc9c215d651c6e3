import { getPairId, type ExchangeId, type MarketSymbol, type Pair } from '../engine/instrument';
import type { Quote } from '../engine/quote';
import {
  buildSeries,
  countCandlesToFetch,
  MAX_CANDLE_COUNT,
  type CandleSeries,
} from '../engine/series';
import type { ErrorLogger } from '../services';
import { trackDelistings } from './delistings';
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
import type { MarketSource, TickerResponse } from './sources';
import { createSymbolCatalog, type SymbolCatalog, type SymbolListCache } from './symbolCatalog';
import { createTickerBatcher, type SymbolSupplier } from './tickerBatcher';

export type ExchangeClient = SourceClient & Pick<SymbolCatalog, 'getSymbols'>;

interface ExchangeClientOptions {
  exchangeId: ExchangeId;
  source: MarketSource;
  symbolCache: SymbolListCache;
  pauseCache: PauseCache;
  clock: ServerClock;
  logError: ErrorLogger;
}

export function createExchangeClient({
  exchangeId,
  source,
  symbolCache,
  pauseCache,
  clock,
  logError,
}: ExchangeClientOptions): ExchangeClient {
  const queue = createRequestQueue(exchangeId, source.requestIntervalMs, pauseCache);
  const catalog = createSymbolCatalog({
    fetchSymbols: () =>
      queue.enqueueRequest(
        (signal) => source.fetchSymbols({ signal }),
        () => PRIORITY.ticker,
      ),
    cache: symbolCache,
    logError,
  });
  const fetchTickerBatch = createTickerBatcher({
    batchSize: source.tickerBatchSize,
    requestTickers,
    reloadSymbols: catalog.reloadSymbols,
  });

  async function requestTickers(getSymbols: SymbolSupplier): Promise<TickerResponse> {
    const response = await queue.enqueueRequest(
      (signal) => source.fetchTickers(getSymbols(), { signal }),
      () => PRIORITY.ticker,
    );
    clock.setServerTime(response.serverTime);
    return response;
  }

  async function getSymbol(pair: Pair): Promise<MarketSymbol> {
    const symbol = await catalog.findSymbol(pair);
    if (symbol) return symbol;
    throw new MarketError('unknown_symbol', exchangeId, `symbol list lacks ${getPairId(pair)}`);
  }

  async function fetchQuote(pair: Pair): Promise<Quote> {
    const symbol = await getSymbol(pair);
    const { tickers, invalidSymbolIds, serverTime } = await fetchTickerBatch(symbol);
    const ticker = tickers.find(({ symbolId }) => symbolId === symbol.id);
    if (!ticker) {
      const kind = invalidSymbolIds?.includes(symbol.id) ? 'invalid_response' : 'unknown_symbol';
      throw new MarketError(kind, exchangeId, `no ticker for ${symbol.id}`);
    }
    return {
      price: ticker.price,
      changePct: ticker.changePct,
      tickSize: symbol.tickSize,
      source: exchangeId,
      serverTime: ticker.serverTime ?? serverTime,
      fetchedAt: Date.now(),
    };
  }

  async function fetchSeries(pair: Pair, request: SeriesRequest): Promise<CandleSeries> {
    const { timeframe, cachedSeries, getPriority } = request;
    const symbol = await getSymbol(pair);
    const ownSeries = cachedSeries?.source === exchangeId ? cachedSeries : null;
    const response = await requestCandles({
      queue,
      clock,
      getPriority,
      send: (signal, serverTime) => {
        const candleCount = countCandlesToFetch(ownSeries, serverTime);
        return source.fetchCandles(symbol, timeframe, { signal, serverTime, candleCount });
      },
    });
    assertPlausibleCandles(exchangeId, response, cachedSeries);
    const isIncremental = countCandlesToFetch(ownSeries, response.serverTime) < MAX_CANDLE_COUNT;
    const cachedCandles = ownSeries && isIncremental ? ownSeries.closedCandles : [];
    return buildSeries({ timeframe, source: exchangeId, cachedCandles, response });
  }

  return {
    ...trackDelistings({ fetchQuote, fetchSeries, endCooldown: queue.endCooldown }),
    getSymbols: catalog.getSymbols,
  };
}
