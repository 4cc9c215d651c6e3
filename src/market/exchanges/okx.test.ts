import { expect, test } from 'vitest';

import { getBodyBuilders, startExchange } from '../../../test/loopback/loopbackExchange';

const { buildSymbolRow, buildTickerRow, buildBody } = getBodyBuilders('okx');

const serveRows = (...rows: object[]) => startExchange('okx', { body: buildBody.tickers(rows) });

test('the symbol request asks for spot instruments', async () => {
  const exchange = await serveRows(buildSymbolRow('ETH'));

  await exchange.fetchSymbols();

  expect(exchange.getLastUrl().href).toBe(
    'https://www.okx.com/api/v5/public/instruments?instType=SPOT',
  );
});

test.each([
  [['ETH'], 'ticker?instId=ETH-USDT'],
  [['ETH', 'SOL'], 'tickers?instType=SPOT'],
])('the tickers of %j come from %s', async (bases, route) => {
  const exchange = await serveRows(buildTickerRow('ETH'));

  await exchange.fetchTickers(...bases);

  expect(exchange.getLastUrl().href).toBe(`https://www.okx.com/api/v5/market/${route}`);
});

test.each([
  ['5m', '5m'],
  ['1h', '1H'],
  ['4h', '4H'],
  ['1d', '1Dutc'],
] as const)('%s candles are requested as bar %s', async (timeframe, bar) => {
  const exchange = await serveRows();

  await exchange.fetchCandles(timeframe, 3);

  expect(exchange.getLastUrl().href).toBe(
    `https://www.okx.com/api/v5/market/candles?instId=ETH-USDT&bar=${bar}&limit=3`,
  );
});

test('the change is measured from the open 24 hours ago', async () => {
  const exchange = await serveRows(buildTickerRow('ETH', '75'));

  expect((await exchange.fetchTickers('ETH')).tickers).toMatchObject([{ changePct: -25 }]);
});

test('a ticker carries its own time', async () => {
  const exchange = await serveRows({ ...buildTickerRow('ETH'), ts: '1799480000123' });

  expect((await exchange.fetchTickers('ETH')).tickers).toMatchObject([
    { serverTime: 1_799_480_000_123 },
  ]);
});

test('an empty list of all tickers is an invalid response', async () => {
  const exchange = await serveRows();

  await expect(exchange.fetchTickers('ETH', 'SOL')).rejects.toMatchObject({
    kind: 'invalid_response',
  });
});

test.each([
  ['0', true],
  ['1', false],
])('confirm=%s on the newest row sets isLastCandleForming to %s', async (confirm, expected) => {
  const exchange = await serveRows(
    ['7200000', '2', '2', '2', '2', '1', '2', '2', confirm],
    ['3600000', '2', '2', '2', '2', '1', '2', '2', '1'],
  );

  expect((await exchange.fetchCandles()).isLastCandleForming).toBe(expected);
});
