import type { Candle } from '../../../engine/candle';
import { clampValue } from '../../../engine/numbers';
import type { TrendDirection } from '../../../engine/userData';
import type { ChartFrame } from './chartFrame';
import { toPathUnits } from './pathCommands';
import { getBarX, getValueY } from './scales';
import { getVisibleRange } from './viewport';

const BODY_WIDTH_RATIO = 0.7;
const MIN_BODY_WIDTH = 0.8;
const MAX_BODY_WIDTH = 24;
const MAX_WICK_WIDTH = 1;
const MIN_BODY_HEIGHT = 1;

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
    wickWidth: Math.min(MAX_WICK_WIDTH, bodyWidth / 2),
    bull: { wicks: '', bodies: '', volumes: '' },
    bear: { wicks: '', bodies: '', volumes: '' },
  };
  const volumeBaseline = toPathUnits(volumeScale.bottom);
  const { start, end } = getVisibleRange(indexScale, data.candles.length);

  for (let index = start; index < end; index++) {
    const candle = data.candles[index]!;
    const openY = getValueY(priceScale, candle.open);
    const closeY = getValueY(priceScale, candle.close);
    const isFlat = Math.abs(closeY - openY) < MIN_BODY_HEIGHT;
    const bodyStart = toPathUnits(isFlat ? closeY - MIN_BODY_HEIGHT / 2 : openY);
    const bodyEnd = toPathUnits(isFlat ? closeY + MIN_BODY_HEIGHT / 2 : closeY);
    const wickTop = toPathUnits(getValueY(priceScale, candle.high));
    const wickBottom = toPathUnits(getValueY(priceScale, candle.low));
    const volumeTop = toPathUnits(getValueY(volumeScale, candle.volume));

    const moveToBar = `M${toPathUnits(getBarX(indexScale, index))} `;
    const segments = paths[getCandleDirection(candle)];
    segments.wicks += `${moveToBar}${wickTop}V${wickBottom}`;
    segments.bodies += `${moveToBar}${bodyStart}V${bodyEnd}`;
    segments.volumes += `${moveToBar}${volumeBaseline}V${volumeTop}`;
  }
  return paths;
}
