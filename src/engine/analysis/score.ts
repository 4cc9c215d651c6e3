import { RSI_NEUTRAL } from '../indicators/rsi';
import { roundHalfUp } from '../numbers';
import type { TrendDirection } from '../userData';
import type { CloudPosition } from './cloud';
import type { Comparison } from './comparison';

export const BASE_SCORE = 50;

/** The largest magnitude of each term. They sum to 50, so a score always lies within 0 to 100. */
export const SCORE_WEIGHTS = {
  cloud: 15,
  tenkanVsKijun: 10,
  priceVsKijun: 10,
  rsi: 10,
  divergence: 5,
} as const;

/** Integer points that, added to `BASE_SCORE`, give the score. */
export type ScoreTerms = Record<keyof typeof SCORE_WEIGHTS, number>;

interface ScoreInputs {
  cloudPosition: CloudPosition;
  tenkanVsKijun: Comparison;
  priceVsKijun: Comparison;
  rsi: number;
  divergence: TrendDirection | null;
}

const STATE_SIGNS = { above: 1, bull: 1, inside: 0, equal: 0, below: -1, bear: -1 } as const;

export function calculateScoreTerms(inputs: ScoreInputs): ScoreTerms {
  return {
    cloud: STATE_SIGNS[inputs.cloudPosition] * SCORE_WEIGHTS.cloud,
    tenkanVsKijun: STATE_SIGNS[inputs.tenkanVsKijun] * SCORE_WEIGHTS.tenkanVsKijun,
    priceVsKijun: STATE_SIGNS[inputs.priceVsKijun] * SCORE_WEIGHTS.priceVsKijun,
    // The only fractional term, so rounding it is the same as rounding the sum.
    rsi: roundHalfUp(((inputs.rsi - RSI_NEUTRAL) / RSI_NEUTRAL) * SCORE_WEIGHTS.rsi),
    divergence: inputs.divergence ? STATE_SIGNS[inputs.divergence] * SCORE_WEIGHTS.divergence : 0,
  };
}

export function calculateScore(terms: ScoreTerms): number {
  return Object.values(terms).reduce((score, points) => score + points, BASE_SCORE);
}
