import { groups } from 'd3-array';

import type { Candle } from '../../src/engine/candle';
import { DAY_MS, HOUR_MS, TIMEFRAME_INTERVAL_MS, type Timeframe } from '../../src/engine/timeframe';
import { getDailyCandle, roundCandle, type SampleAsset } from './dailyCandle';
import { getUniform } from './random';
import { combineCandles, splitCandle } from './subdivision';

/** The session runs from 09:30 to 16:00 in New York. */
const SESSION_START_MS = 9.5 * HOUR_MS;
const SESSION_CANDLE_COUNT = 78;
const FIXED_HOLIDAYS = ['01-01', '06-19', '07-04', '12-25'];

const newYorkHourFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/New_York',
  hour: 'numeric',
  hour12: false,
});

/** Returns null for a weekend or a holiday. */
function getSessionOpenTime(dayIndex: number): number | null {
  const utcNoon = new Date(dayIndex * DAY_MS + 12 * HOUR_MS);
  const isWeekend = [0, 6].includes(utcNoon.getUTCDay());
  if (isWeekend || FIXED_HOLIDAYS.includes(utcNoon.toISOString().slice(5, 10))) return null;
  const utcOffsetHours = 12 - Number.parseInt(newYorkHourFormat.format(utcNoon), 10);
  return dayIndex * DAY_MS + utcOffsetHours * HOUR_MS + SESSION_START_MS;
}

/** Returns the candles of one session that have opened by `time`. */
function getSessionCandles(
  asset: SampleAsset,
  timeframe: Timeframe,
  dayIndex: number,
  time: number,
): Candle[] {
  const sessionOpenTime = getSessionOpenTime(dayIndex);
  if (sessionOpenTime === null || sessionOpenTime > time) return [];

  const day = getDailyCandle(asset, dayIndex);
  // Part of the day's move happens overnight, which leaves a gap at the open.
  const open = day.open + (day.close - day.open) * 0.6 * getUniform(asset.seed, dayIndex);
  const session = { ...day, open, openTime: sessionOpenTime };
  const candles = splitCandle(
    session,
    SESSION_CANDLE_COUNT,
    TIMEFRAME_INTERVAL_MS['5m'],
    asset,
  ).filter(({ openTime }) => openTime <= time);

  if (timeframe === '1d') return [{ ...combineCandles(candles), openTime: day.openTime }];
  const getBarIndex = ({ openTime }: Candle): number =>
    Math.floor((openTime - sessionOpenTime) / TIMEFRAME_INTERVAL_MS[timeframe]);
  return groups(candles, getBarIndex).map(([, barCandles]) => combineCandles(barCandles));
}

/** Returns the `candleCount` newest candles at `time`, with no candles between sessions. */
export function getStockCandles(
  asset: SampleAsset,
  timeframe: Timeframe,
  time: number,
  candleCount: number,
): Candle[] {
  const candles: Candle[] = [];
  for (let dayIndex = Math.floor(time / DAY_MS); candles.length < candleCount; dayIndex--) {
    candles.unshift(...getSessionCandles(asset, timeframe, dayIndex, time));
  }
  return candles.slice(-candleCount).map((candle) => roundCandle(candle, asset.tickSize));
}
