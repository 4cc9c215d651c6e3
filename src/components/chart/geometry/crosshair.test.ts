import { describe, expect, test } from 'vitest';

import { DECIMAL_POINT_LOCALE } from '../../../../test/fixtures/locales';
import {
  buildChartData,
  buildChartFrame,
  createRisingCandles,
} from '../../../../test/support/chartFrames';
import { HOUR_MS } from '../../../engine/timeframe';
import { getCrosshairAtPoint, getCrosshairGeometry } from './crosshair';

/** Shows the bars from index 254, each 5 dp wide. */
const frame = buildChartFrame(buildChartData(createRisingCandles(300)));

describe('getCrosshairAtPoint', () => {
  test.each([
    ['a touch snaps to the candle under it', 54, 264],
    ['a touch on the projected cloud snaps to the last candle', 340, 299],
    ['a touch left of the plot snaps to the first visible candle', -50, 254],
  ])('%s', (_name, x, expectedIndex) => {
    expect(getCrosshairAtPoint(frame, { x, y: 100 }).time).toBe(expectedIndex * HOUR_MS);
  });

  test('the price is rounded to the decimals of its tag', () => {
    expect(getCrosshairAtPoint(frame, { x: 0, y: 100 }).price).toBe(1277);
  });

  test('a touch on the RSI pane gives the lowest price of the price pane', () => {
    expect(getCrosshairAtPoint(frame, { x: 0, y: 350 }).price).toBe(1228);
  });
});

describe('getCrosshairGeometry', () => {
  const getGeometry = (hour: number) =>
    getCrosshairGeometry(frame, { time: hour * HOUR_MS, price: null }, DECIMAL_POINT_LOCALE);

  test('the line runs through the middle of the candle that contains the time', () => {
    expect(getGeometry(264.9)).toMatchObject({ barIndex: 264, x: 52.5 });
  });

  test('the tag of a candle outside the plot stays at the edge and points to it', () => {
    expect(getGeometry(100)?.timeTag).toEqual({ label: '← Jan 4, 20:00', x: 55.5, width: 103 });
  });

  test('a time outside the history has no crosshair', () => {
    expect(getGeometry(400)).toBeNull();
  });
});
