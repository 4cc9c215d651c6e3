import { describe, expect, test } from 'vitest';

import { buildChartData, buildChartFrame } from '../../../../test/support/chartFrames';
import { buildCandlePaths } from './candlePaths';
import type { ChartData } from './chartData';
import type { ChartFrame } from './chartFrame';
import { buildCloudPaths, buildLinePath } from './linePaths';
import { buildCrossMarkers, buildDivergencePaths } from './markerPaths';

// In path units, bar i is at x = 100 × i + 50, and a value v at y = 1000 − 10 × v.
const indexScale = { firstIndex: 0, barCount: 10, slotWidth: 10, lastCandleIndex: 9 };
const valueScale = { top: 0, bottom: 100, minValue: 0, maxValue: 100 };
const risingCandle = { openTime: 0, open: 40, high: 70, low: 30, close: 60, volume: 10 };

function buildFrame(overrides: Partial<ChartData> = {}): ChartFrame {
  const frame = buildChartFrame(buildChartData([risingCandle]));
  const scales = {
    indexScale,
    priceScale: valueScale,
    volumeScale: valueScale,
    rsiScale: valueScale,
  };
  return { ...frame, ...scales, data: { ...frame.data, ...overrides } };
}

describe('buildCandlePaths', () => {
  test('a candle’s wick, body and volume bar share one x', () => {
    expect(buildCandlePaths(buildFrame()).bull).toEqual({
      wicks: 'M50 300V700',
      bodies: 'M50 600V400',
      volumes: 'M50 1000V900',
    });
  });

  test('a falling candle is drawn in the bearish paths only', () => {
    const { bull, bear } = buildCandlePaths(
      buildFrame({ candles: [{ ...risingCandle, close: 35 }] }),
    );

    expect([bull.bodies, bear.bodies]).toEqual(['', 'M50 600V650']);
  });

  test('a candle that closes at its open has a body of 1 dp', () => {
    const { bull } = buildCandlePaths(buildFrame({ candles: [{ ...risingCandle, close: 40 }] }));

    expect(bull.bodies).toBe('M50 595V605');
  });
});

describe('buildLinePath', () => {
  test('a line starts at its first value', () => {
    expect(buildLinePath([null, 10, 20], indexScale, valueScale)).toBe('M150 900L250 800');
  });

  test('a line extends one bar past each edge of the plot', () => {
    const oneBarScale = { ...indexScale, firstIndex: 2, barCount: 1 };

    expect(buildLinePath([10, 20, 30, 40, 50], oneBarScale, valueScale)).toBe(
      'M-50 800L50 700L150 600',
    );
  });
});

test('the cloud changes colour at the point where the spans intersect', () => {
  const { fills } = buildCloudPaths(buildFrame({ spanA: [60, 20], spanB: [50, 50] }));

  expect(fills).toEqual({ bull: 'M50 400L75 500L50 500Z', bear: 'M75 500L150 800L150 500Z' });
});

test.each([
  ['bull', 'up from below', 'M50 760L95 830L5 830Z'],
  ['bear', 'down from above', 'M50 240L95 170L5 170Z'],
] as const)('a %s cross points %s its candle', (type, _direction, expected) => {
  const frame = buildFrame({ kijun: [50], crosses: [{ type, index: 0 }] });

  expect(buildCrossMarkers(frame, type)).toBe(expected);
});

test('a divergence joins its pivots on the price and on the RSI', () => {
  const pivots = {
    first: { index: 1, price: 40, rsi: 20 },
    second: { index: 5, price: 30, rsi: 35 },
  };

  const { pricePane, rsiPane } = buildDivergencePaths(buildFrame(), pivots);

  expect([pricePane.line, rsiPane.line]).toEqual(['M150 600L550 700', 'M150 800L550 650']);
});
