import { expect, test } from 'vitest';

import { buildTriggeredAlert } from '../../test/fixtures/events';
import {
  buildAlert,
  buildInstrument,
  buildSignal,
  buildUserData,
} from '../../test/fixtures/userData';
import { rearmRestoredData } from './restoredData';

const RESTORE_TIME = Date.UTC(2027, 5, 1);

test('an active alert is armed at the time of the restore', () => {
  const { alerts } = rearmRestoredData(buildUserData({ alerts: [buildAlert()] }), RESTORE_TIME);

  expect(alerts).toMatchObject([{ armedAt: RESTORE_TIME, checkedThrough: RESTORE_TIME }]);
});

test('a disabled alert is unchanged', () => {
  const alerts = [buildAlert({ state: 'disabled' })];

  expect(rearmRestoredData(buildUserData({ alerts }), RESTORE_TIME).alerts).toEqual(alerts);
});

test('restored events count as notified', () => {
  const data = buildUserData({
    alerts: [buildTriggeredAlert({ notified: false })],
    signals: [buildSignal({ notified: false })],
  });

  expect(rearmRestoredData(data, RESTORE_TIME)).toMatchObject({
    alerts: [{ state: 'triggered', notified: true }],
    signals: [{ notified: true }],
  });
});

test('signals are scanned from the time of the restore', () => {
  const data = buildUserData({ instruments: [buildInstrument('BTC/USDT', { isFavourite: true })] });

  expect(rearmRestoredData(data, RESTORE_TIME).signalCursors).toMatchObject([
    { timeframe: '4h', scannedThrough: RESTORE_TIME },
    { timeframe: '1d', scannedThrough: RESTORE_TIME },
  ]);
});
