import { PATH_UNITS_PER_DP } from './pathCommands';
import { getBarX, getValueY, type IndexScale, type ValueScale } from './scales';

/**
 * A scale in path units: the coordinate of `input` is `(origin + input * step) | 0`. The loops over
 * every visible bar write that out, because without a JIT function calls would take most of a frame.
 */
interface Projection {
  origin: number;
  step: number;
}

/** Turns the truncation of `| 0` into rounding, for coordinates inside the chart. */
const ROUNDING_OFFSET = 0.5;

export function createXProjection(scale: IndexScale): Projection {
  return {
    origin: getBarX(scale, 0) * PATH_UNITS_PER_DP + ROUNDING_OFFSET,
    step: scale.slotWidth * PATH_UNITS_PER_DP,
  };
}

export function createYProjection(scale: ValueScale): Projection {
  const { top, bottom, minValue, maxValue } = scale;
  return {
    origin: getValueY(scale, 0) * PATH_UNITS_PER_DP + ROUNDING_OFFSET,
    step: ((top - bottom) / (maxValue - minValue)) * PATH_UNITS_PER_DP,
  };
}
