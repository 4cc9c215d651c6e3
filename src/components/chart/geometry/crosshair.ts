import { clampValue } from '../../../engine/numbers';
import type { Locale } from '../../../format/locale';
import { formatCandleTime } from '../../../format/time';
import { findCandleIndex } from './chartData';
import type { ChartFrame } from './chartFrame';
import { getTextWidth, TAG_MARGIN, TAG_PADDING } from './chartLayout';
import { getTagPriceAtY } from './priceAxis';
import { clampTagY, createPriceTag, type PriceTag } from './priceTags';
import { getBarX, getNearestCandleIndex, getValueY } from './scales';

/** A position in terms of time and price, which no refresh, zoom or rotation invalidates. */
export interface Crosshair {
  time: number;
  /** Null marks a time only, without a horizontal line. */
  price: number | null;
}

export interface Point {
  x: number;
  y: number;
}

export interface TimeTag {
  label: string;
  /** The x of the middle of the tag. */
  x: number;
  width: number;
}

export interface CrosshairGeometry {
  barIndex: number;
  x: number;
  /** Null for a candle without an RSI value. */
  rsiY: number | null;
  timeTag: TimeTag;
  priceTag: PriceTag | null;
}

/** Snaps a touch to the nearest candle, and to the price that its tag shows. */
export function getCrosshairAtPoint(frame: ChartFrame, { x, y }: Point): Crosshair {
  const { data, layout, indexScale, priceScale } = frame;
  return {
    time: data.candles[getNearestCandleIndex(indexScale, x)]!.openTime,
    price: getTagPriceAtY(data, priceScale, clampTagY(y, layout.pricePane)),
  };
}

/** The tag of a candle outside the plot stays at the edge, with an arrow towards the candle. */
function createTimeTag({ layout }: ChartFrame, candleTime: string, x: number): TimeTag {
  const label = `${x < 0 ? '← ' : ''}${candleTime}${x > layout.plotWidth ? ' →' : ''}`;
  const width = Math.ceil(getTextWidth(label.length)) + 2 * TAG_PADDING;
  const edgeDistance = width / 2 + TAG_MARGIN;
  return { label, width, x: clampValue(x, edgeDistance, layout.width - edgeDistance) };
}

/** Returns null when the history has no candle at the crosshair's time. */
export function getCrosshairGeometry(
  frame: ChartFrame,
  { time, price }: Crosshair,
  locale: Locale,
): CrosshairGeometry | null {
  const { data, indexScale, rsiScale } = frame;
  const barIndex = findCandleIndex(data, time);
  if (barIndex === null) return null;

  const x = getBarX(indexScale, barIndex);
  const rsi = data.rsi[barIndex] ?? null;
  const candleTime = formatCandleTime(data.candles[barIndex]!.openTime, data.timeframe, locale);
  return {
    barIndex,
    x,
    rsiY: rsi === null ? null : getValueY(rsiScale, rsi),
    timeTag: createTimeTag(frame, candleTime, x),
    priceTag: price === null ? null : createPriceTag(frame, 'crosshair', price),
  };
}
