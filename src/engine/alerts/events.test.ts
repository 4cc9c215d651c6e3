import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';

import { buildTriggeredAlert } from '../../../test/fixtures/events';
import { buildAlert, buildSignal, buildUserData } from '../../../test/fixtures/userData';
import { getUnseenEventIds, isTriggeredAlert, markEventsNotified, markEventsSeen } from './events';

const NEW_EVENTS = buildUserData({
  alerts: [buildTriggeredAlert({ armedAt: 1000, notified: false, seen: false })],
  signals: [buildSignal({ candleTime: 2000, notified: false, seen: false })],
});

test.each([
  ['triggered', 1000, true],
  ['triggered', null, false],
  ['active', 1000, false],
] as const)(
  'isTriggeredAlert with state=%s and triggeredAt=%s is %s',
  (state, triggeredAt, expected) => {
    expect(isTriggeredAlert(buildAlert({ state, triggeredAt }))).toBe(expected);
  },
);

describe('markEventsNotified', () => {
  test('marks the alert with the given key', () => {
    const data = markEventsNotified(NEW_EVENTS, new Set(['alert:alert-1:1000']));

    expect(data).toMatchObject({ alerts: [{ notified: true }], signals: [{ notified: false }] });
  });

  test('marks the signal with the given key', () => {
    const data = markEventsNotified(NEW_EVENTS, new Set(['signal:BTC/USDT:cross:2000']));

    expect(data.signals).toMatchObject([{ notified: true }]);
  });

  test('does not mark a later arming of the same alert', () => {
    const data = markEventsNotified(NEW_EVENTS, new Set(['alert:alert-1:999']));

    expect(data.alerts).toMatchObject([{ notified: false }]);
  });

  test('trims the signal log to 200 events', () => {
    const signals = range(201).map((candleTime) => buildSignal({ candleTime }));

    expect(markEventsNotified(buildUserData({ signals }), new Set()).signals).toHaveLength(200);
  });
});

test('unseen events include alerts and signals', () => {
  expect(getUnseenEventIds(NEW_EVENTS)).toEqual(['alert-1', 'signal-1']);
});

test('markEventsSeen marks only the given events', () => {
  expect(getUnseenEventIds(markEventsSeen(NEW_EVENTS, new Set(['alert-1'])))).toEqual(['signal-1']);
});
