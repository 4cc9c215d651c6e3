import type { Candle } from '../../../engine/candle';
import { clampValue } from '../../../engine/numbers';
import type { TrendDirection } from '../../../engine/userData';
import type { ChartFrame } from './chartFrame';
import { toPathUnits } from './pathCommands';
import { createXProjection, createYProjection } from './projection';
import { getVisibleRange } from './viewport';

const BODY_WIDTH_RATIO = 0.7;
const MIN_BODY_WIDTH = 1.2;
const MAX_BODY_WIDTH = 24;
const WICK_WIDTH_RATIO = 0.6;
const MAX_WICK_WIDTH = 1;
const MIN_BODY_HEIGHT_UNITS = toPathUnits(1);

/** Vertical segments. A body or a volume bar is a segment stroked at `bodyWidth`. */
interface CandleSegments {
  wicks: string;
  bodies: string;
  volumes: string;
}

interface CandlePaths extends Record<TrendDirection, CandleSegments> {
  bodyWidth: number;
  wickWidth: number;
}

export function getCandleDirection({ open, close }: Candle): TrendDirection {
  return close >= open ? 'bull' : 'bear';
}

/** Batches every visible candle and volume bar into three paths per direction. */
export function buildCandlePaths({
  data,
  indexScale,
  priceScale,
  volumeScale,
}: ChartFrame): CandlePaths {
  const bodyWidth = clampValue(
    indexScale.slotWidth * BODY_WIDTH_RATIO,
    MIN_BODY_WIDTH,
    MAX_BODY_WIDTH,
  );
  const paths: CandlePaths = {
    bodyWidth,
    wickWidth: Math.min(MAX_WICK_WIDTH, bodyWidth * WICK_WIDTH_RATIO),
    bull: { wicks: '', bodies: '', volumes: '' },
    bear: { wicks: '', bodies: '', volumes: '' },
  };
  const { origin: xOrigin, step: xStep } = createXProjection(indexScale);
  const { origin: priceOrigin, step: priceStep } = createYProjection(priceScale);
  const { origin: volumeOrigin, step: volumeStep } = createYProjection(volumeScale);
  const volumeBaseline = Math.round(volumeOrigin);
  const { start, end } = getVisibleRange(indexScale, data.candles.length);

  for (let index = start; index < end; index++) {
    const candle = data.candles[index]!;
    const openY = Math.round(priceOrigin + candle.open * priceStep);
    const closeY = Math.round(priceOrigin + candle.close * priceStep);
    const wickTop = Math.round(priceOrigin + candle.high * priceStep);
    const wickBottom = Math.round(priceOrigin + candle.low * priceStep);
    const volumeTop = Math.round(volumeOrigin + candle.volume * volumeStep);
    const isFlat = Math.abs(closeY - openY) < MIN_BODY_HEIGHT_UNITS;
    const bodyStart = isFlat ? closeY - MIN_BODY_HEIGHT_UNITS / 2 : openY;
    const bodyEnd = isFlat ? closeY + MIN_BODY_HEIGHT_UNITS / 2 : closeY;

    const moveToBar = `M${Math.round(xOrigin + index * xStep)} `;
    const segments = paths[getCandleDirection(candle)];
    segments.wicks += `${moveToBar}${wickTop}V${wickBottom}`;
    segments.bodies += `${moveToBar}${bodyStart}V${bodyEnd}`;
    segments.volumes += `${moveToBar}${volumeBaseline}V${volumeTop}`;
  }
  return paths;
}
