import { range } from 'd3-array';

import type { Candle } from '../../src/engine/candle';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  TIMEFRAME_INTERVAL_MS,
  type Timeframe,
} from '../../src/engine/timeframe';
import { getDailyCandle, roundCandle, type SampleAsset } from './dailyCandle';
import { combineCandles, splitCandle } from './subdivision';

/** Each level splits the one before it, so all timeframes agree. The last level moves the price. */
const LEVEL_INTERVALS_MS = [DAY_MS, 4 * HOUR_MS, HOUR_MS, 5 * MINUTE_MS, 15 * SECOND_MS];

function splitIntoNextLevel(candle: Candle, level: number, asset: SampleAsset): Candle[] {
  const childIntervalMs = LEVEL_INTERVALS_MS[level + 1]!;
  return splitCandle(candle, LEVEL_INTERVALS_MS[level]! / childIntervalMs, childIntervalMs, asset);
}

/** Returns the complete candles of `level` that overlap the range from `startTime` to `endTime`. */
function getCompleteCandles(
  asset: SampleAsset,
  level: number,
  startTime: number,
  endTime: number,
): Candle[] {
  if (level === 0) {
    const dayIndexes = range(Math.floor(startTime / DAY_MS), Math.floor(endTime / DAY_MS) + 1);
    return dayIndexes.map((dayIndex) => getDailyCandle(asset, dayIndex));
  }
  return getCompleteCandles(asset, level - 1, startTime, endTime)
    .flatMap((parent) => splitIntoNextLevel(parent, level - 1, asset))
    .filter(
      ({ openTime }) => openTime + LEVEL_INTERVALS_MS[level]! > startTime && openTime <= endTime,
    );
}

/** Returns the part of `candle` that has formed by `time`. */
function truncateCandle(candle: Candle, level: number, time: number, asset: SampleAsset): Candle {
  if (level === LEVEL_INTERVALS_MS.length - 1) return candle;
  const children = splitIntoNextLevel(candle, level, asset).filter(
    ({ openTime }) => openTime <= time,
  );
  const formingChild = truncateCandle(children.pop()!, level + 1, time, asset);
  return combineCandles([...children, formingChild]);
}

/** Returns the `candleCount` newest candles at `time`; the last one is forming. */
export function getCryptoCandles(
  asset: SampleAsset,
  timeframe: Timeframe,
  time: number,
  candleCount: number,
): Candle[] {
  const intervalMs = TIMEFRAME_INTERVAL_MS[timeframe];
  const level = LEVEL_INTERVALS_MS.indexOf(intervalMs);
  const candles = getCompleteCandles(asset, level, time - (candleCount - 1) * intervalMs, time);
  const formingCandle = truncateCandle(candles.pop()!, level, time, asset);
  return [...candles, formingCandle].map((candle) => roundCandle(candle, asset.tickSize));
}
