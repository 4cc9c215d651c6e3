import { describe, expect, test } from 'vitest';

import { buildTriggeredAlert } from '../../test/fixtures/events';
import { DECIMAL_COMMA_LOCALE, DECIMAL_POINT_LOCALE } from '../../test/fixtures/locales';
import { START_TIME } from '../../test/fixtures/time';
import {
  buildAlert,
  buildInstrument,
  buildUserData,
  type UserDataOverrides,
} from '../../test/fixtures/userData';
import {
  formatAlertCondition,
  formatAlertTitle,
  formatCheckStatus,
  formatCrossing,
  formatShortCrossing,
  formatSignal,
  formatTargetDistance,
  formatTimeframeList,
} from './alertText';

test('a title shows every digit of the target in the separators of the device', () => {
  const alert = buildAlert({ direction: 'below', target: 1234.5678 });

  expect(formatAlertTitle(alert, DECIMAL_COMMA_LOCALE)).toBe('BTC/USDT below 1.234,5678');
});

test('a distance is relative to the price and has no sign', () => {
  expect(formatTargetDistance(175, 200, DECIMAL_POINT_LOCALE)).toBe('12.50% away');
});

test.each([
  ['above', 'Alerts you once when BTC/USDT rises above 70,000.'],
  ['below', 'Alerts you once when BTC/USDT falls below 70,000.'],
] as const)('the condition of an alert %s its target reads "%s"', (direction, expectedText) => {
  expect(formatAlertCondition(buildAlert({ direction }), DECIMAL_POINT_LOCALE)).toBe(expectedText);
});

test.each([
  ['cross', 'bull', 'Tenkan crossed above Kijun'],
  ['cross', 'bear', 'Tenkan crossed below Kijun'],
  ['divergence', 'bull', 'Bullish RSI divergence'],
  ['divergence', 'bear', 'Bearish RSI divergence'],
  ['cloud_break', 'bull', 'Closed above the cloud'],
  ['cloud_break', 'bear', 'Closed below the cloud'],
] as const)('a %s signal with detail %s reads "%s"', (kind, detail, expectedText) => {
  expect(formatSignal({ kind, detail })).toBe(expectedText);
});

test('timeframes are listed by their labels', () => {
  expect(formatTimeframeList(['4h', '1d'])).toBe('4H and 1D');
});

test('a crossing on an earlier day has its date and local time', () => {
  const alert = buildTriggeredAlert({ triggeredAt: Date.parse('2027-01-08T07:15-08:00') });

  expect(formatCrossing(alert, 0.001, START_TIME, DECIMAL_POINT_LOCALE)).toBe(
    'Reached 70,500.000 around Jan 8, 07:15',
  );
});

test.each([
  ['2027-01-09T01:15-08:00', 'Reached 70,500.00 around 01:15'],
  ['2027-01-08T07:15-08:00', 'Reached 70,500.00 on Jan 8'],
])('the short form of a crossing at %s reads "%s"', (time, expectedText) => {
  const alert = buildTriggeredAlert({ triggeredAt: Date.parse(time) });

  expect(formatShortCrossing(alert, null, START_TIME, DECIMAL_POINT_LOCALE)).toBe(expectedText);
});

describe('formatCheckStatus', () => {
  const formatStatus = (data: UserDataOverrides) =>
    formatCheckStatus(buildUserData(data), START_TIME, DECIMAL_POINT_LOCALE);

  test('shows the local time of the last check', () => {
    const instruments = [buildInstrument('BTC/USDT', { isFavourite: true })];

    expect(formatStatus({ instruments, settings: { lastCheckedAt: START_TIME } })).toBe(
      'Last checked 01:41',
    );
  });

  test('says that the first check is pending', () => {
    const alerts = [buildAlert(), buildAlert({ state: 'disabled' })];

    expect(formatStatus({ alerts })).toBe('Waiting for the first check');
  });

  test('says that nothing is checked without an active alert or a favourite', () => {
    expect(formatStatus({ alerts: [buildAlert({ state: 'disabled' })] })).toBe('Nothing to check');
  });
});
