import { describe, expect, test } from 'vitest';

import { ANALYSIS_CASES, createFlatCandles } from '../../../../test/fixtures/candles';
import { buildChartData, createRisingCandles } from '../../../../test/support/chartFrames';
import { HOUR_MS } from '../../../engine/timeframe';
import { findCandleIndex } from './chartData';

describe('getChartData', () => {
  test('a series without candles has no chart data', () => {
    expect(buildChartData([])).toBeNull();
  });

  test('the cloud is projected 26 slots past the closed candles', () => {
    expect(buildChartData(createRisingCandles(100)).slotCount).toBe(126);
  });

  test('the forming candle is drawn but enters no indicator', () => {
    const candles = createRisingCandles(101);

    const data = buildChartData(candles.slice(0, 100), { formingCandle: candles[100] });

    expect([data.candles.length, data.tenkan.length, data.rsi.length]).toEqual([101, 100, 100]);
  });

  test.each(ANALYSIS_CASES)(
    'the divergence is that of the analysis: $name',
    ({ candles, expected }) => {
      expect(buildChartData(candles).divergence?.type ?? null).toBe(expected.divergence);
    },
  );

  test.each([
    [97_412.53, 0],
    [3418.27, 1],
    [243.85, 2],
    [5, 2],
    [1.0001, 4],
    [0.00001842, 8],
    [0.00000000038, 11],
  ])('the axis of a market at %d has %d decimals', (price, expected) => {
    expect(buildChartData(createFlatCandles([price])).priceDecimalCount).toBe(expected);
  });
});

describe('findCandleIndex', () => {
  const candles = createRisingCandles(10);
  const dataWithGap = buildChartData([...candles.slice(1, 4), ...candles.slice(8)]);

  test.each([
    ['an open time selects its candle', 2 * HOUR_MS, 1],
    ['the last millisecond of a candle selects that candle', 3 * HOUR_MS - 1, 1],
    ['a time between two sessions selects the next candle', 5 * HOUR_MS, 3],
    ['a time before the history selects nothing', HOUR_MS - 1, null],
    ['a time after the history selects nothing', 10 * HOUR_MS, null],
  ])('%s', (_name, time, expected) => {
    expect(findCandleIndex(dataWithGap, time)).toBe(expected);
  });
});
