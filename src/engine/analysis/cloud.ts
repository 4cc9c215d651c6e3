import type { Ichimoku } from '../indicators/ichimoku';
import { compareValues } from '../numbers';
import type { TrendDirection } from '../userData';

export type CloudPosition = 'above' | 'inside' | 'below';

/** A price on an edge of the cloud is inside it. */
export function getCloudPosition(price: number, spanA: number, spanB: number): CloudPosition {
  if (compareValues(price, Math.max(spanA, spanB)) > 0) return 'above';
  return compareValues(price, Math.min(spanA, spanB)) < 0 ? 'below' : 'inside';
}

export function getCloudColor(spanA: number, spanB: number): TrendDirection {
  return compareValues(spanA, spanB) >= 0 ? 'bull' : 'bear';
}

/**
 * Returns the colour at the end of the projected cloud, or null when that is the current colour.
 * Both spans must have a value at `currentIndex`.
 */
export function findCloudTwist(
  { spanA, spanB }: Ichimoku,
  currentIndex: number,
): TrendDirection | null {
  const currentColor = getCloudColor(spanA[currentIndex]!, spanB[currentIndex]!);
  const projectedColor = getCloudColor(spanA.at(-1)!, spanB.at(-1)!);
  return projectedColor === currentColor ? null : projectedColor;
}
