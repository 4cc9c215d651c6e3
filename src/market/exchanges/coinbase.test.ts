import { expect, test } from 'vitest';

import { getBodyBuilders, startExchange } from '../../../test/loopback/loopbackExchange';

const { buildSymbolRow, buildTickerRow } = getBodyBuilders('coinbase');

const PRODUCTS_URL = 'https://api.coinbase.com/api/v3/brokerage/market/products';

const serveProducts = (...products: object[]) => startExchange('coinbase', { body: { products } });
const serveNoCandles = () => startExchange('coinbase', { body: { candles: [] } });

const buildPage = (base: string, nextCursor: string) => ({
  products: [buildSymbolRow(base)],
  pagination: { has_next: nextCursor !== '', next_cursor: nextCursor },
});

test('the symbol list follows the cursor to its last page', async () => {
  const pagesByUrl: Record<string, object> = {
    [`${PRODUCTS_URL}?product_type=SPOT`]: buildPage('ETH', 'page-2'),
    [`${PRODUCTS_URL}?product_type=SPOT&cursor=page-2`]: buildPage('SOL', ''),
  };
  const exchange = await startExchange('coinbase', (url) => ({ body: pagesByUrl[url.href] }));

  expect(await exchange.fetchSymbols()).toMatchObject([{ base: 'ETH' }, { base: 'SOL' }]);
});

test('a symbol list without a last page is an invalid response', async () => {
  const exchange = await startExchange('coinbase', { body: buildPage('ETH', 'same-page') });

  await expect(exchange.fetchSymbols()).rejects.toMatchObject({ kind: 'invalid_response' });
});

test('a USDC pair that is displayed as USD keeps the quote USDC', async () => {
  const exchange = await serveProducts({
    ...buildSymbolRow('ETH'),
    quote_currency_id: 'USDC',
    quote_display_symbol: 'USD',
  });

  expect(await exchange.fetchSymbols()).toMatchObject([{ quote: 'USDC' }]);
});

test('CGLD is listed as CELO under its own product id', async () => {
  const exchange = await serveProducts(buildSymbolRow('CGLD'));

  expect(await exchange.fetchSymbols()).toMatchObject([{ id: 'CGLD-USDT', base: 'CELO' }]);
});

test('the ticker request repeats product_ids without brackets', async () => {
  const exchange = await serveProducts();

  await exchange.fetchTickers('ETH', 'SOL');

  expect(exchange.getLastUrl().href).toBe(
    `${PRODUCTS_URL}?product_ids=ETH-USDT&product_ids=SOL-USDT`,
  );
});

test.each([
  ['-3.5', -3.5],
  ['9.25%', 9.25],
  ['', null],
  ['-100', null],
])('the change "%s" is read as %s', async (text, changePct) => {
  const exchange = await serveProducts({
    ...buildTickerRow('ETH'),
    price_percentage_change_24h: text,
  });

  expect((await exchange.fetchTickers('ETH')).tickers).toMatchObject([{ changePct }]);
});

test.each([{ status: 'delisted' }, { trading_disabled: true }, { is_disabled: true }])(
  'the old price of a product with %j is omitted',
  async (status) => {
    const exchange = await serveProducts({ ...buildTickerRow('OLD'), ...status });

    expect(await exchange.fetchTickers('OLD')).toMatchObject({ tickers: [], invalidSymbolIds: [] });
  },
);

test.each([
  ['5m', 'FIVE_MINUTE', '2027-01-09T09:30Z', '2027-01-09T09:45Z'],
  ['1h', 'ONE_HOUR', '2027-01-09T07:00Z', '2027-01-09T10:00Z'],
  ['4h', 'FOUR_HOUR', '2027-01-09T00:00Z', '2027-01-09T12:00Z'],
  ['1d', 'ONE_DAY', '2027-01-07T00:00Z', '2027-01-10T00:00Z'],
] as const)(
  'three %s candles at 09:41 are %s from %s to %s',
  async (timeframe, granularity, start, end) => {
    const exchange = await serveNoCandles();

    await exchange.fetchCandles(timeframe, 3);

    expect(Object.fromEntries(exchange.getLastUrl().searchParams)).toEqual({
      granularity,
      start: `${Date.parse(start) / 1000}`,
      end: `${Date.parse(end) / 1000}`,
    });
  },
);

test('a product id stays one path segment', async () => {
  const exchange = await serveNoCandles();

  await exchange.fetchCandles('1h', 3, 'A/B?');

  expect(exchange.getLastUrl().pathname).toBe(
    '/api/v3/brokerage/market/products/A%2FB%3F-USDT/candles',
  );
});

test('INVALID_ARGUMENT about the candle range is not an unknown symbol', async () => {
  const body = { error: 'INVALID_ARGUMENT', message: 'too many candles between start and end' };
  const exchange = await startExchange('coinbase', { status: 400, body });

  await expect(exchange.fetchCandles()).rejects.toMatchObject({ kind: 'invalid_response' });
});
