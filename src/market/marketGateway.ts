import {
  STOCK_SOURCE_ID,
  type ExchangeId,
  type InstrumentDraft,
  type SourceId,
} from '../engine/instrument';
import type { Quote } from '../engine/quote';
import { getLatestCandle, type CandleSeries } from '../engine/series';
import type { Services } from '../services';
import { createExchangeClient, type ExchangeClient } from './exchangeClient';
import { fetchWithFallback, type FallbackOptions } from './fallback';
import type { ServerClock } from './serverClock';
import type { SeriesRequest } from './sourceClient';
import type { PauseCache } from './sourcePause';
import { createStockClient } from './stockClient';
import type { SymbolIndex, SymbolListCache } from './symbolCatalog';

/** All sources behind their queues, with fallback. Asynchronous methods reject with a `MarketError`. */
export interface MarketGateway {
  fetchQuote: (instrument: InstrumentDraft, options: FallbackOptions) => Promise<Quote>;
  fetchSeries: (
    instrument: InstrumentDraft,
    request: SeriesRequest,
    options: FallbackOptions,
  ) => Promise<CandleSeries>;
  getSymbols: (exchangeId: ExchangeId) => Promise<SymbolIndex>;
  testStockApiKey: (apiKey: string) => Promise<void>;
  /** Ends every cooldown. The pause after a rate limit continues. */
  endCooldowns: () => void;
}

interface MarketGatewayOptions extends Pick<
  Services,
  'marketSources' | 'stockSource' | 'logError'
> {
  clock: ServerClock;
  getSymbolCache: (exchangeId: ExchangeId) => SymbolListCache;
  getPauseCache: (source: SourceId) => PauseCache;
  readStockApiKey: () => Promise<string | null>;
}

export function createMarketGateway(options: MarketGatewayOptions): MarketGateway {
  const { clock, logError } = options;
  const createClient = (exchangeId: ExchangeId): ExchangeClient =>
    createExchangeClient({
      exchangeId,
      source: options.marketSources[exchangeId],
      symbolCache: options.getSymbolCache(exchangeId),
      pauseCache: options.getPauseCache(exchangeId),
      clock,
      logError,
    });
  const clients = {
    binance: createClient('binance'),
    okx: createClient('okx'),
    bybit: createClient('bybit'),
    coinbase: createClient('coinbase'),
    kraken: createClient('kraken'),
    stock_provider: createStockClient({
      source: options.stockSource,
      readApiKey: options.readStockApiKey,
      pauseCache: options.getPauseCache(STOCK_SOURCE_ID),
      clock,
    }),
  };

  return {
    fetchQuote: (instrument, fallbackOptions) =>
      fetchWithFallback({
        ...fallbackOptions,
        instrument,
        fetchFromSource: (source) => clients[source].fetchQuote(instrument),
        getPrice: (quote) => quote.price,
      }),
    fetchSeries: (instrument, request, fallbackOptions) =>
      fetchWithFallback({
        ...fallbackOptions,
        instrument,
        fetchFromSource: (source) => clients[source].fetchSeries(instrument, request),
        getPrice: (series) => getLatestCandle(series)?.close ?? null,
      }),
    getSymbols: (exchangeId) => clients[exchangeId].getSymbols(),
    testStockApiKey: clients.stock_provider.testApiKey,
    endCooldowns: () => {
      for (const client of Object.values(clients)) client.endCooldown();
    },
  };
}
