import type { AnalysisResult } from '../engine/analysis/analyzeCandles';
import type { CloudPosition } from '../engine/analysis/cloud';
import { findFormingStructure, type StructureCondition } from '../engine/analysis/structure';
import type { Timeframe } from '../engine/timeframe';
import { TREND_ADJECTIVES } from './labels';
import { capitalizeText, formatCount } from './text';
import { formatBarDuration } from './time';

export interface WordingContext {
  timeframe: Timeframe;
  /** True for stocks, whose bars skip closed sessions: ages are then given in bars, not in time. */
  hasSessionGaps: boolean;
  /** True when the analysis is of an earlier bar. It selects the past tense. */
  isReplay?: boolean;
}

const PRESENT_TENSE = { is: 'is', has: 'has', needs: 'needs', turns: 'turns', ago: 'ago' };
const PAST_TENSE = { is: 'was', has: 'had', needs: 'needed', turns: 'turned', ago: 'earlier' };

export const TREND_WORDS: Record<CloudPosition, string> = {
  above: 'up',
  inside: 'unclear',
  below: 'down',
};

export function getTense({ isReplay }: WordingContext): typeof PRESENT_TENSE {
  return isReplay ? PAST_TENSE : PRESENT_TENSE;
}

export function formatSentence(clause: string): string {
  return `${capitalizeText(clause)}.`;
}

/** Returns "11 hours ago", or "11 hours earlier" in a replay. */
function describeAge(barsAgo: number, context: WordingContext): string {
  if (barsAgo === 0) return context.isReplay ? 'on that candle' : 'on the last closed candle';
  const duration = context.hasSessionGaps
    ? formatCount(barsAgo, 'bar')
    : formatBarDuration(barsAgo, context.timeframe);
  return `${duration} ${getTense(context).ago}`;
}

export function describeTrend({ cloudPosition }: AnalysisResult, context: WordingContext): string {
  const { is } = getTense(context);
  return `price closed ${cloudPosition} the cloud, so the trend ${is} ${TREND_WORDS[cloudPosition]}`;
}

export function describeFormingStructure(
  analysis: AnalysisResult,
  context: WordingContext,
): string | null {
  const forming = findFormingStructure(analysis);
  if (!forming) return null;
  const side = forming.structure === 'bullish' ? 'above' : 'below';
  const requirements: Record<StructureCondition, string> = {
    cloudPosition: `a close ${side} the cloud`,
    tenkanVsKijun: `Tenkan ${side} Kijun`,
    laggingVsPrice: `the lagging line ${side} price`,
  };
  const { is, needs } = getTense(context);
  return `a ${forming.structure} structure ${is} forming but still ${needs} ${requirements[forming.missingCondition]}`;
}

export function describeCross({ lastCross }: AnalysisResult, context: WordingContext): string {
  if (!lastCross) return `Tenkan ${getTense(context).has} not crossed Kijun recently`;
  const side = lastCross.type === 'bull' ? 'above' : 'below';
  return `Tenkan crossed ${side} Kijun ${describeAge(lastCross.barsAgo, context)}`;
}

interface PriceMove {
  name: 'rise' | 'fall' | 'rebound' | 'pullback';
  pace: 'speeding up' | 'slowing' | 'steady' | 'levelling off';
}

/** A move against the trend of the cloud has its own name, so the two do not read as a conflict. */
function getMoveName({ tenkanVsKijun, cloudPosition }: AnalysisResult): PriceMove['name'] {
  if (tenkanVsKijun === 'above') return cloudPosition === 'below' ? 'rebound' : 'rise';
  return cloudPosition === 'above' ? 'pullback' : 'fall';
}

/**
 * Gives `momentum` its direction: "weakening" is a slowing rise while Tenkan is above Kijun, and an
 * accelerating fall while it is below. Returns null when the lines are equal and momentum is flat.
 */
export function getPriceMove(analysis: AnalysisResult): PriceMove | null {
  const { momentum, tenkanVsKijun } = analysis;
  if (tenkanVsKijun === 'equal') {
    if (momentum === 'flat') return null;
    return { name: momentum === 'weakening' ? 'rise' : 'fall', pace: 'levelling off' };
  }
  const name = getMoveName(analysis);
  if (momentum === 'flat') return { name, pace: 'steady' };
  const acceleratingMomentum = tenkanVsKijun === 'above' ? 'strengthening' : 'weakening';
  return { name, pace: momentum === acceleratingMomentum ? 'speeding up' : 'slowing' };
}

export function describePriceMove(analysis: AnalysisResult, context: WordingContext): string {
  const move = getPriceMove(analysis);
  const { is } = getTense(context);
  return move ? `the ${move.name} ${is} ${move.pace}` : `there ${is} no momentum either way`;
}

export function describeCloudTwist(
  { cloudTwist }: AnalysisResult,
  context: WordingContext,
): string | null {
  if (!cloudTwist) return null;
  return `the cloud ahead ${getTense(context).turns} ${TREND_ADJECTIVES[cloudTwist]}`;
}
