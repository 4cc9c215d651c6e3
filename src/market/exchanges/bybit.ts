import { z } from 'zod/v3';

import { MINUTE_MS, type Timeframe } from '../../engine/timeframe';
import type { ProtocolError } from '../http/assertSuccess';
import type { HttpResponse } from '../http/httpClient';
import { getField, parseNumber, rowsSchema } from '../http/parsing';
import type { MarketErrorKind } from '../MarketError';
import { OHLCV_COLUMNS, type ExchangeApi } from './exchangeApi';

const INTERVALS: Record<Timeframe, string> = { '5m': '5', '1h': '60', '4h': '240', '1d': 'D' };

/** Without it, the candle route returns futures prices and no error. */
const SPOT_CATEGORY = { category: 'spot' };

/** Bybit lifts an address ban only after this long without a request. */
const BAN_DURATION_MS = 10 * MINUTE_MS;

/** Shared by all parameter errors; only the message tells an unknown symbol from the rest. */
const PARAMETER_ERROR_CODE = 10001;

/** Any other code but 0 is a server error. */
const ERROR_KINDS_BY_CODE = new Map<number, MarketErrorKind>([
  [10006, 'rate_limit'],
  [10009, 'region_block'],
]);

const statusSchema = z.object({ retCode: z.number(), retMsg: z.string().catch('') });

function findProtocolError({ status, text, json }: HttpResponse): ProtocolError | null {
  if (status === 403) {
    // 403 is a region block or an address ban. The region block's body is not valid JSON.
    return /country/i.test(text)
      ? { kind: 'region_block', detail: 'status=403' }
      : { kind: 'rate_limit', detail: 'status=403', retryAfterMs: BAN_DURATION_MS };
  }
  const body = statusSchema.safeParse(json).data;
  if (!body || body.retCode === 0) return null;
  const isUnknownSymbol = body.retCode === PARAMETER_ERROR_CODE && /symbol/i.test(body.retMsg);
  const kind = isUnknownSymbol ? 'unknown_symbol' : ERROR_KINDS_BY_CODE.get(body.retCode);
  return { kind: kind ?? 'server', detail: `retCode=${body.retCode}` };
}

const bodySchema = z
  .object({ result: z.object({ list: rowsSchema }) })
  .transform((body) => body.result.list);

export const BYBIT_API: ExchangeApi = {
  id: 'bybit',
  baseUrl: 'https://api.bybit.com/v5',
  requestIntervalMs: 100,
  tickerBatchSize: Infinity,
  findProtocolError,
  serverTimeField: 'time',
  symbols: {
    route: { path: '/market/instruments-info', params: SPOT_CATEGORY },
    bodySchema,
    rowSchema: z
      .object({
        symbol: z.string(),
        baseCoin: z.string(),
        quoteCoin: z.string(),
        status: z.string(),
        priceFilter: z.unknown(),
      })
      .transform((row) => ({
        id: row.symbol,
        base: row.baseCoin,
        quote: row.quoteCoin,
        tickSize: getField(row.priceFilter, 'tickSize'),
        isTrading: row.status === 'Trading',
      })),
  },
  tickers: {
    // Bybit serves one ticker or all of them (160 KB).
    buildRoute: ([symbol, ...otherIds]) => ({
      path: '/market/tickers',
      params: symbol && otherIds.length === 0 ? { ...SPOT_CATEGORY, symbol } : SPOT_CATEGORY,
    }),
    allowsEmptyBody: false,
    bodySchema,
    idField: 'symbol',
    rowSchema: z.object({ lastPrice: z.string(), price24hPcnt: z.unknown() }).transform((row) => ({
      price: parseNumber(row.lastPrice),
      // Despite its name, `price24hPcnt` is a fraction.
      changePct: parseNumber(row.price24hPcnt) * 100,
    })),
  },
  candles: {
    buildRoute: (symbol, timeframe, { candleCount }) => ({
      path: '/market/kline',
      params: { ...SPOT_CATEGORY, symbol, interval: INTERVALS[timeframe], limit: candleCount },
    }),
    bodySchema,
    columns: OHLCV_COLUMNS,
    timeUnitMs: 1,
  },
};
