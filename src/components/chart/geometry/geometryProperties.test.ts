import { pairs, sort } from 'd3-array';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  alignClosedCandles,
  ANALYSIS_CASES,
  createFlatCandles,
} from '../../../../test/fixtures/candles';
import { DECIMAL_POINT_LOCALE } from '../../../../test/fixtures/locales';
import { buildChartData, buildChartFrame } from '../../../../test/support/chartFrames';
import { TIMEFRAMES } from '../../../engine/timeframe';
import { getPriceAxisContent, getTimeAxisLabels } from './axisContent';
import { buildCandlePaths } from './candlePaths';
import { getTextWidth, LABEL_HEIGHT } from './chartLayout';
import { getCrosshairAtPoint, getCrosshairGeometry } from './crosshair';
import { buildCloudPaths, buildLinePath } from './linePaths';
import { buildCrossMarkers } from './markerPaths';
import { createLevelTags } from './priceTags';
import { DEFAULT_ANCHOR, panViewport, zoomViewport } from './viewport';

/** A 12-hour clock gives the longest time labels. */
const locale = { ...DECIMAL_POINT_LOCALE, uses24HourClock: false };
const candlesWithoutTrades = createFlatCandles(Array(120).fill(5)).map((candle) => ({
  ...candle,
  volume: 0,
}));
const crashCandles = createFlatCandles(
  Array.from({ length: 120 }, (_, index) => 80 * 0.88 ** index),
);

const numberBetween = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);

const lengthArbitrary = fc.oneof(fc.nat(200), fc.nat(1300));

/** A chart of any history and size, after any pinch, pan and hold. */
const chartArbitrary = fc
  .record({
    history: fc.constantFrom(
      candlesWithoutTrades,
      crashCandles,
      ...ANALYSIS_CASES.map(({ candles }) => candles),
    ),
    candleCount: fc.oneof(fc.constantFrom(1, 77, 78), fc.integer({ min: 1, max: 120 })),
    timeframe: fc.constantFrom(...TIMEFRAMES),
    size: fc.record({ width: lengthArbitrary, height: lengthArbitrary }),
    zoomScale: numberBetween(0.2, 5),
    panRatio: numberBetween(0, 3),
    touch: fc.record({ x: numberBetween(0, 400), y: numberBetween(0, 400) }),
    alertRatios: fc.array(numberBetween(0.9, 1.1)),
  })
  .map(({ history, candleCount, timeframe, size, zoomScale, panRatio, touch, alertRatios }) => {
    const candles = alignClosedCandles(history.slice(0, candleCount), timeframe);
    const data = buildChartData(candles, { timeframe });
    const anchor = panViewport(data, zoomViewport(data, DEFAULT_ANCHOR, zoomScale, 0.5), panRatio);
    const frame = buildChartFrame(data, { anchor, size, locale });
    const alertTargets = alertRatios.map((ratio) => ratio * candles.at(-1)!.close);
    return {
      frame,
      levelTags: createLevelTags(frame, {
        livePrice: null,
        alertTargets,
        averagePrice: candles[0].close,
      }),
      crosshair: getCrosshairGeometry(frame, getCrosshairAtPoint(frame, touch), locale)!,
    };
  });

test('every path has finite coordinates', () => {
  fc.assert(
    fc.property(chartArbitrary, ({ frame }) => {
      const { data, indexScale, priceScale, rsiScale } = frame;

      const paths = [
        buildCandlePaths(frame),
        buildCloudPaths(frame),
        buildCrossMarkers(frame, 'bull'),
        buildCrossMarkers(frame, 'bear'),
        buildLinePath(data.rsi, indexScale, rsiScale),
        [data.tenkan, data.kijun, data.laggingSpan].map((line) =>
          buildLinePath(line, indexScale, priceScale),
        ),
      ];

      expect(JSON.stringify(paths)).not.toMatch(/NaN|Infinity|null/);
    }),
  );
});

test('every scale has a positive length', () => {
  fc.assert(
    fc.property(chartArbitrary, ({ frame: { indexScale, priceScale, volumeScale, rsiScale } }) => {
      const heights = [priceScale, volumeScale, rsiScale].map(({ top, bottom }) => bottom - top);

      expect(Math.min(indexScale.slotWidth, ...heights)).toBeGreaterThan(0);
    }),
  );
});

test('no two labels or tags overlap on the price axis', () => {
  fc.assert(
    fc.property(chartArbitrary, ({ frame, levelTags, crosshair }) => {
      const { tags, labels } = getPriceAxisContent(frame, levelTags, crosshair.priceTag);

      const neighbors = pairs(sort([...tags, ...labels], ({ y }) => y));
      expect(neighbors.filter(([upper, lower]) => lower.y - upper.y < LABEL_HEIGHT)).toEqual([]);
    }),
  );
});

test('no two labels or tags overlap on the time axis', () => {
  fc.assert(
    fc.property(chartArbitrary, ({ frame, crosshair: { timeTag } }) => {
      const labels = getTimeAxisLabels(frame, timeTag);

      const overlaps = pairs(sort([...labels, timeTag], ({ x }) => x)).filter(
        ([left, right]) =>
          right.x - left.x < getTextWidth(left.label.length + right.label.length) / 2,
      );
      expect(overlaps).toEqual([]);
    }),
  );
});

test('the price ticks have distinct labels', () => {
  fc.assert(
    fc.property(chartArbitrary, ({ frame: { priceTicks } }) => {
      expect(new Set(priceTicks.map(({ label }) => label)).size).toBe(priceTicks.length);
    }),
  );
});
