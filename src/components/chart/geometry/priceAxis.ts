import { range, tickStep } from 'd3-array';

import { clampValue } from '../../../engine/numbers';
import type { Locale } from '../../../format/locale';
import type { ChartData } from './chartData';
import { formatAxisPrice, LABEL_HEIGHT } from './chartLayout';
import { getValueAtY, getValueY, type ValueScale } from './scales';

const TARGET_TICK_SPACING = 38;
const MIN_TICK_COUNT = 2;
const MAX_TICK_COUNT = 9;

export interface AxisLabel {
  y: number;
  label: string;
}

/** Returns labels at round prices, from the lowest to the highest. */
export function getPriceTicks(
  data: ChartData,
  priceScale: ValueScale,
  locale: Locale,
): AxisLabel[] {
  const topY = LABEL_HEIGHT / 2;
  const bottomY = priceScale.bottom + LABEL_HEIGHT / 2;
  const smallestStep = 10 ** -data.priceDecimalCount;
  const lowestPrice = getValueAtY(priceScale, bottomY);
  const highestPrice = getValueAtY(priceScale, topY);
  const tickCount = clampValue(
    (bottomY - topY) / TARGET_TICK_SPACING,
    MIN_TICK_COUNT,
    MAX_TICK_COUNT,
  );
  const step = Math.max(smallestStep, tickStep(lowestPrice, highestPrice, tickCount));
  const firstMultiple = Math.max(1, Math.ceil(lowestPrice / step));

  return range(firstMultiple, highestPrice / step).map((multiple) => ({
    y: getValueY(priceScale, multiple * step),
    label: formatAxisPrice(multiple * step, data, locale),
  }));
}

/** Returns the positive price at `y`, rounded to the digits that its tag shows. */
export function getTagPriceAtY(data: ChartData, priceScale: ValueScale, y: number): number {
  const price = Math.max(10 ** -data.priceDecimalCount, getValueAtY(priceScale, y));
  return Number(price.toFixed(data.priceDecimalCount));
}
