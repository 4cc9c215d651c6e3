import type { Candle } from '../candle';
import { compareValues } from '../numbers';
import type { IndicatorSeries } from './indicatorSeries';
import { calculateWilderAverages } from './wilderAverage';

export const RSI_OVERBOUGHT = 70;
export const RSI_NEUTRAL = 50;
export const RSI_OVERSOLD = 30;

export type RsiZone = 'overbought' | 'neutral' | 'oversold';

/** Wilder's Relative Strength Index, period 14. It is 50 while there is neither gain nor loss. */
export function calculateRsi(closedCandles: readonly Candle[]): IndicatorSeries {
  const barCount = closedCandles.length;
  const gains = new Array<number>(barCount).fill(0);
  const losses = new Array<number>(barCount).fill(0);
  for (let index = 1; index < barCount; index++) {
    const change = closedCandles[index]!.close - closedCandles[index - 1]!.close;
    if (change > 0) gains[index] = change;
    else losses[index] = -change;
  }

  const averageLosses = calculateWilderAverages(losses);
  return calculateWilderAverages(gains).map((averageGain, index) => {
    if (averageGain === null) return null;
    const averageMove = averageGain + averageLosses[index]!;
    return averageMove === 0 ? RSI_NEUTRAL : (averageGain / averageMove) * 100;
  });
}

export function getRsiZone(rsi: number): RsiZone {
  if (compareValues(rsi, RSI_OVERBOUGHT) >= 0) return 'overbought';
  return compareValues(rsi, RSI_OVERSOLD) <= 0 ? 'oversold' : 'neutral';
}
