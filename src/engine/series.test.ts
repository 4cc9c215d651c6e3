import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';

import { createFlatCandles } from '../../test/fixtures/candles';
import {
  buildSeries,
  countCandlesToFetch,
  getAllCandles,
  getLatestCandle,
  getNextFetchTime,
} from './series';
import { HOUR_MS } from './timeframe';

function buildHourlySeries(response, overrides = {}) {
  return buildSeries({
    timeframe: '1h',
    source: 'binance',
    cachedCandles: [],
    response,
    ...overrides,
  });
}

const getCloses = (candles) => candles.map(({ close }) => close);
const candles = createFlatCandles([10, 11, 12, 13]);
const buildFormingSeries = () => buildHourlySeries({ candles, serverTime: 3.5 * HOUR_MS });
const buildClosedSeries = () => buildHourlySeries({ candles, serverTime: 6.5 * HOUR_MS });
const buildEmptySeries = () => buildHourlySeries({ candles: [], serverTime: HOUR_MS });

describe('buildSeries', () => {
  test('a candle whose close time has not passed is not closed', () => {
    const series = buildHourlySeries({ candles, serverTime: 3.5 * HOUR_MS });

    expect(getCloses(series.closedCandles)).toEqual([10, 11, 12]);
  });

  test('a candle stays forming for 5 s after its close time, because servers cache it', () => {
    const series = buildHourlySeries({ candles, serverTime: 4 * HOUR_MS + 4999 });

    expect(series.formingCandle?.close).toBe(13);
  });

  test('the newest candle is closed when the server time says so', () => {
    const series = buildHourlySeries({ candles, serverTime: 4 * HOUR_MS + 5000 });

    expect(series).toMatchObject({ closedCandles: candles, formingCandle: null });
  });

  test('the source’s own marker keeps the newest candle forming', () => {
    const series = buildHourlySeries({
      candles,
      serverTime: 5 * HOUR_MS,
      isLastCandleForming: true,
    });

    expect(series.formingCandle?.close).toBe(13);
  });

  test('the response replaces the cached candles that it overlaps', () => {
    const response = {
      candles: createFlatCandles([0, 0, 0, 23, 24]).slice(3),
      serverTime: 9 * HOUR_MS,
    };

    const series = buildHourlySeries(response, { cachedCandles: candles });

    expect(getCloses(series.closedCandles)).toEqual([10, 11, 12, 23, 24]);
  });

  test('an empty response keeps the cached candles', () => {
    const series = buildHourlySeries(
      { candles: [], serverTime: 5 * HOUR_MS },
      { cachedCandles: candles },
    );

    expect(series.closedCandles).toEqual(candles);
  });

  test('a crypto interval without trades is filled flat with volume 0', () => {
    const series = buildHourlySeries({
      candles: [candles[0], candles[2]],
      serverTime: 3.5 * HOUR_MS,
    });

    expect(series.closedCandles).toEqual([
      candles[0],
      { openTime: HOUR_MS, open: 10, high: 10, low: 10, close: 10, volume: 0 },
      candles[2],
    ]);
  });

  test('a gap between stock sessions is not filled', () => {
    const response = { candles: [candles[0], candles[3]], serverTime: 9 * HOUR_MS };

    const series = buildHourlySeries(response, { source: 'stock_provider' });

    expect(getCloses(series.closedCandles)).toEqual([10, 13]);
  });

  test('a series keeps the newest 300 candles', () => {
    const series = buildHourlySeries({
      candles: createFlatCandles(range(1, 401)),
      serverTime: 399.5 * HOUR_MS,
    });

    expect(getCloses(getAllCandles(series))).toEqual(range(101, 401));
  });
});

describe('getLatestCandle', () => {
  test('it prefers the forming candle', () => {
    expect(getLatestCandle(buildFormingSeries())?.close).toBe(13);
  });

  test('it is the last closed candle while none is forming', () => {
    expect(getLatestCandle(buildClosedSeries())?.close).toBe(13);
  });

  test('an empty series has none', () => {
    expect(getLatestCandle(buildEmptySeries())).toBeNull();
  });
});

describe('getNextFetchTime', () => {
  test('it is 5 s after the forming candle closes', () => {
    expect(getNextFetchTime(buildFormingSeries())).toBe(4 * HOUR_MS + 5000);
  });

  test('without a forming candle it is 5 s after the next full interval', () => {
    expect(getNextFetchTime(buildClosedSeries())).toBe(7 * HOUR_MS + 5000);
  });

  test('a fetch within 5 s of a close is repeated, since it may have missed that candle', () => {
    const series = buildHourlySeries({ candles, serverTime: 7 * HOUR_MS + 4999 });

    expect(getNextFetchTime(series)).toBe(7 * HOUR_MS + 5000);
  });
});

describe('countCandlesToFetch', () => {
  test('without a series it asks for 300', () => {
    expect(countCandlesToFetch(null, HOUR_MS)).toBe(300);
  });

  test('without closed candles it asks for 300', () => {
    expect(countCandlesToFetch(buildEmptySeries(), HOUR_MS)).toBe(300);
  });

  test('it covers the missed intervals and overlaps the cache', () => {
    expect(countCandlesToFetch(buildFormingSeries(), 5.5 * HOUR_MS)).toBe(5);
  });

  test('it never exceeds 300', () => {
    expect(countCandlesToFetch(buildFormingSeries(), 1000 * HOUR_MS)).toBe(300);
  });
});
