import { describe, expect, test } from 'vitest';

import { START_TIME } from '../../../test/fixtures/time';
import {
  CLOSED_CANDLE,
  FORMING_CANDLE,
  getBodyBuilders,
  startExchange,
} from '../../../test/loopback/loopbackExchange';
import { EXCHANGE_IDS } from '../../engine/instrument';

const MALFORMED_ROW = { unexpected: true };

describe.each(EXCHANGE_IDS)('the MarketSource contract on %s', (exchangeId) => {
  const { getSymbolId, buildSymbolRow, buildTickerRow, buildCandleRow, buildBody, errorReplies } =
    getBodyBuilders(exchangeId);
  const serveSymbols = (...rows: object[]) =>
    startExchange(exchangeId, { body: buildBody.symbols(rows) });
  const serveTickers = (...rows: object[]) =>
    startExchange(exchangeId, { body: buildBody.tickers(rows) });
  const serveCandles = (...rows: object[]) =>
    startExchange(exchangeId, { body: buildBody.candles(rows) });
  const invalidResponse = { name: 'MarketError', kind: 'invalid_response', source: exchangeId };

  describe('fetchSymbols', () => {
    test('returns the id, assets and tick size of a pair', async () => {
      const exchange = await serveSymbols(buildSymbolRow('ETH'));

      expect(await exchange.fetchSymbols()).toEqual([
        { id: getSymbolId('ETH'), base: 'ETH', quote: 'USDT', tickSize: 0.01 },
      ]);
    });

    test('omits a pair that is not trading', async () => {
      const exchange = await serveSymbols(buildSymbolRow('OLD', false), buildSymbolRow('ETH'));

      expect(await exchange.fetchSymbols()).toMatchObject([{ base: 'ETH' }]);
    });

    test('skips one malformed row', async () => {
      const exchange = await serveSymbols(MALFORMED_ROW, buildSymbolRow('ETH'));

      expect(await exchange.fetchSymbols()).toMatchObject([{ base: 'ETH' }]);
    });

    test('skips a row with an empty asset code', async () => {
      const exchange = await serveSymbols(buildSymbolRow(''), buildSymbolRow('ETH'));

      expect(await exchange.fetchSymbols()).toMatchObject([{ base: 'ETH' }]);
    });

    test('rejects a list in which most rows are malformed', async () => {
      const exchange = await serveSymbols(MALFORMED_ROW, buildSymbolRow(''), buildSymbolRow('ETH'));

      await expect(exchange.fetchSymbols()).rejects.toMatchObject(invalidResponse);
    });

    test('rejects an empty list', async () => {
      const exchange = await serveSymbols();

      await expect(exchange.fetchSymbols()).rejects.toMatchObject(invalidResponse);
    });
  });

  describe('fetchTickers', () => {
    test('returns the prices of the requested symbols only', async () => {
      const exchange = await serveTickers(
        buildTickerRow('ETH', '125'),
        buildTickerRow('ADA', '90'),
        buildTickerRow('SOL', '75.5'),
      );

      expect((await exchange.fetchTickers('ETH', 'SOL')).tickers).toMatchObject([
        { symbolId: getSymbolId('ETH'), price: 125 },
        { symbolId: getSymbolId('SOL'), price: 75.5 },
      ]);
    });

    test('keeps every digit of a sub-cent price', async () => {
      const exchange = await serveTickers(buildTickerRow('TINY', '0.00000000038'));

      expect((await exchange.fetchTickers('TINY')).tickers).toMatchObject([{ price: 3.8e-10 }]);
    });

    test('reports the server time', async () => {
      const exchange = await serveTickers(buildTickerRow('ETH'));

      expect((await exchange.fetchTickers('ETH')).serverTime).toBe(START_TIME);
    });

    test('omits a symbol that the body lacks', async () => {
      const exchange = await serveTickers(buildTickerRow('ETH'));

      expect(await exchange.fetchTickers('OLD', 'ETH')).toMatchObject({
        tickers: [{ symbolId: getSymbolId('ETH') }],
        invalidSymbolIds: [],
      });
    });

    test('omits a halted market, whose price is 0', async () => {
      const exchange = await serveTickers(buildTickerRow('OLD', '0.00000000'));

      expect(await exchange.fetchTickers('OLD')).toMatchObject({
        tickers: [],
        invalidSymbolIds: [],
      });
    });

    test.each(['', 'abc', '-5', 'Infinity'])(
      'isolates a row whose price is "%s"',
      async (price) => {
        const exchange = await serveTickers(buildTickerRow('BAD', price), buildTickerRow('ETH'));

        expect(await exchange.fetchTickers('BAD', 'ETH')).toMatchObject({
          tickers: [{ symbolId: getSymbolId('ETH') }],
          invalidSymbolIds: [getSymbolId('BAD')],
        });
      },
    );
  });

  describe('fetchCandles', () => {
    const closedRow = buildCandleRow(CLOSED_CANDLE);
    const formingRow = buildCandleRow(FORMING_CANDLE);

    test('returns candles oldest first, with millisecond times and base volume', async () => {
      const exchange = await serveCandles(closedRow, formingRow);

      expect((await exchange.fetchCandles()).candles).toEqual([CLOSED_CANDLE, FORMING_CANDLE]);
    });

    test('returns a repeated candle once', async () => {
      const exchange = await serveCandles(closedRow, closedRow);

      expect((await exchange.fetchCandles()).candles).toEqual([CLOSED_CANDLE]);
    });

    test('skips a candle whose high is below its close', async () => {
      const exchange = await serveCandles(
        buildCandleRow({ ...CLOSED_CANDLE, high: 1 }),
        formingRow,
      );

      expect((await exchange.fetchCandles()).candles).toEqual([FORMING_CANDLE]);
    });

    test('rejects a body in which most candles are malformed', async () => {
      const exchange = await serveCandles(MALFORMED_ROW, MALFORMED_ROW, formingRow);

      await expect(exchange.fetchCandles()).rejects.toMatchObject(invalidResponse);
    });

    test('returns no candles for a pair without trades', async () => {
      const exchange = await serveCandles();

      expect((await exchange.fetchCandles()).candles).toEqual([]);
    });
  });

  describe('errors', () => {
    test.each(Object.entries(errorReplies))('recognises its %s reply', async (kind, reply) => {
      const exchange = await startExchange(exchangeId, reply);

      await expect(exchange.fetchCandles()).rejects.toMatchObject({ kind, source: exchangeId });
    });

    test('passes on the Retry-After of a rate limit', async () => {
      const reply = { status: 429, headers: { 'Retry-After': '120' }, body: '' };
      const exchange = await startExchange(exchangeId, reply);

      await expect(exchange.fetchSymbols()).rejects.toMatchObject({ retryAfterMs: 120_000 });
    });

    test.each([
      ['truncated JSON', JSON.stringify(buildBody.tickers([buildTickerRow('ETH')])).slice(0, -9)],
      ['an HTML page', '<!DOCTYPE html><title>Sign in to Wi-Fi</title>'],
      ['an empty body', ''],
      ['null', 'null'],
      ['JSON of another shape', '{"message":"hello"}'],
    ])('rejects %s with HTTP 200 as an invalid response', async (_name, body) => {
      const exchange = await startExchange(exchangeId, { body });

      await expect(exchange.fetchTickers('ETH')).rejects.toMatchObject(invalidResponse);
    });
  });
});
