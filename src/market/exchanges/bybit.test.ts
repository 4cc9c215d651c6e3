import { expect, test } from 'vitest';

import { getBodyBuilders, startExchange } from '../../../test/loopback/loopbackExchange';

const { buildSymbolRow, buildTickerRow, buildBody } = getBodyBuilders('bybit');

const serveRows = (...rows: object[]) => startExchange('bybit', { body: buildBody.tickers(rows) });

test('the symbol request asks for the spot category', async () => {
  const exchange = await serveRows(buildSymbolRow('ETH'));

  await exchange.fetchSymbols();

  expect(exchange.getLastUrl().href).toBe(
    'https://api.bybit.com/v5/market/instruments-info?category=spot',
  );
});

test.each([
  [['ETH'], 'category=spot&symbol=ETHUSDT'],
  [['ETH', 'SOL'], 'category=spot'],
])('the tickers of %j are requested with %s', async (bases, query) => {
  const exchange = await serveRows(buildTickerRow('ETH'));

  await exchange.fetchTickers(...bases);

  expect(exchange.getLastUrl().href).toBe(`https://api.bybit.com/v5/market/tickers?${query}`);
});

test.each([
  ['5m', '5'],
  ['1h', '60'],
  ['4h', '240'],
  ['1d', 'D'],
] as const)('%s candles are requested as spot interval %s', async (timeframe, interval) => {
  const exchange = await serveRows();

  await exchange.fetchCandles(timeframe, 3);

  expect(exchange.getLastUrl().href).toBe(
    `https://api.bybit.com/v5/market/kline?category=spot&symbol=ETHUSDT&interval=${interval}&limit=3`,
  );
});

test.each([
  ['-0.25', -25],
  ['-1', null],
  ['', null],
])('price24hPcnt "%s" gives the change %s', async (price24hPcnt, changePct) => {
  const exchange = await serveRows({ ...buildTickerRow('ETH'), price24hPcnt });

  expect((await exchange.fetchTickers('ETH')).tickers).toMatchObject([{ changePct }]);
});

test('the time in the body takes precedence over the Date header', async () => {
  const body = { retCode: 0, result: { list: [] }, time: 1_799_480_000_123 };
  const exchange = await startExchange('bybit', { body });

  expect((await exchange.fetchCandles()).serverTime).toBe(1_799_480_000_123);
});

test('a body without any ticker does not delist the requested pairs', async () => {
  const exchange = await serveRows();

  await expect(exchange.fetchTickers('ETH', 'SOL')).rejects.toThrow('bybit invalid_response');
});

test.each([
  ['{ error: blocked in your country }', { kind: 'region_block', retryAfterMs: null }],
  ['<html>Access too frequent</html>', { kind: 'rate_limit', retryAfterMs: 600_000 }],
])('HTTP 403 with "%s" gives %o', async (body, expectedError) => {
  const exchange = await startExchange('bybit', { status: 403, body });

  await expect(exchange.fetchCandles()).rejects.toMatchObject(expectedError);
});

test.each([
  [10009, 'Unavailable here', 'region_block'],
  [10001, 'Invalid period', 'server'],
])('retCode %i with "%s" is %s', async (retCode, retMsg, kind) => {
  const exchange = await startExchange('bybit', { body: { retCode, retMsg } });

  await expect(exchange.fetchCandles()).rejects.toMatchObject({ kind });
});
