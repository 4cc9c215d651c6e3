import { sort } from 'd3-array';

import { getCandleDirection } from './candlePaths';
import type { ChartFrame } from './chartFrame';
import { TAG_HEIGHT } from './chartLayout';
import { getValueY, type VerticalBounds } from './scales';

const STACKED_TAG_DISTANCE = TAG_HEIGHT + 1;
/** More tags would hide the axis. A level without a tag still has its line. */
const MAX_TAG_COUNT = 6;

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

/**
 * Returns the tags by priority: the last price, the average price, then the alerts from the nearest
 * to the farthest. Of the alerts outside the pane, only the nearest on each side has one.
 */
export function createLevelTags(frame: ChartFrame, levels: PriceLevels): PriceTag[] {
  const { livePrice, alertTargets, averagePrice } = levels;
  const lastCandle = frame.data.candles.at(-1)!;
  const lastPrice = livePrice ?? lastCandle.close;
  const lastPriceKind = getCandleDirection(lastCandle) === 'bull' ? 'risingPrice' : 'fallingPrice';
  const alertTags = sort(new Set(alertTargets), (target) => Math.abs(target - lastPrice)).map(
    (target) => createPriceTag(frame, 'alert', target),
  );
  return [
    createPriceTag(frame, lastPriceKind, lastPrice),
    ...(averagePrice === null ? [] : [createPriceTag(frame, 'average', averagePrice)]),
    ...alertTags.filter(({ overflow }) => overflow === null),
    ...alertTags.filter(({ overflow }) => overflow === 'above').slice(0, 1),
    ...alertTags.filter(({ overflow }) => overflow === 'below').slice(0, 1),
  ];
}

/**
 * Returns as many of `tags` as fit, from the highest price to the lowest, moved so that none overlap.
 * The first of `tags` moves only when the others have no room between it and an edge of `pane`.
 */
export function stackTags(tags: readonly PriceTag[], pane: VerticalBounds): PriceTag[] {
  const capacity = Math.floor((pane.bottom - pane.top) / STACKED_TAG_DISTANCE);
  const sortedTags = sort(tags.slice(0, Math.min(capacity, MAX_TAG_COUNT)), ({ price }) => -price);
  const yCoordinates = sortedTags.map(({ y }, index) =>
    clampTagY(y, {
      top: pane.top + index * STACKED_TAG_DISTANCE,
      bottom: pane.bottom - (sortedTags.length - 1 - index) * STACKED_TAG_DISTANCE,
    }),
  );

  const anchorIndex = sortedTags.indexOf(tags[0]!);
  for (let index = anchorIndex - 1; index >= 0; index--) {
    const maxY = yCoordinates[index + 1]! - STACKED_TAG_DISTANCE;
    yCoordinates[index] = Math.min(yCoordinates[index]!, maxY);
  }
  for (let index = anchorIndex + 1; index < sortedTags.length; index++) {
    const minY = yCoordinates[index - 1]! + STACKED_TAG_DISTANCE;
    yCoordinates[index] = Math.max(yCoordinates[index]!, minY);
  }
  return sortedTags.map((tag, index) => ({ ...tag, y: yCoordinates[index]! }));
}
