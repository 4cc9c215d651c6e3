import { z } from 'zod/v3';

import { MINUTE_MS, SECOND_MS, TIMEFRAME_INTERVAL_MS } from '../../engine/timeframe';
import type { ProtocolError } from '../http/assertSuccess';
import type { HttpResponse } from '../http/httpClient';
import { parseNumber, rowsSchema } from '../http/parsing';
import type { MarketErrorKind } from '../MarketError';
import { OHLCV_COLUMNS, type ExchangeApi } from './exchangeApi';

/** Matched on the whole code: `XTZ`, `ZEC` and `AIXBT` are codes in their own right. */
const ASSET_ALIASES = new Map([
  ['XBT', 'BTC'],
  ['XDG', 'DOGE'],
  ['LUNA', 'LUNC'],
  ['LUNA2', 'LUNA'],
  ['UST', 'USTC'],
  ['REP', 'REPV1'],
  ['REPV2', 'REP'],
]);

/** Any other error is a server error. */
const ERROR_KINDS_BY_PREFIX: readonly [prefix: string, kind: MarketErrorKind][] = [
  ['EQuery:Unknown asset pair', 'unknown_symbol'],
  ['EQuery:Invalid asset pair', 'unknown_symbol'],
  ['EGeneral:Too many requests', 'rate_limit'],
  ['EAPI:Rate limit exceeded', 'rate_limit'],
  ['EService:Throttled', 'rate_limit'],
];

const messagesSchema = z.object({ error: z.array(z.string()) });

function findProtocolError({ json }: HttpResponse): ProtocolError | null {
  // Errors start with `E`. Warnings start with `W` and accompany a result.
  const message = messagesSchema.safeParse(json).data?.error.find((text) => text.startsWith('E'));
  if (message === undefined) return null;
  const kind = ERROR_KINDS_BY_PREFIX.find(([prefix]) => message.startsWith(prefix))?.[1];
  return { kind: kind ?? 'server', detail: `error=${message}` };
}

const resultSchema = z.object({ result: z.record(z.unknown()) }).transform((body) => body.result);

/**
 * The symbol id is a row's key (`XXBTZUSD`), not its `altname` (`XBTUSD`): requests accept both,
 * and responses use only the key.
 */
const keyedRowsSchema = resultSchema.transform((result) =>
  Object.entries(result).map(([key, value]) => ({ key, value })),
);

export const KRAKEN_API: ExchangeApi = {
  id: 'kraken',
  baseUrl: 'https://api.kraken.com/0/public',
  requestIntervalMs: 1200,
  tickerBatchSize: 40,
  findProtocolError,
  symbols: {
    route: { path: '/AssetPairs' },
    bodySchema: keyedRowsSchema,
    rowSchema: z
      .object({
        key: z.string(),
        value: z.object({
          wsname: z.string(),
          status: z.string().default('online'),
          tick_size: z.unknown(),
        }),
      })
      .transform(({ key, value }) => {
        const [base = '', quote = ''] = value.wsname.split('/');
        const isTrading = value.status === 'online';
        return { id: key, base, quote, tickSize: value.tick_size, isTrading };
      }),
    assetAliases: ASSET_ALIASES,
  },
  tickers: {
    buildRoute: (symbolIds) => ({ path: '/Ticker', params: { pair: symbolIds.join(',') } }),
    allowsEmptyBody: false,
    bodySchema: keyedRowsSchema,
    idField: 'key',
    // There is no rolling 24 h change: the field `o` is the open at 00:00 UTC.
    rowSchema: z
      .object({ value: z.object({ c: rowsSchema }) })
      .transform(({ value }) => ({ price: parseNumber(value.c[0]), changePct: NaN })),
  },
  candles: {
    buildRoute: (pair, timeframe, { startSeconds }) => {
      const intervalMs = TIMEFRAME_INTERVAL_MS[timeframe];
      // One interval earlier, because `since` is not documented as inclusive.
      const since = startSeconds - intervalMs / SECOND_MS;
      return { path: '/OHLC', params: { pair, interval: intervalMs / MINUTE_MS, since } };
    },
    // The rows are under the pair's key, beside the number `last`.
    bodySchema: resultSchema
      .transform((result) => Object.values(result).find(Array.isArray))
      .pipe(rowsSchema),
    // Column 5 is the volume-weighted average price.
    columns: { ...OHLCV_COLUMNS, volume: 6 },
    timeUnitMs: SECOND_MS,
    // The last row is always the forming candle.
    hasFormingRow: (rows) => rows.length > 0,
  },
};
