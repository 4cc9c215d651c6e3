import { expect, test } from 'vitest';

import { buildTriggeredAlert, getTimeAt } from '../../../test/fixtures/events';
import { buildAlert, buildInstrument, buildUserData } from '../../../test/fixtures/userData';
import { correctFutureTimes } from './futureTimes';

// The fixtures are armed and starred at 09:41.

const FAVOURITES = [buildInstrument('BTC/USDT', { isFavourite: true })];

test('only an active alert that was armed in the future is armed again', () => {
  const alerts = [buildAlert(), buildAlert({ armedAt: getTimeAt(1) }), buildTriggeredAlert()];

  expect(correctFutureTimes(buildUserData({ alerts }), getTimeAt(3)).alerts).toMatchObject([
    { armedAt: getTimeAt(3), checkedThrough: getTimeAt(3) },
    { armedAt: getTimeAt(1) },
    { armedAt: getTimeAt(9, 41) },
  ]);
});

test('only a signal cursor in the future moves back to the server time', () => {
  const data = buildUserData({
    instruments: FAVOURITES,
    signalCursors: [{ instrumentId: 'BTC/USDT', timeframe: '1d', scannedThrough: getTimeAt(0) }],
  });

  expect(correctFutureTimes(data, getTimeAt(3)).signalCursors).toMatchObject([
    { timeframe: '4h', scannedThrough: getTimeAt(3) },
    { timeframe: '1d', scannedThrough: getTimeAt(0) },
  ]);
});

test('a difference of 5 minutes changes nothing', () => {
  const data = buildUserData({ instruments: FAVOURITES, alerts: [buildAlert()] });

  expect(correctFutureTimes(data, getTimeAt(9, 36))).toBe(data);
});
