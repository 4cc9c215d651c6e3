import type { MarketSymbol } from '../../engine/instrument';
import type { CandleResponse } from '../../engine/series';
import { SECOND_MS, TIMEFRAME_INTERVAL_MS, type Timeframe } from '../../engine/timeframe';
import { assertSuccess } from '../http/assertSuccess';
import type { HttpClient, HttpResponse } from '../http/httpClient';
import { getField, parsePositiveNumber } from '../http/parsing';
import { classifyRejection } from '../MarketError';
import type {
  CandleRequestOptions,
  MarketSource,
  RequestOptions,
  TickerResponse,
} from '../sources';
import type { CandleRange, ExchangeApi, Route } from './exchangeApi';
import { parseCandles, parseSymbols, parseTickers } from './parsers';

const MAX_SYMBOL_PAGE_COUNT = 5;

function getCandleRange(timeframe: Timeframe, options: CandleRequestOptions): CandleRange {
  const { candleCount, serverTime } = options;
  const intervalMs = TIMEFRAME_INTERVAL_MS[timeframe];
  const endTime = (Math.floor(serverTime / intervalMs) + 1) * intervalMs;
  const startTime = endTime - candleCount * intervalMs;
  return { candleCount, startSeconds: startTime / SECOND_MS, endSeconds: endTime / SECOND_MS };
}

export function createExchangeSource(httpClient: HttpClient, api: ExchangeApi): MarketSource {
  async function fetchRoute(
    { path, params }: Route,
    { signal }: RequestOptions,
  ): Promise<Pick<HttpResponse, 'json' | 'serverTime'>> {
    const url = `${api.baseUrl}${path}`;
    const response = await httpClient.sendRequest({ source: api.id, url, params, signal });
    assertSuccess(api.id, response, api.findProtocolError(response));
    const { json } = response;
    const bodyTime = api.serverTimeField ? getField(json, api.serverTimeField) : null;
    return { json, serverTime: parsePositiveNumber(bodyTime) ?? response.serverTime };
  }

  async function fetchSymbols(options: RequestOptions): Promise<MarketSymbol[]> {
    const pages: MarketSymbol[][] = [];
    let route: Route | null = api.symbols.route;
    while (route && pages.length < MAX_SYMBOL_PAGE_COUNT) {
      const { json } = await fetchRoute(route, options);
      pages.push(parseSymbols(api.symbols, json));
      route = api.symbols.getNextPageRoute?.(json) ?? null;
    }
    // A partial or empty list would mark trading pairs as delisted.
    if (route) throw new Error(`symbol list exceeds ${MAX_SYMBOL_PAGE_COUNT} pages`);
    const symbols = pages.flat();
    if (symbols.length === 0) throw new Error('symbol list is empty');
    return symbols;
  }

  async function fetchTickers(
    symbols: readonly MarketSymbol[],
    options: RequestOptions,
  ): Promise<TickerResponse> {
    // A duplicate fails a whole batch on Binance.
    const symbolIds = [...new Set(symbols.map(({ id }) => id))];
    const { json, serverTime } = await fetchRoute(api.tickers.buildRoute(symbolIds), options);
    return { ...parseTickers(api.tickers, json, symbolIds), serverTime: serverTime ?? Date.now() };
  }

  async function fetchCandles(
    symbol: MarketSymbol,
    timeframe: Timeframe,
    options: CandleRequestOptions,
  ): Promise<CandleResponse> {
    const route = api.candles.buildRoute(symbol.id, timeframe, getCandleRange(timeframe, options));
    const { json, serverTime } = await fetchRoute(route, options);
    return { ...parseCandles(api.candles, json), serverTime: serverTime ?? options.serverTime };
  }

  return {
    requestIntervalMs: api.requestIntervalMs,
    tickerBatchSize: api.tickerBatchSize,
    fetchSymbols: (...args) => classifyRejection(api.id, fetchSymbols(...args)),
    fetchTickers: (...args) => classifyRejection(api.id, fetchTickers(...args)),
    fetchCandles: (...args) => classifyRejection(api.id, fetchCandles(...args)),
  };
}
