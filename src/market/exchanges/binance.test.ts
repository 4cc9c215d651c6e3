import { expect, onTestFinished, test, vi } from 'vitest';

import { START_TIME } from '../../../test/fixtures/time';
import { getBodyBuilders, startExchange } from '../../../test/loopback/loopbackExchange';

const { buildSymbolRow, buildTickerRow, buildBody } = getBodyBuilders('binance');

test('the symbol request asks the market data host for trading pairs only', async () => {
  const exchange = await startExchange('binance', {
    body: buildBody.symbols([buildSymbolRow('ETH')]),
  });

  await exchange.fetchSymbols();

  expect(exchange.getLastUrl().href).toBe(
    'https://data-api.binance.vision/api/v3/exchangeInfo?symbolStatus=TRADING&showPermissionSets=false',
  );
});

test('the ticker request lists each symbol once, as a JSON array', async () => {
  const exchange = await startExchange('binance', { body: [] });

  await exchange.fetchTickers('ETH', 'SOL', 'ETH');

  expect(decodeURIComponent(exchange.getLastUrl().href)).toBe(
    'https://data-api.binance.vision/api/v3/ticker/24hr?symbols=["ETHUSDT","SOLUSDT"]&type=MINI&symbolStatus=TRADING',
  );
});

test.each(['5m', '1h', '4h', '1d'] as const)(
  'the %s candle request has a limit',
  async (timeframe) => {
    const exchange = await startExchange('binance', { body: [] });

    await exchange.fetchCandles(timeframe, 3);

    expect(exchange.getLastUrl().href).toBe(
      `https://data-api.binance.vision/api/v3/klines?symbol=ETHUSDT&interval=${timeframe}&limit=3`,
    );
  },
);

test.each([
  ['100', 25],
  ['0.00000000', null],
  ['-100', null],
  ['', null],
])('a price of 125 after an open of "%s" has the change %s', async (openPrice, changePct) => {
  const exchange = await startExchange('binance', {
    body: [{ ...buildTickerRow('ETH'), openPrice }],
  });

  expect((await exchange.fetchTickers('ETH')).tickers).toMatchObject([{ price: 125, changePct }]);
});

test('an array of something other than tickers is an invalid response', async () => {
  const exchange = await startExchange('binance', { body: [1, 2, 3] });

  await expect(exchange.fetchTickers('ETH')).rejects.toMatchObject({ kind: 'invalid_response' });
});

test.each([
  [403, '<html>Firewall</html>', 'rate_limit'],
  [418, { code: -1003 }, 'rate_limit'],
  [400, { code: -1100 }, 'unknown_symbol'],
  [400, { code: -1120 }, 'invalid_response'],
])('HTTP %i with the body %j is %s', async (status, body, kind) => {
  const exchange = await startExchange('binance', { status, body });

  await expect(exchange.fetchCandles()).rejects.toMatchObject({ kind });
});

test('candles carry the time of the Date header', async () => {
  const headers = { Date: 'Sun, 10 Jan 2027 03:00:00 GMT' };
  const exchange = await startExchange('binance', { body: [], headers });

  expect((await exchange.fetchCandles()).serverTime).toBe(Date.UTC(2027, 0, 10, 3));
});

test('without a Date header, candles carry the estimated server time', async () => {
  const exchange = await startExchange('binance', { body: [], omitsDateHeader: true });

  expect((await exchange.fetchCandles()).serverTime).toBe(START_TIME);
});

test('without a Date header, tickers carry the device time', async () => {
  const exchange = await startExchange('binance', { body: [], omitsDateHeader: true });
  vi.setSystemTime(1_700_000_000_000);
  onTestFinished(() => void vi.useRealTimers());

  expect((await exchange.fetchTickers('ETH')).serverTime).toBe(1_700_000_000_000);
});
