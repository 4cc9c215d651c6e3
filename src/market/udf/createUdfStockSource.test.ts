import { inspect } from 'node:util';
import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';

import { START_TIME } from '../../../test/fixtures/time';
import { startLoopbackServer, type Reply } from '../../../test/loopback/loopbackServer';
import type { Timeframe } from '../../engine/timeframe';
import { createUdfStockSource } from './createUdfStockSource';

const API_KEY = 'secret-key-0123';

async function startService(reply: Reply, apiKey = API_KEY) {
  const { httpClient, requests } = await startLoopbackServer(() => reply);
  const source = createUdfStockSource(httpClient, 'https://stocks.test/udf');
  const options = { apiKey, signal: new AbortController().signal, serverTime: START_TIME };
  return {
    requests,
    fetchQuote: (symbol = 'AAPL') => source.fetchQuote(symbol, options),
    fetchCandles: (timeframe: Timeframe = '1d', symbol = 'AAPL') =>
      source.fetchCandles(symbol, timeframe, options),
  };
}

const buildQuoteReply = (values: object) => ({
  body: { s: 'ok', d: [{ s: 'ok', n: 'AAPL', v: values }] },
});
const buildHistoryReply = (columns: object) => ({ body: { s: 'ok', ...columns } });
const buildErrorReply = (errmsg: string, status = 200) => ({
  status,
  body: { s: 'error', errmsg },
});
const NO_DATA_REPLY = { body: { s: 'no_data', nextTime: 86_400 } };

describe('fetchQuote', () => {
  test.each([
    [{ lp: 250, prev_close_price: 200, chp: 25.01 }, 25],
    [{ lp: '250.00', chp: '+0.16' }, 0.16],
    [{ lp: 250, prev_close_price: 0, chp: -100 }, null],
    [{ lp: 250 }, null],
  ])('%j has the price 250 and the change %s', async (values, changePct) => {
    const service = await startService(buildQuoteReply(values));

    expect(await service.fetchQuote()).toEqual({ price: 250, changePct, serverTime: START_TIME });
  });

  test.each([0, '', null])('the last price %j is an invalid response', async (lp) => {
    const service = await startService(buildQuoteReply({ lp }));

    await expect(service.fetchQuote()).rejects.toMatchObject({ kind: 'invalid_response' });
  });

  test('a row with an error status is an unknown symbol', async () => {
    const service = await startService({ body: { s: 'ok', d: [{ s: 'error', n: 'NOPE' }] } });

    await expect(service.fetchQuote('NOPE')).rejects.toMatchObject({ kind: 'unknown_symbol' });
  });

  test('a symbol with a comma does not receive the quote of its first part', async () => {
    const service = await startService(buildQuoteReply({ lp: 250 }));

    await expect(service.fetchQuote('AAPL,MSFT')).rejects.toMatchObject({ kind: 'unknown_symbol' });
  });
});

