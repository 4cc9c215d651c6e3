import { expect, test } from 'vitest';

import {
  CLOSED_CANDLE,
  getBodyBuilders,
  startExchange,
} from '../../../test/loopback/loopbackExchange';

const { buildTickerRow, buildCandleRow, buildBody } = getBodyBuilders('kraken');

const serveRows = (...rows: object[]) => startExchange('kraken', { body: buildBody.tickers(rows) });

test('the symbol id is the key that ticker responses use, not the altname', async () => {
  const exchange = await serveRows({ key: 'XXBTZUSD', altname: 'XBTUSD', wsname: 'XBT/USD' });

  expect(await exchange.fetchSymbols()).toMatchObject([{ id: 'XXBTZUSD' }]);
});

test.each([
  ['XBT/USD', 'BTC', 'USD'],
  ['XDG/XBT', 'DOGE', 'BTC'],
  ['LUNA/USD', 'LUNC', 'USD'],
  ['LUNA2/USD', 'LUNA', 'USD'],
  ['UST/USDT', 'USTC', 'USDT'],
  ['REP/EUR', 'REPV1', 'EUR'],
  ['REPV2/EUR', 'REP', 'EUR'],
  ['XTZ/USD', 'XTZ', 'USD'],
  ['ZEC/USD', 'ZEC', 'USD'],
  ['AIXBT/USD', 'AIXBT', 'USD'],
])('%s is listed as %s/%s', async (wsname, base, quote) => {
  const exchange = await serveRows({ key: 'PAIR', wsname });

  expect(await exchange.fetchSymbols()).toMatchObject([{ base, quote }]);
});

test('the ticker request separates pairs with commas', async () => {
  const exchange = await serveRows(buildTickerRow('ETH'));

  await exchange.fetchTickers('ETH', 'SOL');

  expect(exchange.getLastUrl().href).toBe(
    'https://api.kraken.com/0/public/Ticker?pair=ETHUSDT,SOLUSDT',
  );
});

test('the open at midnight is not reported as a 24-hour change', async () => {
  const exchange = await serveRows(buildTickerRow('ETH'));

  expect((await exchange.fetchTickers('ETH')).tickers).toMatchObject([{ changePct: null }]);
});

test.each([
  ['5m', 5, '2027-01-09T09:25Z'],
  ['1h', 60, '2027-01-09T06:00Z'],
  ['4h', 240, '2027-01-08T20:00Z'],
  ['1d', 1440, '2027-01-06T00:00Z'],
] as const)(
  'three %s candles at 09:41 are interval %i since %s',
  async (timeframe, interval, since) => {
    const exchange = await startExchange('kraken', { body: buildBody.candles([]) });

    await exchange.fetchCandles(timeframe, 3);

    expect(exchange.getLastUrl().href).toBe(
      `https://api.kraken.com/0/public/OHLC?pair=ETHUSDT&interval=${interval}&since=${Date.parse(since) / 1000}`,
    );
  },
);

test('the last candle is forming even after its close time', async () => {
  const body = buildBody.candles([buildCandleRow(CLOSED_CANDLE)]);
  const exchange = await startExchange('kraken', { body });

  expect((await exchange.fetchCandles()).isLastCandleForming).toBe(true);
});

test.each([
  ['EQuery:Invalid asset pair', 'unknown_symbol'],
  ['EAPI:Rate limit exceeded', 'rate_limit'],
  ['EService:Throttled: 1799487700', 'rate_limit'],
  ['EService:Busy', 'server'],
])('"%s" is %s', async (message, kind) => {
  const exchange = await startExchange('kraken', { body: { error: [message] } });

  await expect(exchange.fetchTickers('ETH')).rejects.toMatchObject({ kind });
});

test('a warning beside a result is not an error', async () => {
  const body = { error: ['WGeneral:Deprecated'], result: { ETHUSDT: { c: ['125', '1'] } } };
  const exchange = await startExchange('kraken', { body });

  expect((await exchange.fetchTickers('ETH')).tickers).toMatchObject([{ price: 125 }]);
});
