import { describe, expect, test, vi } from 'vitest';

import { alignClosedCandles, createFlatCandles } from '../../test/fixtures/candles';
import { START_TIME } from '../../test/fixtures/time';
import { createGateway, getCloses } from '../../test/support/gateway';
import { installFakeClock, takeRequests } from '../../test/support/marketStores';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../engine/timeframe';

installFakeClock();

describe('when the primary source times out', () => {
  async function createFailingGateway() {
    const context = await createGateway();
    context.market.failSource('binance', 'timeout');
    return context;
  }

  test('a quote comes from the next exchange that works and lists the pair', async () => {
    const { market, fetchQuote } = await createFailingGateway();
    market.failSource('okx', 'server');
    market.delistInstrument('BTC/USDT', 'bybit');

    expect((await fetchQuote()).source).toBe('coinbase');
  });

  test('its error is reported when every other exchange fails too', async () => {
    const { market, fetchQuote } = await createGateway();
    market.disconnectNetwork();
    market.failSource('binance', 'timeout');

    await expect(fetchQuote()).rejects.toMatchObject({ kind: 'timeout', source: 'binance' });
  });

  test('no other exchange is contacted with fallback off', async () => {
    const { market, fetchQuote } = await createFailingGateway();

    await expect(fetchQuote({ fallbackEnabled: false })).rejects.toMatchObject({ kind: 'timeout' });
    expect(takeRequests(market)).toEqual(['binance symbols']);
  });

  test.each([
    [130_000, 'okx'],
    [130_001, 'bybit'],
    [32_500, 'okx'],
    [32_499, 'bybit'],
  ])('an OKX price of %i after 65,000 selects %s', async (price, expectedSource) => {
    const { market, fetchQuote } = await createFailingGateway();
    market.setPrice('BTC/USDT', price, ['okx']);

    expect((await fetchQuote({ lastAcceptedPrice: 65_000 })).source).toBe(expectedSource);
  });

  test('fallback candles of another coin with the same ticker are rejected', async () => {
    const { fetchSeries, setCloses } = await createFailingGateway();
    setCloses([0.00069]);

    await expect(fetchSeries(null, { lastAcceptedPrice: 5.69 })).rejects.toThrow('binance timeout');
  });

  test('it is used again once it has recovered', async () => {
    const { market, fetchQuote } = await createFailingGateway();
    await fetchQuote();

    market.restoreSources();
    vi.advanceTimersByTime(2 * MINUTE_MS);

    expect((await fetchQuote()).source).toBe('binance');
  });
});

describe('quotes', () => {
  test('the primary source is accepted at any price', async () => {
    const { fetchQuote } = await createGateway();

    expect(await fetchQuote({ lastAcceptedPrice: 1 })).toMatchObject({
      source: 'binance',
      price: 65_000,
    });
  });

  test('a pair that its primary source has delisted uses no fallback', async () => {
    const { market, fetchQuote } = await createGateway();
    market.delistInstrument('BTC/USDT', 'binance');

    await expect(fetchQuote()).rejects.toMatchObject({ kind: 'unknown_symbol', source: 'binance' });
  });

  test('a response sets the server clock', async () => {
    const { market, clock, fetchQuote } = await createGateway();
    market.clockOffsetMs = -HOUR_MS;

    await fetchQuote();

    expect(clock.getServerTime() - Date.now()).toBe(-3_600_000);
  });
});

describe('a pair that loses its ticker while the cached symbol list has it', () => {
  async function createGatewayAfterDelisting() {
    const context = await createGateway();
    await context.fetchQuote();
    context.market.delistInstrument('BTC/USDT', 'binance');
    await expect(context.fetchQuote()).rejects.toThrow('binance unknown_symbol');
    return context;
  }

  test.each(['fetchQuote', 'fetchSeries'] as const)(
    'uses no fallback in %s during an outage',
    async (method) => {
      const context = await createGatewayAfterDelisting();

      context.market.failSource('binance', 'timeout');

      await expect(context[method]()).rejects.toThrow('binance unknown_symbol');
    },
  );

  test('uses fallback again after trading has resumed', async () => {
    const { market, fetchQuote } = await createGatewayAfterDelisting();
    market.setPrice('BTC/USDT', 65_000);
    await fetchQuote();

    market.failSource('binance', 'timeout');

    expect((await fetchQuote()).source).toBe('okx');
  });
});

