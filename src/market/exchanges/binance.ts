import { z } from 'zod/v3';

import { calculateChangePct } from '../../engine/numbers';
import type { ProtocolError } from '../http/assertSuccess';
import type { HttpResponse } from '../http/httpClient';
import { getField, parseNumber, rowsSchema } from '../http/parsing';
import type { MarketErrorKind } from '../MarketError';
import { OHLCV_COLUMNS, type ExchangeApi } from './exchangeApi';

const ERROR_KINDS_BY_CODE = new Map<unknown, MarketErrorKind>([
  [-1003, 'rate_limit'],
  [-1007, 'server'],
  [-1008, 'server'],
  [-1016, 'server'],
  // Illegal characters. The symbol is the only parameter that can have them.
  [-1100, 'unknown_symbol'],
  [-1121, 'unknown_symbol'],
]);

function findProtocolError({ status, json }: HttpResponse): ProtocolError | null {
  // 403 is the firewall's rate limit. A region block is 451.
  if (status === 403) return { kind: 'rate_limit', detail: 'status=403' };
  const code = getField(json, 'code');
  const kind = ERROR_KINDS_BY_CODE.get(code);
  return kind ? { kind, detail: `code=${String(code)}` } : null;
}

function findTickSize(filters: readonly unknown[]): unknown {
  const priceFilter = filters.find((filter) => getField(filter, 'filterType') === 'PRICE_FILTER');
  return getField(priceFilter, 'tickSize');
}

export const BINANCE_API: ExchangeApi = {
  id: 'binance',
  baseUrl: 'https://data-api.binance.vision/api/v3',
  requestIntervalMs: 100,
  // The request weight rises from 2 to 40 at the 21st symbol.
  tickerBatchSize: 20,
  findProtocolError,
  symbols: {
    // The unfiltered list is 17 MB.
    route: {
      path: '/exchangeInfo',
      params: { symbolStatus: 'TRADING', showPermissionSets: false },
    },
    bodySchema: z.object({ symbols: rowsSchema }).transform((body) => body.symbols),
    rowSchema: z
      .object({
        symbol: z.string(),
        baseAsset: z.string(),
        quoteAsset: z.string(),
        status: z.string(),
        filters: rowsSchema,
      })
      .transform((row) => ({
        id: row.symbol,
        base: row.baseAsset,
        quote: row.quoteAsset,
        tickSize: findTickSize(row.filters),
        isTrading: row.status === 'TRADING',
      })),
  },
  tickers: {
    buildRoute: (symbolIds) => ({
      path: '/ticker/24hr',
      params: { symbols: JSON.stringify(symbolIds), type: 'MINI', symbolStatus: 'TRADING' },
    }),
    allowsEmptyBody: true,
    bodySchema: rowsSchema,
    idField: 'symbol',
    rowSchema: z.object({ lastPrice: z.string(), openPrice: z.unknown() }).transform((row) => ({
      price: parseNumber(row.lastPrice),
      changePct: calculateChangePct(parseNumber(row.openPrice), parseNumber(row.lastPrice)),
    })),
  },
  candles: {
    buildRoute: (symbol, timeframe, { candleCount }) => ({
      path: '/klines',
      params: { symbol, interval: timeframe, limit: candleCount },
    }),
    bodySchema: rowsSchema,
    columns: OHLCV_COLUMNS,
    timeUnitMs: 1,
  },
};
