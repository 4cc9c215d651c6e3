import { RSI_OVERBOUGHT, RSI_OVERSOLD } from '../../../engine/indicators/rsi';
import type { ChartFrame } from './chartFrame';
import { getTextWidth, LABEL_HEIGHT, TAG_MARGIN } from './chartLayout';
import type { TimeTag } from './crosshair';
import type { AxisLabel } from './priceAxis';
import { isOverlapping, stackTags, type PriceTag } from './priceTags';
import { getValueY } from './scales';
import type { TimeTick } from './timeAxis';

/** Returns what the price axis shows. The crosshair's tag hides other tags, and tags hide labels. */
export function getPriceAxisContent(
  { layout, priceTicks, rsiScale }: ChartFrame,
  levelTags: readonly PriceTag[],
  crosshairTag: PriceTag | null,
): { tags: PriceTag[]; labels: AxisLabel[] } {
  const stackedTags = stackTags(levelTags, layout.pricePane);
  const tags = crosshairTag
    ? [...stackedTags.filter((tag) => !isOverlapping(tag, crosshairTag)), crosshairTag]
    : stackedTags;
  const labels = [
    ...priceTicks,
    { label: 'Vol', y: layout.volumeArea.bottom - LABEL_HEIGHT / 2 },
    ...[RSI_OVERBOUGHT, RSI_OVERSOLD].map((rsi) => ({
      label: String(rsi),
      y: getValueY(rsiScale, rsi),
    })),
  ];
  return { tags, labels: labels.filter((label) => !tags.some((tag) => isOverlapping(tag, label))) };
}

/** Returns the ticks whose labels the crosshair's tag does not cover. */
export function getTimeAxisLabels(
  { timeTicks }: ChartFrame,
  tag: TimeTag | null,
): readonly TimeTick[] {
  if (!tag) return timeTicks;
  return timeTicks.filter(
    ({ x, label }) =>
      Math.abs(x - tag.x) > (tag.width + getTextWidth(label.length)) / 2 + TAG_MARGIN,
  );
}
