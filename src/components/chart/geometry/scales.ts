import type { Viewport } from './viewport';

/** Converts between bar indexes and x. Every pane and the crosshair share one. */
export interface IndexScale extends Viewport {
  slotWidth: number;
  lastCandleIndex: number;
}

export function createIndexScale(
  viewport: Viewport,
  plotWidth: number,
  candleCount: number,
): IndexScale {
  return {
    ...viewport,
    slotWidth: plotWidth / viewport.barCount,
    lastCandleIndex: candleCount - 1,
  };
}

/** Returns the x of the middle of a bar. */
export function getBarX({ firstIndex, slotWidth }: IndexScale, barIndex: number): number {
  'worklet';
  return (barIndex + 0.5 - firstIndex) * slotWidth;
}

/** Returns the index of the candle nearest to `x`, among those whose middle is inside the plot. */
export function getNearestCandleIndex(scale: IndexScale, x: number): number {
  'worklet';
  const { firstIndex, barCount, slotWidth, lastCandleIndex } = scale;
  const minIndex = Math.max(0, Math.round(firstIndex));
  const maxIndex = Math.min(lastCandleIndex, Math.round(firstIndex + barCount) - 1);
  return Math.max(minIndex, Math.min(maxIndex, Math.floor(firstIndex + x / slotWidth)));
}

/** A range of y, in dp from the top of the chart. */
export interface VerticalBounds {
  top: number;
  bottom: number;
}

/** Converts between values and y: `maxValue` is at `top`, and `minValue` at `bottom`. */
export interface ValueScale extends VerticalBounds {
  minValue: number;
  maxValue: number;
}

export function getValueY(scale: ValueScale, value: number): number {
  const { top, bottom, minValue, maxValue } = scale;
  return top + ((maxValue - value) / (maxValue - minValue)) * (bottom - top);
}

export function getValueAtY({ top, bottom, minValue, maxValue }: ValueScale, y: number): number {
  return maxValue - ((y - top) / (bottom - top)) * (maxValue - minValue);
}
