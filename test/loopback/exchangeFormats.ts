import type { Candle } from '../../src/engine/candle';
import type { ExchangeId } from '../../src/engine/instrument';
import { START_TIME } from '../fixtures/time';
import type { Reply } from './loopbackServer';

export type RouteName = 'symbols' | 'tickers' | 'candles';

/** The wire format of one exchange. Every pair is quoted in USDT and was at 100 a day ago. */
interface ExchangeFormat {
  host: string;
  getRouteName: (url: URL) => RouteName;
  getSymbolId: (base: string) => string;
  buildSymbolRow: (id: string, base: string, isTrading: boolean) => object;
  buildTickerRow: (id: string, price: string) => object;
  buildCandleRow: (candle: Candle) => object;
  /** Takes candle rows oldest first, and emits them in the exchange's order. */
  buildBody: Record<RouteName, (rows: readonly object[]) => unknown>;
  errorReplies: Record<'unknown_symbol' | 'rate_limit' | 'region_block' | 'server', Reply>;
}

const formatPrices = ({ open, high, low, close }: Candle) => [open, high, low, close].map(String);
const reverseRows = (rows: readonly object[]) => [...rows].reverse();

function matchRouteName({ pathname }: URL): RouteName {
  if (/ticker/i.test(pathname)) return 'tickers';
  return /kline|candles|OHLC/.test(pathname) ? 'candles' : 'symbols';
}

const binance: ExchangeFormat = {
  host: 'data-api.binance.vision',
  getRouteName: matchRouteName,
  getSymbolId: (base) => `${base}USDT`,
  buildSymbolRow: (symbol, baseAsset, isTrading) => ({
    symbol,
    baseAsset,
    quoteAsset: 'USDT',
    status: isTrading ? 'TRADING' : 'BREAK',
    filters: [
      { filterType: 'LOT_SIZE', stepSize: '0.00100000' },
      { filterType: 'PRICE_FILTER', tickSize: '0.01000000' },
    ],
  }),
  buildTickerRow: (symbol, lastPrice) => ({ symbol, lastPrice, openPrice: '100.00000000' }),
  buildCandleRow: (candle) => [candle.openTime, ...formatPrices(candle), `${candle.volume}`, 0],
  buildBody: {
    symbols: (symbols) => ({ symbols }),
    tickers: (rows) => rows,
    candles: (rows) => rows,
  },
  errorReplies: {
    unknown_symbol: { status: 400, body: { code: -1121, msg: 'No such symbol' } },
    rate_limit: { status: 429, body: { code: -1003, msg: 'Weight exceeded' } },
    region_block: { status: 451, body: { code: 0, msg: 'Restricted location' } },
    server: { status: 503, body: { code: -1008, msg: 'Overloaded' } },
  },
};

const buildOkxBody = (data: readonly object[]) => ({ code: '0', msg: '', data });

const okx: ExchangeFormat = {
  host: 'www.okx.com',
  getRouteName: matchRouteName,
  getSymbolId: (base) => `${base}-USDT`,
  buildSymbolRow: (instId, baseCcy, isTrading) => ({
    instId,
    baseCcy,
    quoteCcy: 'USDT',
    state: isTrading ? 'live' : 'suspend',
    tickSz: '0.01',
  }),
  buildTickerRow: (instId, last) => ({ instId, last, open24h: '100', ts: `${START_TIME}` }),
  buildCandleRow: (candle) =>
    [candle.openTime, ...formatPrices(candle), candle.volume, 999, 999, 1].map(String),
  buildBody: {
    symbols: buildOkxBody,
    tickers: buildOkxBody,
    candles: (rows) => buildOkxBody(reverseRows(rows)),
  },
  errorReplies: {
    unknown_symbol: { body: { code: '51001', msg: 'No such instrument', data: [] } },
    rate_limit: { body: { code: '50011', msg: 'Slow down' } },
    region_block: { body: { code: '50121', msg: 'Address refused' } },
    server: { status: 400, body: { code: '50004', msg: 'Endpoint timed out' } },
  },
};

const buildBybitBody = (list: readonly object[]) => ({
  retCode: 0,
  retMsg: 'OK',
  result: { category: 'spot', list },
  time: START_TIME,
});

