import { max } from 'd3-array';

import { clampValue } from '../../../engine/numbers';
import type { Locale } from '../../../format/locale';
import { formatNumber } from '../../../format/numbers';
import { MONO_GLYPH_WIDTH_EM, typography } from '../../../theme/typography';
import type { ChartData } from './chartData';
import type { VerticalBounds } from './scales';

export const TAG_HEIGHT = 18;
export const TAG_PADDING = 5;
export const TAG_RADIUS = 5;
/** The space between a price tag and each side of the axis. */
export const TAG_MARGIN = 4;
export const LABEL_HEIGHT = typography.numberMicro.lineHeight;
export const TIME_AXIS_HEIGHT = 24;

/** Axes for "97,000" and "100,000" are equally wide, so a change of timeframe moves nothing. */
const MIN_AXIS_CHARACTER_COUNT = 7;
/** Below these, the paddings would leave a pane no room for its values. */
const MIN_PLOT_WIDTH = 80;
const MIN_HEIGHT = 160;
const RSI_HEIGHT_RATIO = 0.2;
const MIN_RSI_HEIGHT = 58;
const MAX_RSI_HEIGHT = 130;
const RSI_CAPTION_HEIGHT = 14;
const VOLUME_HEIGHT_RATIO = 0.15;
/** Leaves room for a cross marker above the highest candle and below the lowest. */
const PRICE_PADDING = 16;
const PANE_PADDING = 3;

export interface Size {
  width: number;
  height: number;
}

export const PANE_NAMES = ['pricePane', 'rsiPane'] as const;
export type PaneName = (typeof PANE_NAMES)[number];

/** From top to bottom: the price pane with volume at its foot, the RSI pane, and the time axis. */
export interface ChartLayout extends Size {
  /** The width of the panes; the price axis takes the rest. */
  plotWidth: number;
  pricePane: VerticalBounds;
  rsiPane: VerticalBounds;
  /** The parts of the panes that the visible values are fitted to. */
  priceArea: VerticalBounds;
  volumeArea: VerticalBounds;
  rsiArea: VerticalBounds;
}

/** Returns the width of `characterCount` characters of axis text. */
export function getTextWidth(characterCount: number): number {
  return characterCount * typography.numberMicro.fontSize * MONO_GLYPH_WIDTH_EM;
}

export function formatAxisPrice(price: number, data: ChartData, locale: Locale): string {
  return formatNumber(price, locale, { maxDecimals: data.priceDecimalCount });
}

/** The axis fits the whole history's longest price, so its width is constant while panning. */
function getAxisWidth(data: ChartData, locale: Locale): number {
  const longestLabel = formatAxisPrice(
    max(data.candles, ({ high }) => high)!,
    data,
    locale,
  );
  const characterCount = Math.max(MIN_AXIS_CHARACTER_COUNT, longestLabel.length);
  return Math.ceil(getTextWidth(characterCount)) + 2 * (TAG_PADDING + TAG_MARGIN);
}

/**
 * The layout has whole dimensions, because a native `Svg` truncates its own. It exceeds a `size`
 * that is too small for the panes.
 */
export function createChartLayout(size: Size, data: ChartData, locale: Locale): ChartLayout {
  const axisWidth = getAxisWidth(data, locale);
  const plotWidth = Math.max(MIN_PLOT_WIDTH, Math.floor(size.width) - axisWidth);
  const height = Math.max(MIN_HEIGHT, Math.floor(size.height));
  const rsiBottom = height - TIME_AXIS_HEIGHT;
  const rsiHeight = clampValue(height * RSI_HEIGHT_RATIO, MIN_RSI_HEIGHT, MAX_RSI_HEIGHT);
  const rsiTop = Math.round(rsiBottom - rsiHeight);
  const volumeTop = rsiTop * (1 - VOLUME_HEIGHT_RATIO);
  return {
    width: plotWidth + axisWidth,
    height,
    plotWidth,
    pricePane: { top: 0, bottom: rsiTop },
    rsiPane: { top: rsiTop, bottom: rsiBottom },
    priceArea: { top: PRICE_PADDING, bottom: volumeTop - PRICE_PADDING },
    volumeArea: { top: volumeTop, bottom: rsiTop - PANE_PADDING },
    rsiArea: { top: rsiTop + RSI_CAPTION_HEIGHT, bottom: rsiBottom - PANE_PADDING },
  };
}
