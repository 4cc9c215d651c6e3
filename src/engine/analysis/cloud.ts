import type { Ichimoku } from '../indicators/ichimoku';
import { compareValues } from '../numbers';
import type { TrendDirection } from '../userData';

export type CloudPosition = 'above' | 'inside' | 'below';

/** A colour change in the projected cloud that lasts to the end of the projection. */
export interface CloudTwist {
  color: TrendDirection;
  barsAhead: number;
}

/** A price on an edge of the cloud is inside it. */
export function getCloudPosition(price: number, spanA: number, spanB: number): CloudPosition {
  if (compareValues(price, Math.max(spanA, spanB)) > 0) return 'above';
  return compareValues(price, Math.min(spanA, spanB)) < 0 ? 'below' : 'inside';
}

export function getCloudColor(spanA: number, spanB: number): TrendDirection {
  return compareValues(spanA, spanB) >= 0 ? 'bull' : 'bear';
}

/** Both spans must have a value at `currentIndex`. */
export function findCloudTwist(
  { spanA, spanB }: Ichimoku,
  currentIndex: number,
): CloudTwist | null {
  const getColorAt = (index: number): TrendDirection => getCloudColor(spanA[index]!, spanB[index]!);
  let twistIndex = spanA.length - 1;
  const color = getColorAt(twistIndex);
  if (color === getColorAt(currentIndex)) return null;
  while (getColorAt(twistIndex - 1) === color) twistIndex--;
  return { color, barsAhead: twistIndex - currentIndex };
}
