import { z } from 'zod/v3';

import { SECOND_MS, type Timeframe } from '../../engine/timeframe';
import type { ProtocolError } from '../http/assertSuccess';
import type { HttpResponse } from '../http/httpClient';
import { parseNumber, rowsSchema } from '../http/parsing';
import type { ExchangeApi, Route } from './exchangeApi';

const GRANULARITIES: Record<Timeframe, string> = {
  '5m': 'FIVE_MINUTE',
  '1h': 'ONE_HOUR',
  '4h': 'FOUR_HOUR',
  '1d': 'ONE_DAY',
};

const PRODUCTS_PATH = '/market/products';
const SPOT_PRODUCT_TYPE = { product_type: 'SPOT' };

/** An oversized candle range has the same `error` code; only the message names the product. */
const unknownProductSchema = z.object({
  error: z.string(),
  message: z.string().regex(/product_?id/i),
});

function findProtocolError({ status, json }: HttpResponse): ProtocolError | null {
  const body = unknownProductSchema.safeParse(json).data;
  return body && status < 500 ? { kind: 'unknown_symbol', detail: `error=${body.error}` } : null;
}

const nextPageSchema = z.object({
  pagination: z.object({ has_next: z.literal(true), next_cursor: z.string() }),
});

function getNextPageRoute(json: unknown): Route | null {
  const cursor = nextPageSchema.safeParse(json).data?.pagination.next_cursor;
  return cursor ? { path: PRODUCTS_PATH, params: { ...SPOT_PRODUCT_TYPE, cursor } } : null;
}

const productsSchema = z.object({ products: rowsSchema }).transform((body) => body.products);

const productStatusSchema = z.object({
  status: z.string(),
  trading_disabled: z.boolean().optional(),
  is_disabled: z.boolean().optional(),
});

function isProductTrading(product: z.infer<typeof productStatusSchema>): boolean {
  return product.status === 'online' && !product.trading_disabled && !product.is_disabled;
}

/** The Advanced Trade API. The Exchange API has neither 4-hour candles nor bulk tickers. */
export const COINBASE_API: ExchangeApi = {
  id: 'coinbase',
  baseUrl: 'https://api.coinbase.com/api/v3/brokerage',
  requestIntervalMs: 200,
  tickerBatchSize: 50,
  findProtocolError,
  symbols: {
    route: { path: PRODUCTS_PATH, params: SPOT_PRODUCT_TYPE },
    getNextPageRoute,
    bodySchema: productsSchema,
    rowSchema: productStatusSchema
      .extend({
        product_id: z.string(),
        base_currency_id: z.string(),
        // `quote_display_symbol` is `USD` on USDC pairs.
        quote_currency_id: z.string(),
        price_increment: z.unknown(),
      })
      .transform((row) => ({
        id: row.product_id,
        base: row.base_currency_id,
        quote: row.quote_currency_id,
        tickSize: row.price_increment,
        isTrading: isProductTrading(row),
      })),
    assetAliases: new Map([['CGLD', 'CELO']]),
  },
  tickers: {
    buildRoute: (symbolIds) => ({ path: PRODUCTS_PATH, params: { product_ids: symbolIds } }),
    allowsEmptyBody: true,
    bodySchema: productsSchema,
    idField: 'product_id',
    rowSchema: productStatusSchema
      .extend({ price: z.string(), price_percentage_change_24h: z.string().catch('') })
      .transform((row) => ({
        price: parseNumber(row.price),
        // The documentation shows a `%` suffix; recorded responses have none.
        changePct: parseNumber(row.price_percentage_change_24h.replace(/%$/, '')),
        // A delisted product keeps its last price.
        isDelisted: !isProductTrading(row),
      })),
  },
  candles: {
    buildRoute: (productId, timeframe, { startSeconds, endSeconds }) => ({
      path: `${PRODUCTS_PATH}/${encodeURIComponent(productId)}/candles`,
      params: { granularity: GRANULARITIES[timeframe], start: startSeconds, end: endSeconds },
    }),
    bodySchema: z.object({ candles: rowsSchema }).transform((body) => body.candles),
    columns: {
      openTime: 'start',
      open: 'open',
      high: 'high',
      low: 'low',
      close: 'close',
      volume: 'volume',
    },
    timeUnitMs: SECOND_MS,
  },
};
