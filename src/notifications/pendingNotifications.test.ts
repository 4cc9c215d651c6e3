import { describe, expect, test } from 'vitest';

import { buildFetchedQuote, buildTriggeredAlert, getTimeAt } from '../../test/fixtures/events';
import { DECIMAL_POINT_LOCALE } from '../../test/fixtures/locales';
import { START_TIME } from '../../test/fixtures/time';
import { buildSignal, buildUserData, type UserDataOverrides } from '../../test/fixtures/userData';
import type { Quote } from '../engine/quote';
import { DAY_MS } from '../engine/timeframe';
import { buildPendingNotifications } from './pendingNotifications';

// The times in the texts are local: 8 hours before UTC.

function buildNotifications(data: UserDataOverrides, quote: Quote | null = null) {
  return buildPendingNotifications(buildUserData(data), {
    getLiveQuote: () => quote,
    now: START_TIME,
    locale: DECIMAL_POINT_LOCALE,
  });
}

test('notified events have no notification', () => {
  expect(buildNotifications({ alerts: [buildTriggeredAlert()], signals: [buildSignal()] })).toEqual(
    [],
  );
});

describe('an alert notification', () => {
  const alert = buildTriggeredAlert({ armedAt: 1000, notified: false });

  test('names the pair, the crossing, its time and the price now', () => {
    expect(buildNotifications({ alerts: [alert] }, buildFetchedQuote(69_800))).toEqual([
      {
        identifier: 'alert:alert-1:1000',
        title: 'BTC/USDT above 70,000',
        body: 'Reached 70,500.00 around 01:15. Now 69,800.00.',
        target: { instrumentId: 'BTC/USDT', timeframe: '5m', crosshairTime: getTimeAt(9, 15) },
      },
    ]);
  });

  test('states no current price without a live one', () => {
    expect(buildNotifications({ alerts: [alert] })[0]?.body).toBe(
      'Reached 70,500.00 around 01:15.',
    );
  });

  test.each([
    [2, '1h'],
    [10, '4h'],
    [200, '1d'],
  ])('of a crossing %d days ago opens the %s chart', (dayCount, expectedTimeframe) => {
    const alerts = [{ ...alert, triggeredAt: START_TIME - dayCount * DAY_MS }];

    expect(buildNotifications({ alerts })[0]?.target.timeframe).toBe(expectedTimeframe);
  });
});

describe('a signal notification', () => {
  const signal = buildSignal({ notified: false });

  test('names the pair, the event and the price, and opens the candle of the event', () => {
    expect(buildNotifications({ signals: [signal] })).toEqual([
      {
        identifier: 'signal:BTC/USDT:cross:1799481600000',
        title: 'BTC/USDT signal',
        body: 'Tenkan crossed above Kijun on 4H. Price 65,000.00 as of 00:00.',
        target: { instrumentId: 'BTC/USDT', timeframe: '4h', crosshairTime: getTimeAt(4) },
      },
    ]);
  });

  test('is shared by simultaneous crosses on two timeframes', () => {
    expect(buildNotifications({ signals: [{ ...signal, timeframe: '1d' }, signal] })).toMatchObject(
      [{ body: 'Tenkan crossed above Kijun on 4H and 1D. Price 65,000.00 as of 00:00.' }],
    );
  });

  test('names each direction when simultaneous crosses disagree', () => {
    const signals = [signal, buildSignal({ notified: false, timeframe: '1d', detail: 'bear' })];

    expect(buildNotifications({ signals })[0]?.body).toContain(
      'Tenkan crossed above Kijun on 4H. Tenkan crossed below Kijun on 1D.',
    );
  });
});
