import { getPairId, type ExchangeId, type MarketSymbol, type Pair } from '../engine/instrument';
import type { Quote } from '../engine/quote';
import {
  buildSeries,
  countCandlesToFetch,
  MAX_CANDLE_COUNT,
  type CandleSeries,
} from '../engine/series';
import type { ErrorLogger } from '../services';
import { MarketError } from './MarketError';
import { createRequestQueue, PRIORITY } from './requestQueue';
import type { ServerClock } from './serverClock';
import { requestCandles, type SeriesRequest, type SourceClient } from './sourceClient';
import type { MarketSource } from './sources';
import { createSymbolCatalog, type SymbolCatalog, type SymbolListCache } from './symbolCatalog';
import { createTickerBatcher, type TimedTicker } from './tickerBatcher';

export type ExchangeClient = SourceClient & Pick<SymbolCatalog, 'getSymbols'>;

interface ExchangeClientOptions {
  exchangeId: ExchangeId;
  source: MarketSource;
  symbolCache: SymbolListCache;
  clock: ServerClock;
  logError: ErrorLogger;
}

export function createExchangeClient({
  exchangeId,
  source,
  symbolCache,
  clock,
  logError,
}: ExchangeClientOptions): ExchangeClient {
  const queue = createRequestQueue(exchangeId, source.requestIntervalMs);
  const catalog = createSymbolCatalog({
    fetchSymbols: () =>
      queue.enqueueRequest(
        (signal) => source.fetchSymbols({ signal }),
        () => PRIORITY.ticker,
      ),
    cache: symbolCache,
    logError,
  });
  const fetchTicker = createTickerBatcher({
    batchSize: source.tickerBatchSize,
    requestTickers,
    reloadSymbols: catalog.reloadSymbols,
  });

  async function requestTickers(symbols: readonly MarketSymbol[]): Promise<TimedTicker[]> {
    const { tickers, serverTime } = await queue.enqueueRequest(
      (signal) => source.fetchTickers(symbols, { signal }),
      () => PRIORITY.ticker,
    );
    clock.setServerTime(serverTime);
    return tickers.map((ticker) => ({ ...ticker, serverTime: ticker.serverTime ?? serverTime }));
  }

  async function getSymbol(pair: Pair): Promise<MarketSymbol> {
    const symbol = await catalog.findSymbol(pair);
    if (symbol) return symbol;
    throw new MarketError('unknown_symbol', exchangeId, `symbol list lacks ${getPairId(pair)}`);
  }

  async function fetchQuote(pair: Pair): Promise<Quote> {
    const symbol = await getSymbol(pair);
    const ticker = await fetchTicker(symbol);
    if (!ticker) throw new MarketError('unknown_symbol', exchangeId, `no ticker for ${symbol.id}`);
    return {
      price: ticker.price,
      changePct: ticker.changePct,
      tickSize: symbol.tickSize,
      source: exchangeId,
      serverTime: ticker.serverTime,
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
    const isIncremental = countCandlesToFetch(ownSeries, response.serverTime) < MAX_CANDLE_COUNT;
    const cachedCandles = ownSeries && isIncremental ? ownSeries.closedCandles : [];
    if (response.candles.length === 0 && !isIncremental && cachedSeries?.closedCandles.length) {
      throw new MarketError('invalid_response', exchangeId, `no candles for ${symbol.id}`);
    }
    return buildSeries({ timeframe, source: exchangeId, cachedCandles, response });
  }

  return {
    fetchQuote,
    fetchSeries,
    getSymbols: catalog.getSymbols,
    endCooldown: queue.endCooldown,
  };
}