describe('crypto series', () => {
  test('a refresh requests only the candles since the cached ones', async () => {
    const { market, fetchSeries } = await createGateway();
    const fetchCandles = vi.spyOn(market.exchanges.binance, 'fetchCandles');
    const cachedSeries = await fetchSeries();
    vi.advanceTimersByTime(2 * HOUR_MS);

    const series = await fetchSeries(cachedSeries);

    expect(fetchCandles.mock.calls.map(([, , { candleCount }]) => candleCount)).toEqual([300, 5]);
    expect(series.closedCandles).toHaveLength(299);
  });

  test('a candle that was cached while forming is replaced by its final values', async () => {
    const { fetchSeries, market } = await createGateway();
    const cachedSeries = await fetchSeries();
    vi.advanceTimersByTime(HOUR_MS);
    const finalCandles = alignClosedCandles(createFlatCandles([66_000]), '1h', Date.now());
    market.setCandles('BTC/USDT', '1h', finalCandles);

    const { closedCandles } = await fetchSeries(cachedSeries);

    expect(closedCandles.at(-1)).toMatchObject({
      openTime: Date.UTC(2027, 0, 9, 9),
      close: 66_000,
    });
  });

  test('a wrong estimate of the server time leaves no gap', async () => {
    const { market, fetchSeries } = await createGateway();
    const cachedSeries = await fetchSeries();
    market.clockOffsetMs = DAY_MS;

    const { closedCandles } = await fetchSeries(cachedSeries);

    expect(closedCandles.filter(({ volume }) => volume === 0)).toEqual([]);
  });

  test('a device clock that is ahead does not close the forming candle', async () => {
    const { market, fetchSeries } = await createGateway();
    vi.setSystemTime(START_TIME + DAY_MS);
    market.clockOffsetMs = -DAY_MS;

    expect((await fetchSeries()).formingCandle?.openTime).toBe(Date.UTC(2027, 0, 9, 9));
  });

  test('a fallback series has no candle of the primary source', async () => {
    const { market, fetchSeries, setCloses } = await createGateway();
    const cachedSeries = await fetchSeries();
    market.failSource('binance', 'server');
    setCloses([64_000, 64_500]);

    expect(getCloses(await fetchSeries(cachedSeries))).toEqual([64_000, 64_500]);
  });

  test('an empty response to a refresh is invalid', async () => {
    const { fetchSeries, setCloses } = await createGateway();
    const cachedSeries = await fetchSeries();
    setCloses([]);

    await expect(fetchSeries(cachedSeries)).rejects.toMatchObject({ kind: 'invalid_response' });
  });

  test('a response with a candle from the future is invalid', async () => {
    const { market, fetchSeries } = await createGateway();
    vi.spyOn(market.exchanges.binance, 'fetchCandles').mockResolvedValue({
      candles: alignClosedCandles(createFlatCandles([65_000]), '1h', START_TIME + DAY_MS),
      serverTime: START_TIME,
    });

    await expect(fetchSeries(null, { fallbackEnabled: false })).rejects.toThrow('invalid_response');
  });

  test('a candle that opens a second after the Date header is valid', async () => {
    const { market, fetchSeries } = await createGateway();
    vi.spyOn(market.exchanges.binance, 'fetchCandles').mockResolvedValue({
      candles: createFlatCandles([64_000, 65_000]),
      serverTime: HOUR_MS - 1000,
    });

    expect(getCloses(await fetchSeries())).toEqual([64_000]);
  });

  test('an empty response for a new listing is an empty series', async () => {
    const { fetchSeries, setCloses } = await createGateway();
    setCloses([]);

    expect(await fetchSeries()).toMatchObject({ closedCandles: [], formingCandle: null });
  });
});
