import type { MarketSymbol } from '../engine/instrument';
import type { CandleResponse } from '../engine/series';
import { SECOND_MS, type Timeframe } from '../engine/timeframe';

export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

export interface RequestOptions {
  /** The request queue aborts it after `REQUEST_TIMEOUT_MS`. */
  signal: AbortSignal;
}

export interface CandleRequestOptions extends RequestOptions {
  /** How many of the newest intervals to cover, the forming one included: 2 to 300. */
  candleCount: number;
  /** The estimated current server time, for a source that takes a time range. */
  serverTime: number;
}

export interface Ticker {
  symbolId: string;
  /** Finite and positive. */
  price: number;
  /** Rolling 24 h change in percent, above −100; null when the exchange reports none. */
  changePct: number | null;
  /** Server time of this price, when the exchange reports one per ticker. */
  serverTime?: number;
}

export interface TickerResponse {
  /** The requested symbols that are trading. A symbol without a price is omitted. */
  tickers: readonly Ticker[];
  /** The requested symbols whose row is malformed, so it is unknown whether they are trading. */
  invalidSymbolIds?: readonly string[];
  serverTime: number;
}

/** One exchange. Each method sends at once, never retries, and rejects with a `MarketError`. */
export interface MarketSource {
  /** The minimum time between two requests. */
  requestIntervalMs: number;
  /** The maximum length of `symbols` in `fetchTickers`. */
  tickerBatchSize: number;
  fetchSymbols: (options: RequestOptions) => Promise<readonly MarketSymbol[]>;
  fetchTickers: (
    symbols: readonly MarketSymbol[],
    options: RequestOptions,
  ) => Promise<TickerResponse>;
  fetchCandles: (
    symbol: MarketSymbol,
    timeframe: Timeframe,
    options: CandleRequestOptions,
  ) => Promise<CandleResponse>;
}

export interface StockRequestOptions extends RequestOptions {
  apiKey: string;
  /** The estimated current server time. */
  serverTime: number;
}

export interface StockQuote {
  price: number;
  /** Change from the previous close in percent; null when unknown. */
  changePct: number | null;
  serverTime: number;
}

/** A stock data service. Each method sends at once, never retries, and rejects with a `MarketError`. */
export interface StockSource {
  /** The minimum time between two requests. */
  requestIntervalMs: number;
  fetchQuote: (symbol: string, options: StockRequestOptions) => Promise<StockQuote>;
  /** Returns up to 300 of the newest candles, and none for a timeframe that the service lacks. */
  fetchCandles: (
    symbol: string,
    timeframe: Timeframe,
    options: StockRequestOptions,
  ) => Promise<CandleResponse>;
}
