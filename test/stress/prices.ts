import { range } from 'd3-array';

import { createSeed } from '../../dev/sampleMarket/random';
import type { Candle } from '../../src/engine/candle';
import { TIMEFRAME_INTERVAL_MS, type Timeframe } from '../../src/engine/timeframe';
import { getServerTime } from './clock';

/** Three waves around 100. The price is constant within a 5M candle, so that candle is exact. */
function calculatePrice(phase: number, time: number) {
  const step = Math.floor(time / TIMEFRAME_INTERVAL_MS['5m']) + phase;
  return 100 + Math.sin(step / 2) + 3 * Math.sin(step / 11) + 8 * Math.sin(step / 90);
}

export function getCurrentPrice(instrumentId: string) {
  return calculatePrice(createSeed(instrumentId), getServerTime());
}

/** Returns the newest `candleCount` candles, the forming one included. */
export function generateCandles(instrumentId: string, timeframe: Timeframe, candleCount: number) {
  const phase = createSeed(instrumentId);
  const serverTime = getServerTime();
  const intervalMs = TIMEFRAME_INTERVAL_MS[timeframe];
  const formingOpenTime = serverTime - (serverTime % intervalMs);
  return range(1 - candleCount, 1).map((offset): Candle => {
    const openTime = formingOpenTime + offset * intervalMs;
    const open = calculatePrice(phase, openTime);
    const close = calculatePrice(phase, Math.min(serverTime, openTime + intervalMs - 1));
    return {
      openTime,
      open,
      close,
      high: Math.max(open, close),
      low: Math.min(open, close),
      volume: 1,
    };
  });
}
