import { pairs } from 'd3-array';

import type { Candle } from '../../../engine/candle';

/** Returns one candle for each step between two consecutive `prices`. */
export function createFigureCandles(prices: readonly number[], wickLength = 3): Candle[] {
  return pairs(prices).map(([open, close], index) => ({
    openTime: index,
    open,
    high: Math.max(open, close) + wickLength,
    low: Math.min(open, close) - wickLength,
    close,
    volume: 0,
  }));
}
