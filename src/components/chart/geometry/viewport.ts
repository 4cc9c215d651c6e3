import { clampValue } from '../../../engine/numbers';
import { TIMEFRAME_INTERVAL_MS } from '../../../engine/timeframe';
import { findCandleIndex, type ChartData } from './chartData';

const DEFAULT_BAR_COUNT = 72;
const MIN_BAR_COUNT = 20;
/** The projected cloud takes at most this share of the width, so candles stay in view at any zoom. */
const MAX_PROJECTION_RATIO = 0.4;

/** The visible range of bar slots. Slot i spans i to i + 1, and both fields may be fractional. */
export interface Viewport {
  firstIndex: number;
  barCount: number;
}

/** A viewport in terms of time, which stays valid when a refresh shifts the bar indexes. */
export interface ViewportAnchor {
  barCount: number;
  /** The time at the middle of the plot. Null follows the latest candle. */
  centerTime: number | null;
}

export type AnchorUpdate = (anchor: ViewportAnchor) => ViewportAnchor;

export const DEFAULT_ANCHOR: ViewportAnchor = { barCount: DEFAULT_BAR_COUNT, centerTime: null };

function clampBarCount(data: ChartData, barCount: number): number {
  return Math.max(MIN_BAR_COUNT, Math.min(barCount, data.slotCount));
}

function getLatestFirstIndex({ candles, slotCount }: ChartData, barCount: number): number {
  return Math.min(slotCount, candles.length + barCount * MAX_PROJECTION_RATIO) - barCount;
}

function clampViewport(data: ChartData, { firstIndex, barCount }: Viewport): Viewport {
  const latestFirstIndex = getLatestFirstIndex(data, barCount);
  // A history that is narrower than the plot has a negative first index.
  const oldestFirstIndex = Math.min(0, latestFirstIndex);
  return { firstIndex: clampValue(firstIndex, oldestFirstIndex, latestFirstIndex), barCount };
}

export function isAtLatestBar(data: ChartData, { firstIndex, barCount }: Viewport): boolean {
  return firstIndex >= getLatestFirstIndex(data, barCount);
}

/** Returns the fractional slot position of `time`, or null for a time outside the history. */
function findSlotPosition(data: ChartData, time: number): number | null {
  const index = findCandleIndex(data, time);
  if (index === null) return null;
  const elapsedMs = Math.max(0, time - data.candles[index]!.openTime);
  return index + elapsedMs / TIMEFRAME_INTERVAL_MS[data.timeframe];
}

/** An anchor whose time lies outside the history resolves to the latest candle. */
export function resolveViewport(data: ChartData, anchor: ViewportAnchor): Viewport {
  const barCount = clampBarCount(data, anchor.barCount);
  const center = anchor.centerTime === null ? null : findSlotPosition(data, anchor.centerTime);
  if (center === null) return { firstIndex: getLatestFirstIndex(data, barCount), barCount };
  return clampViewport(data, { firstIndex: center - barCount / 2, barCount });
}

function createAnchor(data: ChartData, unclampedViewport: Viewport): ViewportAnchor {
  const viewport = clampViewport(data, unclampedViewport);
  const { firstIndex, barCount } = viewport;
  if (isAtLatestBar(data, viewport)) return { barCount, centerTime: null };
  // The projection takes less than half of the plot, so its middle is always on a candle.
  const center = firstIndex + barCount / 2;
  const { openTime } = data.candles[Math.floor(center)]!;
  return { barCount, centerTime: openTime + (center % 1) * TIMEFRAME_INTERVAL_MS[data.timeframe] };
}

/** Moves the bars by `distanceRatio` of the plot's width. A positive ratio reveals older bars. */
export function panViewport(
  data: ChartData,
  anchor: ViewportAnchor,
  distanceRatio: number,
): ViewportAnchor {
  const { firstIndex, barCount } = resolveViewport(data, anchor);
  return createAnchor(data, { firstIndex: firstIndex - distanceRatio * barCount, barCount });
}

/** Widens the bars by `scale`. The bar at `focalRatio` of the plot's width stays where it is. */
export function zoomViewport(
  data: ChartData,
  anchor: ViewportAnchor,
  scale: number,
  focalRatio: number,
): ViewportAnchor {
  const viewport = resolveViewport(data, anchor);
  const barCount = clampBarCount(data, viewport.barCount / scale);
  const firstIndex = viewport.firstIndex + focalRatio * (viewport.barCount - barCount);
  return createAnchor(data, { firstIndex, barCount });
}

/** Bar indexes from `start` up to, but not including, `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

/** Returns the indexes below `length` that are at least partly visible, and `margin` more on each side. */
export function getVisibleRange(
  { firstIndex, barCount }: Viewport,
  length: number,
  margin = 0,
): IndexRange {
  return {
    start: Math.max(0, Math.floor(firstIndex) - margin),
    end: Math.min(length, Math.ceil(firstIndex + barCount) + margin),
  };
}
