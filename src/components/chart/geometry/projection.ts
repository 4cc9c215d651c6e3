import { PATH_UNITS_PER_DP } from './pathCommands';
import { getBarX, getValueY, type IndexScale, type ValueScale } from './scales';

/**
 * A scale in path units: the coordinate of `input` is `origin + input * step`. The loops over every
 * visible bar apply it inline, because without a JIT calling the scales doubles a frame's time.
 */
interface Projection {
  origin: number;
  step: number;
}

export function createXProjection(scale: IndexScale): Projection {
  return {
    origin: getBarX(scale, 0) * PATH_UNITS_PER_DP,
    step: scale.slotWidth * PATH_UNITS_PER_DP,
  };
}

export function createYProjection(scale: ValueScale): Projection {
  const { top, bottom, minValue, maxValue } = scale;
  return {
    origin: getValueY(scale, 0) * PATH_UNITS_PER_DP,
    step: ((top - bottom) / (maxValue - minValue)) * PATH_UNITS_PER_DP,
  };
}
