import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';

import { ANALYSIS_CASES, createFlatCandles } from '../../../test/fixtures/candles';
import { analyzeCandles } from '../analysis/analyzeCandles';
import type { Candle } from '../candle';
import { HOUR_MS } from '../timeframe';
import type { SignalKind } from '../userData';
import { detectSignals } from './detectSignals';

/** Returns `flatCount` hourly candles at 100, followed by `prices`. */
function buildCandles(flatCount: number, prices: number[]) {
  return createFlatCandles([...new Array<number>(flatCount).fill(100), ...prices]);
}

function detectKind(kind: SignalKind, closedCandles: readonly Candle[], scannedThrough = 0) {
  const signals = detectSignals({ timeframe: '1h', closedCandles }, scannedThrough);
  return signals.filter((signal) => signal.kind === kind);
}

/** Returns what the chart said at each bar that has an analysis. */
function replayAnalysis(candles: readonly Candle[]) {
  return range(77, candles.length).map((index) => ({
    ...analyzeCandles(candles.slice(0, index + 1))!,
    index,
    candleTime: candles[index]!.openTime + HOUR_MS,
  }));
}

test('100 identical candles give no signal', () => {
  expect(detectSignals({ timeframe: '1h', closedCandles: buildCandles(100, []) }, 0)).toEqual([]);
});

describe('cloud break', () => {
  test('is reported once, with the close time and price of its candle', () => {
    expect(detectKind('cloud_break', buildCandles(99, [110, 111]))).toEqual([
      {
        timeframe: '1h',
        kind: 'cloud_break',
        detail: 'bull',
        candleTime: 100 * HOUR_MS,
        price: 110,
      },
    ]);
  });

  test('a close from above the cloud to below it is a bearish break', () => {
    const signals = detectKind('cloud_break', buildCandles(99, [110, 90]));

    expect(signals.map(({ detail }) => detail)).toEqual(['bull', 'bear']);
  });

  test('a return into the cloud is no break', () => {
    expect(detectKind('cloud_break', buildCandles(99, [110, 100]))).toHaveLength(1);
  });

  test('the first bar with a cloud is no break', () => {
    expect(detectKind('cloud_break', buildCandles(77, [110]))).toEqual([]);
  });

  test('the second bar with a cloud can be a break', () => {
    expect(detectKind('cloud_break', buildCandles(78, [110]))).toHaveLength(1);
  });

  test('a candle that has been scanned is not reported again', () => {
    expect(detectKind('cloud_break', buildCandles(99, [110]), 100 * HOUR_MS)).toEqual([]);
  });
});

describe.each(ANALYSIS_CASES)('$name', ({ candles }) => {
  test('a cross is reported at each bar whose analysis has one 0 bars ago', () => {
    const expectedSignals = replayAnalysis(candles)
      .filter(({ lastCross }) => lastCross?.barsAgo === 0)
      .map(({ lastCross, candleTime }) => ({ detail: lastCross?.type, candleTime }));

    expect(detectKind('cross', candles)).toMatchObject(expectedSignals);
  });

  test('a divergence is reported 3 bars after its second pivot', () => {
    const expectedSignals = replayAnalysis(candles)
      .filter(({ divergencePivots, index }) => divergencePivots?.second.index === index - 3)
      .map(({ divergence, candleTime }) => ({ detail: divergence, candleTime }));

    expect(detectKind('divergence', candles)).toMatchObject(expectedSignals);
  });
});