const bybit: ExchangeFormat = {
  host: 'api.bybit.com',
  getRouteName: matchRouteName,
  getSymbolId: (base) => `${base}USDT`,
  buildSymbolRow: (symbol, baseCoin, isTrading) => ({
    symbol,
    baseCoin,
    quoteCoin: 'USDT',
    status: isTrading ? 'Trading' : 'Closed',
    priceFilter: { tickSize: '0.01' },
  }),
  buildTickerRow: (symbol, lastPrice) => ({
    symbol,
    lastPrice,
    price24hPcnt: `${Number(lastPrice) / 100 - 1}`,
  }),
  buildCandleRow: (candle) =>
    [candle.openTime, ...formatPrices(candle), candle.volume, 999].map(String),
  buildBody: {
    symbols: buildBybitBody,
    tickers: buildBybitBody,
    candles: (rows) => buildBybitBody(reverseRows(rows)),
  },
  errorReplies: {
    unknown_symbol: { body: { retCode: 10001, retMsg: 'Symbol is invalid', result: {} } },
    rate_limit: { body: { retCode: 10006, retMsg: 'Slow down', result: {} } },
    region_block: { status: 403, body: '{ error: blocked in your country }' },
    server: { body: { retCode: 10016, retMsg: 'Internal error', result: {} } },
  },
};

const coinbase: ExchangeFormat = {
  host: 'api.coinbase.com',
  getRouteName: (url) => (url.searchParams.has('product_ids') ? 'tickers' : matchRouteName(url)),
  getSymbolId: (base) => `${base}-USDT`,
  buildSymbolRow: (id, base, isTrading) => ({
    product_id: id,
    base_currency_id: base,
    quote_currency_id: 'USDT',
    status: isTrading ? 'online' : 'delisted',
    price_increment: '0.01',
  }),
  buildTickerRow: (id, price) => ({
    product_id: id,
    price,
    price_percentage_change_24h: `${Number(price) - 100}`,
    status: 'online',
  }),
  buildCandleRow: (candle) => {
    const [open, high, low, close] = formatPrices(candle);
    return {
      start: `${candle.openTime / 1000}`,
      low,
      high,
      open,
      close,
      volume: `${candle.volume}`,
    };
  },
  buildBody: {
    symbols: (products) => ({ products, pagination: { has_next: false, next_cursor: '' } }),
    tickers: (products) => ({ products, pagination: null }),
    candles: (rows) => ({ candles: reverseRows(rows) }),
  },
  errorReplies: {
    unknown_symbol: { status: 400, body: { error: 'INVALID_ARGUMENT', message: 'bad product_id' } },
    rate_limit: { status: 429, body: 'Slow down' },
    region_block: { status: 403, body: '<html>Access denied</html>' },
    server: { status: 502, body: '<html>Bad gateway</html>' },
  },
};

/** Moves the `key` field of each row to the key of the `result` object. */
function buildKrakenBody(rows: readonly { key?: string }[]) {
  return { error: [], result: Object.fromEntries(rows.map(({ key, ...row }) => [key, row])) };
}

const kraken: ExchangeFormat = {
  host: 'api.kraken.com',
  getRouteName: matchRouteName,
  getSymbolId: (base) => `${base}USDT`,
  buildSymbolRow: (key, base, isTrading) => ({
    key,
    altname: key,
    wsname: `${base}/USDT`,
    status: isTrading ? 'online' : 'cancel_only',
    tick_size: '0.01',
  }),
  buildTickerRow: (key, price) => ({ key, c: [price, '0.5'], o: '90' }),
  buildCandleRow: (candle) => [
    candle.openTime / 1000,
    ...formatPrices(candle),
    '999',
    `${candle.volume}`,
    42,
  ],
  buildBody: {
    symbols: buildKrakenBody,
    tickers: buildKrakenBody,
    candles: (rows) => ({ error: [], result: { last: 0, XXBTZUSD: rows } }),
  },
  errorReplies: {
    unknown_symbol: { body: { error: ['EQuery:Unknown asset pair'] } },
    rate_limit: { body: { error: ['EGeneral:Too many requests'] } },
    region_block: { status: 403, body: '<html>Access denied</html>' },
    server: { body: { error: ['EService:Unavailable'] } },
  },
};

export const EXCHANGE_FORMATS: Record<ExchangeId, ExchangeFormat> = {
  binance,
  okx,
  bybit,
  coinbase,
  kraken,
};
