import { describe, expect, test } from 'vitest';

import { isValidCandle } from '../../src/engine/candle';
import { TIMEFRAMES } from '../../src/engine/timeframe';
import { getCryptoCandles } from './cryptoCandles';
import { findStockAsset, getCryptoAsset } from './listings';
import { getStockCandles } from './stockCandles';
import { combineCandles } from './subdivision';

const coin = getCryptoAsset({ base: 'PEPE', quote: 'USDT' });
const stock = findStockAsset('AAPL');
const monday = Date.parse('2027-01-11T15:41:20Z');
const getOpenTimes = (candles) => candles.map(({ openTime }) => new Date(openTime).toISOString());

describe('crypto', () => {
  test.each(TIMEFRAMES)('all 300 %s candles are valid', (timeframe) => {
    expect(getCryptoCandles(coin, timeframe, monday, 300).filter(isValidCandle)).toHaveLength(300);
  });

  test.each([
    ['4h', 4],
    ['1h', 16],
    ['5m', 189],
  ] as const)('today’s %s candles add up to the forming daily candle', (timeframe, candleCount) => {
    const [dailyCandle] = getCryptoCandles(coin, '1d', monday, 1);

    const combinedCandle = combineCandles(getCryptoCandles(coin, timeframe, monday, candleCount));

    expect(combinedCandle).toEqual({
      ...dailyCandle,
      volume: expect.closeTo(dailyCandle.volume, -1),
    });
  });

  test('a closed candle is the same an hour later', () => {
    const [laterCandle] = getCryptoCandles(coin, '1h', monday + 3_600_000, 3);

    expect(laterCandle).toEqual(getCryptoCandles(coin, '1h', monday, 2)[0]);
  });
});

describe('stocks', () => {
  test.each(TIMEFRAMES)('all 300 %s candles are valid', (timeframe) => {
    expect(getStockCandles(stock, timeframe, monday, 300).filter(isValidCandle)).toHaveLength(300);
  });

  test('there are no candles between Friday’s close and Monday’s open', () => {
    expect(getOpenTimes(getStockCandles(stock, '1h', monday, 3))).toEqual([
      '2027-01-08T20:30:00.000Z',
      '2027-01-11T14:30:00.000Z',
      '2027-01-11T15:30:00.000Z',
    ]);
  });

  test('in summer the session opens an hour earlier in UTC', () => {
    expect(getOpenTimes(getStockCandles(stock, '1h', Date.parse('2027-07-07T14:00Z'), 1))).toEqual([
      '2027-07-07T13:30:00.000Z',
    ]);
  });
});
