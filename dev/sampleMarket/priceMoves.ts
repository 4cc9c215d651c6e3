import type { Candle } from '../../src/engine/candle';
import { simulation, type PriceMove } from '../simulation';
import { roundCandle } from './dailyCandle';

function applyPriceMove(candles: readonly Candle[], { time, factor }: PriceMove): Candle[] {
  return candles.map((candle, index) => {
    const hasClosedBeforeMove = (candles[index + 1]?.openTime ?? Infinity) <= time;
    if (hasClosedBeforeMove) return candle;
    const openFactor = candle.openTime > time ? factor : 1;
    const close = candle.close * factor;
    return {
      ...candle,
      open: candle.open * openFactor,
      high: Math.max(candle.high * openFactor, close),
      low: Math.min(candle.low * openFactor, close),
      close,
    };
  });
}

/** Scales the prices of an instrument from the time of each move made in the dev panel. */
export function applyPriceMoves(
  candles: Candle[],
  instrumentId: string,
  tickSize: number,
): Candle[] {
  const moves = simulation
    .getState()
    .priceMoves.filter((move) => move.instrumentId === instrumentId);
  return moves.reduce(applyPriceMove, candles).map((candle) => roundCandle(candle, tickSize));
}
