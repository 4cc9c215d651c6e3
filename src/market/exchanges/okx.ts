import { z } from 'zod/v3';

import { calculateChangePct } from '../../engine/numbers';
import type { Timeframe } from '../../engine/timeframe';
import type { ProtocolError } from '../http/assertSuccess';
import type { HttpResponse } from '../http/httpClient';
import { getField, parseNumber, rowsSchema } from '../http/parsing';
import type { MarketErrorKind } from '../MarketError';
import { OHLCV_COLUMNS, type ExchangeApi, type Route } from './exchangeApi';

/** Plain `1D` opens at 16:00 UTC. */
const BARS: Record<Timeframe, string> = { '5m': '5m', '1h': '1H', '4h': '4H', '1d': '1Dutc' };

const CONFIRM_COLUMN = 8;

/** Any other code but `0` is a server error. */
const ERROR_KINDS_BY_CODE = new Map<string, MarketErrorKind>([
  ['50011', 'rate_limit'],
  ['50121', 'region_block'],
  ['51001', 'unknown_symbol'],
]);

function findProtocolError({ json }: HttpResponse): ProtocolError | null {
  const code = getField(json, 'code');
  if (typeof code !== 'string' || code === '0') return null;
  return { kind: ERROR_KINDS_BY_CODE.get(code) ?? 'server', detail: `code=${code}` };
}

const bodySchema = z.object({ data: rowsSchema }).transform((body) => body.data);

export const OKX_API: ExchangeApi = {
  id: 'okx',
  baseUrl: 'https://www.okx.com/api/v5',
  requestIntervalMs: 125,
  tickerBatchSize: Infinity,
  findProtocolError,
  symbols: {
    route: { path: '/public/instruments', params: { instType: 'SPOT' } },
    bodySchema,
    rowSchema: z
      .object({
        instId: z.string(),
        baseCcy: z.string(),
        quoteCcy: z.string(),
        state: z.string(),
        tickSz: z.unknown(),
      })
      .transform((row) => ({
        id: row.instId,
        base: row.baseCcy,
        quote: row.quoteCcy,
        tickSize: row.tickSz,
        isTrading: row.state === 'live',
      })),
  },
  tickers: {
    // OKX serves one ticker or all of them (380 KB).
    buildRoute: ([instId, ...otherIds]): Route =>
      instId && otherIds.length === 0
        ? { path: '/market/ticker', params: { instId } }
        : { path: '/market/tickers', params: { instType: 'SPOT' } },
    allowsEmptyBody: false,
    bodySchema,
    idField: 'instId',
    rowSchema: z
      .object({ last: z.string(), open24h: z.unknown(), ts: z.unknown() })
      .transform((row) => ({
        price: parseNumber(row.last),
        changePct: calculateChangePct(parseNumber(row.open24h), parseNumber(row.last)),
        serverTime: parseNumber(row.ts),
      })),
  },
  candles: {
    buildRoute: (instId, timeframe, { candleCount }) => ({
      path: '/market/candles',
      params: { instId, bar: BARS[timeframe], limit: candleCount },
    }),
    bodySchema,
    columns: OHLCV_COLUMNS,
    timeUnitMs: 1,
    hasFormingRow: ([newestRow]) => getField(newestRow, CONFIRM_COLUMN) === '0',
  },
};
