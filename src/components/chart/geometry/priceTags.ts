import { sort } from 'd3-array';

import { getCandleDirection } from './candlePaths';
import type { ChartFrame } from './chartFrame';
import { TAG_HEIGHT } from './chartLayout';
import { getValueY, type VerticalBounds } from './scales';

const STACKED_TAG_DISTANCE = TAG_HEIGHT + 1;
/** The positions that a displaced tag tries, in tag distances towards its own price. */
const STACK_STEPS = [1, 2, -1, -2];

/** The prices that are drawn as horizontal lines with a tag on the axis. */
export interface PriceLevels {
  /** Null uses the close of the last candle. */
  livePrice: number | null;
  alertTargets: readonly number[];
  /** The average purchase price of a held instrument. */
  averagePrice: number | null;
}

/** The last price is rising or falling like the last candle. */
export type PriceTagKind = 'risingPrice' | 'fallingPrice' | 'alert' | 'average' | 'crosshair';

export interface PriceTag {
  kind: PriceTagKind;
  price: number;
  /** The y of the price, which may be outside the pane. */
  lineY: number;
  /** The y of the middle of the tag, always inside the pane. */
  y: number;
  /** The side on which the price leaves the pane. Its tag then stays at that edge. */
  overflow: 'above' | 'below' | null;
}

/** Limits `y` to where a whole tag fits inside `pane`. */
export function clampTagY(y: number, pane: VerticalBounds): number {
  'worklet';
  return Math.max(pane.top + TAG_HEIGHT / 2, Math.min(pane.bottom - TAG_HEIGHT / 2, y));
}

export function isOverlapping(first: { y: number }, second: { y: number }): boolean {
  return Math.abs(first.y - second.y) < TAG_HEIGHT;
}

function getOverflow(y: number, pane: VerticalBounds): PriceTag['overflow'] {
  if (y < pane.top) return 'above';
  return y > pane.bottom ? 'below' : null;
}

export function createPriceTag(
  { layout, priceScale }: ChartFrame,
  kind: PriceTagKind,
  price: number,
): PriceTag {
  const lineY = getValueY(priceScale, price);
  const { pricePane } = layout;
  return {
    kind,
    price,
    lineY,
    y: clampTagY(lineY, pricePane),
    overflow: getOverflow(lineY, pricePane),
  };
}

/** Returns tags by priority. Of the alerts outside the pane, only the nearest on each side has one. */
export function createLevelTags(frame: ChartFrame, levels: PriceLevels): PriceTag[] {
  const { livePrice, alertTargets, averagePrice } = levels;
  const lastCandle = frame.data.candles.at(-1)!;
  const lastPriceKind = getCandleDirection(lastCandle) === 'bull' ? 'risingPrice' : 'fallingPrice';
  const alertTags = sort(new Set(alertTargets)).map((target) =>
    createPriceTag(frame, 'alert', target),
  );
  const tags = [
    createPriceTag(frame, lastPriceKind, livePrice ?? lastCandle.close),
    ...alertTags.filter(({ overflow }) => overflow === null),
    ...(averagePrice === null ? [] : [createPriceTag(frame, 'average', averagePrice)]),
    ...alertTags.filter(({ overflow }) => overflow === 'above').slice(0, 1),
    ...alertTags.filter(({ overflow }) => overflow === 'below').slice(-1),
  ];
  // The farthest price outside the pane takes the edge, so that stacked tags stay in price order.
  return sort(tags, ({ overflow, lineY, y }) => (overflow ? -Math.abs(lineY - y) : -Infinity));
}

/**
 * Moves each tag that overlaps an earlier one next to it, on the side of its own price where there
 * is room. A tag with no room on either side is omitted.
 */
export function stackTags(tags: readonly PriceTag[], pane: VerticalBounds): PriceTag[] {
  const stackedTags: PriceTag[] = [];
  const findOverlap = (y: number): PriceTag | undefined =>
    stackedTags.find((stackedTag) => isOverlapping(stackedTag, { y }));

  for (const tag of tags) {
    const neighbor = findOverlap(tag.y);
    const offset =
      neighbor && tag.price < neighbor.price ? STACKED_TAG_DISTANCE : -STACKED_TAG_DISTANCE;
    const candidates = neighbor ? STACK_STEPS.map((step) => neighbor.y + step * offset) : [tag.y];
    const y = candidates.find(
      (candidate) => clampTagY(candidate, pane) === candidate && !findOverlap(candidate),
    );
    if (y !== undefined) stackedTags.push({ ...tag, y });
  }
  return stackedTags;
}
