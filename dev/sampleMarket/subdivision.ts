import { cumsum, max, maxIndex, min, minIndex, range, sum } from 'd3-array';

import type { Candle } from '../../src/engine/candle';
import { DAY_MS, SECOND_MS } from '../../src/engine/timeframe';
import type { SampleAsset } from './dailyCandle';
import { deriveSeed, getDeviation, getExponential, getUniform } from './random';

/** The share of the distance to the parent's high or low that bodies cover; wicks cover the rest. */
const BODY_REACH = 0.82;

/** Returns `count + 1` prices that wander from the open to the close, within the high and low. */
function createPricePath(
  { open, high, low, close }: Candle,
  count: number,
  typicalMove: number,
  seed: number,
): number[] {
  const walk = cumsum(range(count), (index) => getDeviation(seed, index));
  const points = range(1, count).map((index) => ({
    trendPrice: open + ((close - open) * index) / count,
    deviation: walk[index - 1]! - (walk[count - 1]! * index) / count,
  }));
  const getScale = (limit: number, sign: number): number =>
    min(
      points.filter(({ deviation }) => Math.sign(deviation) === sign),
      ({ trendPrice, deviation }) => ((limit - trendPrice) / deviation) * BODY_REACH,
    ) ?? 0;
  const upScale = Math.min(typicalMove, getScale(high, 1));
  const downScale = Math.min(typicalMove, getScale(low, -1));
  const innerPrices = points.map(
    ({ trendPrice, deviation }) => trendPrice + deviation * (deviation > 0 ? upScale : downScale),
  );
  return [open, ...innerPrices, close];
}

/** Splits `parent` into `count` candles of `intervalMs` whose `combineCandles` equals `parent`. */
export function splitCandle(
  parent: Candle,
  count: number,
  intervalMs: number,
  asset: SampleAsset,
): Candle[] {
  const seed = deriveSeed(deriveSeed(asset.seed, intervalMs), parent.openTime / SECOND_MS);
  const typicalMove = parent.open * asset.volatility * Math.sqrt(intervalMs / DAY_MS);
  const prices = createPricePath(parent, count, typicalMove, seed);

  const candles = range(count).map((index): Candle => {
    const open = prices[index]!;
    const close = prices[index + 1]!;
    const candleSeed = deriveSeed(seed, count + index);
    const getWickSize = (side: number): number =>
      typicalMove * (0.05 + 0.4 * getUniform(candleSeed, side));
    const high = Math.min(parent.high, Math.max(open, close) + getWickSize(0));
    const low = Math.max(parent.low, Math.min(open, close) - getWickSize(1));
    const volume = (high - low) * (1 + 0.4 * getExponential(candleSeed, 2));
    return { openTime: parent.openTime + index * intervalMs, open, high, low, close, volume };
  });

  const highestIndex = maxIndex(candles, ({ high }) => high);
  const lowestIndex = minIndex(candles, ({ low }) => low);
  const volumeScale = parent.volume / sum(candles, ({ volume }) => volume);
  return candles.map((candle, index) => ({
    ...candle,
    high: index === highestIndex ? parent.high : candle.high,
    low: index === lowestIndex ? parent.low : candle.low,
    volume: candle.volume * volumeScale,
  }));
}

/** Aggregates consecutive candles. `candles` must not be empty. */
export function combineCandles(candles: readonly Candle[]): Candle {
  return {
    openTime: candles[0]!.openTime,
    open: candles[0]!.open,
    high: max(candles, ({ high }) => high)!,
    low: min(candles, ({ low }) => low)!,
    close: candles.at(-1)!.close,
    volume: sum(candles, ({ volume }) => volume),
  };
}
