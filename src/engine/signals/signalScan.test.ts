import { expect, test } from 'vitest';

import { buildCloudBreakCandles, getTimeAt } from '../../../test/fixtures/events';
import { START_TIME } from '../../../test/fixtures/time';
import { buildInstrument, buildUserData } from '../../../test/fixtures/userData';
import type { CandleSeries } from '../series';
import { DAY_MS } from '../timeframe';
import { applySeriesObservations, getSignalScanTimes } from './signalScan';

const STARRED_DATA = buildUserData({
  instruments: ['BTC/USDT', 'ETH/USDT'].map((id) => buildInstrument(id, { isFavourite: true })),
});

/** Observes 4H candles of BTC/USDT that end with a cloud break at `closeTime`. */
function buildObservations(closeTime: number, fetchedAt = closeTime) {
  const series: CandleSeries = {
    timeframe: '4h',
    source: 'binance',
    closedCandles: buildCloudBreakCandles('4h', closeTime),
    formingCandle: null,
    fetchedAt,
  };
  return new Map([['BTC/USDT', [series]]]);
}

test('a signal after the cursor is logged as neither notified nor seen', () => {
  expect(applySeriesObservations(STARRED_DATA, buildObservations(getTimeAt(12))).signals).toEqual([
    {
      id: 'signal:BTC/USDT:cloud_break:1799496000000:4h',
      instrumentId: 'BTC/USDT',
      timeframe: '4h',
      kind: 'cloud_break',
      detail: 'bull',
      candleTime: 1799496000000,
      price: 110,
      notified: false,
      seen: false,
    },
  ]);
});

test('only the cursor of the scanned series advances', () => {
  const { signalCursors } = applySeriesObservations(STARRED_DATA, buildObservations(getTimeAt(12)));

  expect(signalCursors.map(({ scannedThrough }) => scannedThrough)).toEqual([
    getTimeAt(12),
    START_TIME,
    START_TIME,
    START_TIME,
  ]);
});

test('a signal from before starring changes nothing', () => {
  expect(applySeriesObservations(STARRED_DATA, buildObservations(getTimeAt(8)))).toBe(STARRED_DATA);
});

test('a second scan of the same series changes nothing', () => {
  const scannedData = applySeriesObservations(STARRED_DATA, buildObservations(getTimeAt(12)));

  expect(applySeriesObservations(scannedData, buildObservations(getTimeAt(12)))).toBe(scannedData);
});

test.each([
  ['3 days old awaits its notification', 3 * DAY_MS, false],
  ['over 3 days old is logged without a notification', 3 * DAY_MS + 1, true],
])('a signal that is %s', (_description, ageMs, notified) => {
  const observations = buildObservations(getTimeAt(12), getTimeAt(12) + ageMs);

  expect(applySeriesObservations(STARRED_DATA, observations).signals).toMatchObject([{ notified }]);
});

test('the scan time of an instrument is that of its newest cursor', () => {
  const scannedData = applySeriesObservations(STARRED_DATA, buildObservations(getTimeAt(12)));

  expect([...getSignalScanTimes(scannedData)]).toEqual([
    ['BTC/USDT', getTimeAt(12)],
    ['ETH/USDT', START_TIME],
  ]);
});
