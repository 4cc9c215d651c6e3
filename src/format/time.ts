import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  TIMEFRAME_INTERVAL_MS,
  type Timeframe,
} from '../engine/timeframe';
import type { Locale } from './locale';
import { formatCount } from './text';

/** Returns the local time of day: "09:40" or "9:40 AM". */
export function formatClockTime(time: number, locale: Locale): string {
  return format(time, locale.uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** Returns the local date, with the year when it differs from that of `now`. */
export function formatDate(time: number, now: number): string {
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "09:40" on the day of `now`, and "Jan 7, 09:40" on any other day. */
export function formatTimestamp(time: number, now: number, locale: Locale): string {
  const clockTime = formatClockTime(time, locale);
  const isToday = differenceInCalendarDays(now, time) === 0;
  return isToday ? clockTime : `${formatDate(time, now)}, ${clockTime}`;
}

/** Returns "09:40", "Yesterday" or "Jan 7", for a narrow column. */
export function formatShortTimestamp(time: number, now: number, locale: Locale): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return formatClockTime(time, locale);
  return dayCount === 1 ? 'Yesterday' : formatDate(time, now);
}

/** Returns a date whose local fields label the candle: daily candles are dated in UTC. */
export function getCandleDisplayDate(openTime: number, timeframe: Timeframe): Date {
  const date = new Date(openTime);
  if (timeframe !== '1d') return date;
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

/** Returns "Jan 7, 12:00" for an intraday candle and "Jan 7, 2027" for a daily one. */
export function formatCandleTime(openTime: number, timeframe: Timeframe, locale: Locale): string {
  const date = getCandleDisplayDate(openTime, timeframe);
  if (timeframe === '1d') return format(date, 'MMM d, yyyy');
  return `${format(date, 'MMM d')}, ${formatClockTime(openTime, locale)}`;
}

function getBarDuration(barCount: number, timeframe: Timeframe): { count: number; unit: string } {
  const durationMs = barCount * TIMEFRAME_INTERVAL_MS[timeframe];
  if (timeframe === '1d' || durationMs >= 2 * DAY_MS) {
    return { count: Math.round(durationMs / DAY_MS), unit: 'day' };
  }
  if (durationMs >= HOUR_MS) return { count: Math.round(durationMs / HOUR_MS), unit: 'hour' };
  return { count: durationMs / MINUTE_MS, unit: 'minute' };
}

/** Returns the time that `barCount` consecutive bars cover: "11 hours". */
export function formatBarDuration(barCount: number, timeframe: Timeframe): string {
  const { count, unit } = getBarDuration(barCount, timeframe);
  return formatCount(count, unit);
}

/** Returns the time that `barCount` consecutive bars cover: "11h". */
export function formatShortBarDuration(barCount: number, timeframe: Timeframe): string {
  const { count, unit } = getBarDuration(barCount, timeframe);
  return `${count}${unit.charAt(0)}`;
}
