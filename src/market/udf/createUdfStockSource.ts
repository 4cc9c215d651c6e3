import { STOCK_SOURCE_ID } from '../../engine/instrument';
import { MAX_CANDLE_COUNT, type CandleResponse } from '../../engine/series';
import { DAY_MS, MINUTE_MS, SECOND_MS, type Timeframe } from '../../engine/timeframe';
import { assertSuccess } from '../http/assertSuccess';
import type { HttpClient, HttpResponse, QueryParams } from '../http/httpClient';
import { classifyRejection, MarketError } from '../MarketError';
import type { StockQuote, StockRequestOptions, StockSource } from '../sources';
import { findUdfError, isResolutionUnsupported } from './udfErrors';
import { parseHistory, parseQuote } from './udfParsers';

const REQUEST_INTERVAL_MS = 250;

/** Visible ASCII. An HTTP stack drops or refuses other characters in a header. */
const HEADER_TOKEN_PATTERN = /^[!-~]+$/;

/**
 * Some services ignore `countback`, so `dayCount` spans 300 candles of 6.5-hour sessions,
 * with weekends and holidays.
 */
const HISTORY_QUERIES: Record<Timeframe, { resolution: string; dayCount: number }> = {
  '5m': { resolution: '5', dayCount: 10 },
  '1h': { resolution: '60', dayCount: 75 },
  '4h': { resolution: '240', dayCount: 235 },
  '1d': { resolution: '1D', dayCount: 450 },
};

function buildHistoryParams(symbol: string, timeframe: Timeframe, serverTime: number): QueryParams {
  const { resolution, dayCount } = HISTORY_QUERIES[timeframe];
  return {
    symbol,
    resolution,
    from: Math.floor((serverTime - dayCount * DAY_MS) / SECOND_MS),
    // `to` is exclusive, and `serverTime` is an estimate.
    to: Math.floor((serverTime + MINUTE_MS) / SECOND_MS),
    countback: MAX_CANDLE_COUNT,
  };
}

/** A client for the Universal Data Feed protocol. `baseUrl` comes from `parseStockApiUrl`. */
export function createUdfStockSource(httpClient: HttpClient, baseUrl: string): StockSource {
  async function fetchRoute(
    path: string,
    params: QueryParams,
    { apiKey, signal }: StockRequestOptions,
  ): Promise<HttpResponse> {
    if (!HEADER_TOKEN_PATTERN.test(apiKey)) {
      throw new MarketError('invalid_key', STOCK_SOURCE_ID, 'apiKey is not visible ASCII');
    }
    return httpClient.sendRequest({
      source: STOCK_SOURCE_ID,
      url: `${baseUrl}${path}`,
      params,
      headers: { Authorization: `Bearer ${apiKey}` },
      signal,
    });
  }

  async function fetchQuote(symbol: string, options: StockRequestOptions): Promise<StockQuote> {
    const response = await fetchRoute('/quotes', { symbols: symbol }, options);
    assertSuccess(STOCK_SOURCE_ID, response, findUdfError(response));
    const quote = parseQuote(response.json, symbol);
    if (!quote) throw new MarketError('unknown_symbol', STOCK_SOURCE_ID, `no quote for ${symbol}`);
    return { ...quote, serverTime: response.serverTime ?? options.serverTime };
  }

  async function fetchCandles(
    symbol: string,
    timeframe: Timeframe,
    options: StockRequestOptions,
  ): Promise<CandleResponse> {
    const params = buildHistoryParams(symbol, timeframe, options.serverTime);
    const response = await fetchRoute('/history', params, options);
    const serverTime = response.serverTime ?? options.serverTime;
    if (isResolutionUnsupported(response)) return { candles: [], serverTime };
    assertSuccess(STOCK_SOURCE_ID, response, findUdfError(response));
    return { candles: parseHistory(response.json), serverTime };
  }

  return {
    requestIntervalMs: REQUEST_INTERVAL_MS,
    fetchQuote: (...args) => classifyRejection(STOCK_SOURCE_ID, fetchQuote(...args)),
    fetchCandles: (...args) => classifyRejection(STOCK_SOURCE_ID, fetchCandles(...args)),
  };
}
