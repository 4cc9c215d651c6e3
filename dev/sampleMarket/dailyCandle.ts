import { sum } from 'd3-array';

import type { Candle } from '../../src/engine/candle';
import { DAY_MS } from '../../src/engine/timeframe';
import { deriveSeed, getDeviation, getExponential, getUniform } from './random';

/** Trends of these lengths, in days, overlap to form the price history. */
const TREND_LENGTHS = [1, 3, 8, 21, 55];

export interface SampleAsset {
  seed: number;
  /** The price around which the history moves. */
  referencePrice: number;
  /** The typical relative move of one day. */
  volatility: number;
  dailyVolume: number;
  tickSize: number;
}

function getTrendOffset(seed: number, dayIndex: number, length: number): number {
  const nodeIndex = Math.floor(dayIndex / length);
  const progress = dayIndex / length - nodeIndex;
  const start = getDeviation(seed, nodeIndex);
  const end = getDeviation(seed, nodeIndex + 1);
  return (start + (end - start) * progress) * Math.sqrt(length) * 0.42;
}

function getOpenPrice({ seed, referencePrice, volatility }: SampleAsset, dayIndex: number): number {
  const offset = sum(TREND_LENGTHS, (length) =>
    getTrendOffset(deriveSeed(seed, length), dayIndex, length),
  );
  return referencePrice * Math.exp(offset * volatility);
}

/** Returns the complete candle of a day, counted from the Unix epoch. */
export function getDailyCandle(asset: SampleAsset, dayIndex: number): Candle {
  const seed = deriveSeed(asset.seed, dayIndex);
  const open = getOpenPrice(asset, dayIndex);
  const close = getOpenPrice(asset, dayIndex + 1);
  const getWickRatio = (index: number): number =>
    asset.volatility * (0.1 + 0.35 * getUniform(seed, index));
  return {
    openTime: dayIndex * DAY_MS,
    open,
    high: Math.max(open, close) * (1 + getWickRatio(0)),
    low: Math.min(open, close) * (1 - getWickRatio(1)),
    close,
    volume: asset.dailyVolume * (0.6 + 0.4 * getExponential(seed, 2)),
  };
}

export function roundCandle(candle: Candle, tickSize: number): Candle {
  const tickCount = Math.round(1 / tickSize);
  const roundPrice = (price: number): number => Math.round(price * tickCount) / tickCount;
  return {
    ...candle,
    open: roundPrice(candle.open),
    high: roundPrice(candle.high),
    low: roundPrice(candle.low),
    close: roundPrice(candle.close),
  };
}