describe('fetchCandles', () => {
  test.each([
    ['5m', '5', '1798623660'],
    ['1h', '60', '1793007660'],
    ['4h', '240', '1779183660'],
    ['1d', '1D', '1760607660'],
  ] as const)('%s asks for 300 candles of resolution %s', async (timeframe, resolution, from) => {
    const service = await startService(NO_DATA_REPLY);

    await service.fetchCandles(timeframe);

    expect(service.requests[0]?.url.href).toBe(
      `https://stocks.test/udf/history?symbol=AAPL&resolution=${resolution}&from=${from}&to=1799487720&countback=300`,
    );
  });

  test('columns become candles with millisecond times', async () => {
    const service = await startService(
      buildHistoryReply({ t: [60, 900], o: [2, 3], h: [4, 6], l: [1, 2], c: [3, 5], v: [10, 20] }),
    );

    expect((await service.fetchCandles()).candles).toEqual([
      { openTime: 60_000, open: 2, high: 4, low: 1, close: 3, volume: 10 },
      { openTime: 900_000, open: 3, high: 6, low: 2, close: 5, volume: 20 },
    ]);
  });

  test('a history of closes alone gives flat candles without volume', async () => {
    const service = await startService(buildHistoryReply({ t: [60], c: [3] }));

    expect((await service.fetchCandles()).candles).toEqual([
      { openTime: 60_000, open: 3, high: 3, low: 3, close: 3, volume: 0 },
    ]);
  });

  test('a scalar column applies to every candle', async () => {
    const service = await startService(buildHistoryReply({ t: [60, 120], c: [3, 4], v: 7 }));

    expect((await service.fetchCandles()).candles).toMatchObject([{ volume: 7 }, { volume: 7 }]);
  });

  test('a row with a null close is skipped', async () => {
    const service = await startService(buildHistoryReply({ t: [60, 120], c: [null, 4] }));

    expect((await service.fetchCandles()).candles).toMatchObject([{ close: 4 }]);
  });

  test('a service that ignores countback yields its newest 300 candles', async () => {
    const service = await startService(buildHistoryReply({ t: range(400), c: range(1, 401) }));

    const { candles } = await service.fetchCandles();

    expect(candles.map(({ close }) => close)).toEqual(range(101, 401));
  });

  test.each([
    ['no_data', NO_DATA_REPLY],
    ['an unsupported resolution', buildErrorReply('Unsupported resolution: 5', 400)],
  ])('%s gives no candles', async (_name, reply) => {
    const service = await startService(reply);

    expect((await service.fetchCandles('5m')).candles).toEqual([]);
  });

  test.each(['BRK.B', 'A&resolution=1#', '../x?y=1', 'A B+%20é'])(
    '%s stays text in the URL',
    async (symbol) => {
      const service = await startService(NO_DATA_REPLY);

      await service.fetchCandles('1d', symbol);

      expect(service.requests[0]?.url.searchParams.get('symbol')).toBe(symbol);
    },
  );

  test.each([
    ['invalid_key', { status: 401, body: '' }],
    ['invalid_key', buildErrorReply('No access to this resolution', 403)],
    ['invalid_key', buildErrorReply('Invalid API key')],
    ['rate_limit', buildErrorReply('This API key is throttled', 429)],
    ['rate_limit', buildErrorReply('Rate limit reached for this API key')],
    ['unknown_symbol', buildErrorReply('unknown_symbol', 404)],
    ['server', buildErrorReply('Database is down')],
    ['server', { status: 503, body: '<html>Maintenance</html>' }],
    ['invalid_response', { status: 404, body: '<html>Not found</html>' }],
    ['invalid_response', { body: '{"s":"ok","t":[60' }],
  ])('reports %s for %j', async (kind, reply) => {
    const service = await startService(reply);

    await expect(service.fetchCandles()).rejects.toMatchObject({ kind, source: 'stock_provider' });
  });
});

describe('the API key', () => {
  test('is sent as a Bearer header, not in the URL', async () => {
    const service = await startService(buildQuoteReply({ lp: 250 }));

    await service.fetchQuote();

    expect(service.requests[0]?.headers.authorization).toBe('Bearer secret-key-0123');
    expect(service.requests[0]?.url.href).toBe('https://stocks.test/udf/quotes?symbols=AAPL');
  });

  test.each<[string, Reply]>([
    ['a reset connection', 'connection_reset'],
    ['a refusal that echoes it', buildErrorReply(`Bad key ${API_KEY}`, 401)],
    ['an error message that echoes it', buildErrorReply(`Failed for ${API_KEY}`)],
    ['a text body that echoes it', { body: API_KEY }],
    ['a status field that echoes it', { body: { s: API_KEY } }],
  ])('is absent from the error for %s', async (_name, reply) => {
    const service = await startService(reply);

    const [result] = await Promise.allSettled([service.fetchQuote()]);

    expect(result.status).toBe('rejected');
    expect(inspect(result, { depth: null, showHidden: true })).not.toContain(API_KEY);
  });

  test.each(['line\nbreak', 'ключ'])('%j is refused without a request', async (apiKey) => {
    const service = await startService(buildQuoteReply({ lp: 250 }), apiKey);

    await expect(service.fetchQuote()).rejects.toMatchObject({ kind: 'invalid_key' });
    expect(service.requests).toEqual([]);
  });
});
