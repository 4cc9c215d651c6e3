import { expect, test } from 'vitest';

import { DECIMAL_POINT_LOCALE as locale } from '../../test/fixtures/locales';
import {
  formatBarDuration,
  formatCandleTime,
  formatClockTime,
  formatShortBarDuration,
  formatShortTimestamp,
  formatTimestamp,
} from './time';

// These tests run in the Los Angeles time zone, UTC−8 in January.
const now = Date.parse('2027-01-09T15:00-08:00');

test('a device with a 12-hour clock shows AM or PM', () => {
  expect(formatClockTime(now, { ...locale, uses24HourClock: false })).toBe('3:00 PM');
});

test.each([
  ['2027-01-09T00:05-08:00', '00:05'],
  ['2027-01-08T23:55-08:00', 'Jan 8, 23:55'],
  ['2026-12-31T08:12-08:00', 'Dec 31, 2026, 08:12'],
])('the timestamp of %s is "%s"', (time, expected) => {
  expect(formatTimestamp(Date.parse(time), now, locale)).toBe(expected);
});

test.each([
  ['2027-01-09T08:00-08:00', '08:00'],
  ['2027-01-08T23:55-08:00', 'Yesterday'],
  ['2027-01-07T23:55-08:00', 'Jan 7'],
])('the short timestamp of %s is "%s"', (time, expected) => {
  expect(formatShortTimestamp(Date.parse(time), now, locale)).toBe(expected);
});

test('a daily candle is dated in UTC', () => {
  expect(formatCandleTime(Date.parse('2027-01-08T00:00Z'), '1d', locale)).toBe('Jan 8, 2027');
});

test('an intraday candle is dated in local time', () => {
  expect(formatCandleTime(Date.parse('2027-01-08T00:00Z'), '4h', locale)).toBe('Jan 7, 16:00');
});

test.each([
  [11, '5m', '55 minutes'],
  [12, '5m', '1 hour'],
  [47, '1h', '47 hours'],
  [12, '4h', '2 days'],
  [1, '1d', '1 day'],
] as const)('%d bars of %s cover %s', (barCount, timeframe, expected) => {
  expect(formatBarDuration(barCount, timeframe)).toBe(expected);
});

test('a short duration abbreviates its unit', () => {
  expect(formatShortBarDuration(11, '1h')).toBe('11h');
});
