import { describe, expect, test } from 'vitest';

import { buildChartData, createRisingCandles } from '../../../../test/support/chartFrames';
import { HOUR_MS } from '../../../engine/timeframe';
import { DEFAULT_ANCHOR, panViewport, resolveViewport, zoomViewport } from './viewport';

const data = buildChartData(createRisingCandles(300));
/** Two candles later: the oldest two have been dropped, so every index is lower by 2. */
const refreshedData = buildChartData(createRisingCandles(302).slice(2));
const anchorAtBars100To180 = { barCount: 80, centerTime: 140 * HOUR_MS };

describe('resolveViewport', () => {
  test('the default viewport ends with the projected cloud', () => {
    expect(resolveViewport(data, DEFAULT_ANCHOR)).toEqual({ firstIndex: 254, barCount: 72 });
  });

  test('a panned viewport stays on the same candles after a refresh', () => {
    expect(resolveViewport(refreshedData, anchorAtBars100To180).firstIndex).toBe(98);
  });

  test('a time outside the history shows the latest candles', () => {
    expect(resolveViewport(refreshedData, { barCount: 72, centerTime: 0 }).firstIndex).toBe(254);
  });

  test('a single candle sits near the right edge', () => {
    const viewport = resolveViewport(buildChartData(createRisingCandles(1)), DEFAULT_ANCHOR);

    expect(viewport).toEqual({ firstIndex: -16, barCount: 20 });
  });
});

describe('panViewport', () => {
  test('a drag over half the plot moves the viewport by half its bars', () => {
    const anchor = panViewport(data, DEFAULT_ANCHOR, 0.5);

    expect(resolveViewport(data, anchor)).toEqual({ firstIndex: 218, barCount: 72 });
  });

  test('a drag moves the viewport by a fraction of a bar', () => {
    const anchor = panViewport(data, anchorAtBars100To180, 0.001);

    expect(resolveViewport(data, anchor).firstIndex).toBeCloseTo(99.92);
  });

  test('a drag stops at the oldest candle', () => {
    expect(resolveViewport(data, panViewport(data, DEFAULT_ANCHOR, 10)).firstIndex).toBe(0);
  });

  test('a drag back to the latest candle follows new candles again', () => {
    expect(panViewport(data, anchorAtBars100To180, -10).centerTime).toBeNull();
  });
});

describe('zoomViewport', () => {
  test('the bar between the fingers stays in place', () => {
    const anchor = zoomViewport(data, anchorAtBars100To180, 2, 0.25);

    expect(resolveViewport(data, anchor)).toEqual({ firstIndex: 110, barCount: 40 });
  });

  test('zooming out stops at the whole history', () => {
    const anchor = zoomViewport(data, anchorAtBars100To180, 0.01, 0.5);

    expect(resolveViewport(data, anchor)).toEqual({ firstIndex: 0, barCount: 326 });
  });

  test('zooming into the projected cloud keeps 12 candles in view', () => {
    const anchor = zoomViewport(data, DEFAULT_ANCHOR, 100, 1);

    expect(resolveViewport(data, anchor)).toEqual({ firstIndex: 288, barCount: 20 });
  });
});
