import type { AnalysisResult } from '../engine/analysis/analyzeCandles';
import { getCloudPosition, type CloudPosition } from '../engine/analysis/cloud';
import { getComparison, type Comparison } from '../engine/analysis/comparison';
import type { Momentum } from '../engine/analysis/momentum';
import { findFormingStructure, type StructureCondition } from '../engine/analysis/structure';
import { getRsiZone } from '../engine/indicators/rsi';
import { TIMEFRAMES, type Timeframe } from '../engine/timeframe';
import { TIMEFRAME_LABELS, TREND_ADJECTIVES } from './labels';
import { capitalizeText, formatCount, formatList } from './text';
import { formatBarDuration } from './time';

export interface SummaryContext {
  timeframe: Timeframe;
  /** True for stocks, whose bars skip closed sessions: ages are then given in bars, not in time. */
  hasSessionGaps: boolean;
  /** The current price; null when it is stale or when an earlier bar is described. */
  livePrice: number | null;
  /** The cloud position of each loaded timeframe; empty when an earlier bar is described. */
  cloudPositions: Partial<Record<Timeframe, CloudPosition>>;
}

const TREND_CLAUSES: Record<CloudPosition, string> = {
  above: 'Price closed above the cloud, so the trend is up',
  inside: 'Price closed inside the cloud, so there is no clear trend',
  below: 'Price closed below the cloud, so the trend is down',
};

/** Indexed by the side of Tenkan, because the same momentum reads differently in a rise and a fall. */
const MOMENTUM_CLAUSES: Record<Comparison, Record<Momentum, string>> = {
  above: {
    strengthening: 'momentum is strengthening as the rise speeds up',
    weakening: 'momentum is weakening as the rise slows',
    flat: 'upward momentum is flat',
  },
  equal: {
    strengthening: 'momentum is strengthening as the fall levels off',
    weakening: 'momentum is weakening as the rise levels off',
    flat: 'momentum is flat, with no direction',
  },
  below: {
    strengthening: 'momentum is strengthening as the fall slows',
    weakening: 'momentum is weakening as the fall speeds up',
    flat: 'downward momentum is flat',
  },
};

const CONDITION_PHRASES: Record<StructureCondition, (side: string) => string> = {
  cloudPosition: (side) => `a close ${side} the cloud`,
  tenkanVsKijun: (side) => `Tenkan ${side} Kijun`,
  laggingVsPrice: (side) => `the lagging line ${side} past price`,
};

function describeTrend(analysis: AnalysisResult): string {
  const trendClause = TREND_CLAUSES[analysis.cloudPosition];
  const forming = findFormingStructure(analysis);
  if (!forming) return `${trendClause}.`;
  const side = forming.structure === 'bullish' ? 'above' : 'below';
  const missingPhrase = CONDITION_PHRASES[forming.missingCondition](side);
  return `${trendClause}; a ${forming.structure} structure is forming and only lacks ${missingPhrase}.`;
}

function describeLiveMove(analysis: AnalysisResult, livePrice: number | null): string | null {
  if (livePrice === null) return null;
  const moves: string[] = [];
  const cloudPosition = getCloudPosition(livePrice, analysis.spanA, analysis.spanB);
  if (cloudPosition !== analysis.cloudPosition) moves.push(`${cloudPosition} the cloud`);
  const priceVsKijun = getComparison(livePrice, analysis.kijun);
  if (priceVsKijun !== 'equal' && priceVsKijun !== analysis.priceVsKijun) {
    moves.push(`${priceVsKijun} Kijun`);
  }
  return moves.length > 0 ? `Since that close, price has moved ${formatList(moves)}.` : null;
}

function formatBarSpan(barCount: number, { timeframe, hasSessionGaps }: SummaryContext): string {
  return hasSessionGaps ? formatCount(barCount, 'bar') : formatBarDuration(barCount, timeframe);
}

function describeCrossAndMomentum(analysis: AnalysisResult, context: SummaryContext): string {
  const momentumClause = MOMENTUM_CLAUSES[analysis.tenkanVsKijun][analysis.momentum];
  if (!analysis.lastCross) return `Tenkan has not crossed Kijun recently, and ${momentumClause}.`;
  const { type, barsAgo } = analysis.lastCross;
  const age = barsAgo === 0 ? 'on that candle' : `${formatBarSpan(barsAgo, context)} ago`;
  return `Tenkan crossed ${type === 'bull' ? 'above' : 'below'} Kijun ${age}, and ${momentumClause}.`;
}

function describeRsi({ rsi, divergence }: AnalysisResult): string {
  const zone = getRsiZone(rsi);
  if (!divergence) {
    return zone === 'neutral'
      ? 'RSI is neither overbought nor oversold.'
      : `RSI is ${zone} at ${Math.round(rsi)}.`;
  }
  const pattern =
    divergence === 'bull'
      ? 'Price made a lower low while RSI made a higher one'
      : 'Price made a higher high while RSI made a lower one';
  const zoneClause = zone === 'neutral' ? '' : `, with RSI ${zone}`;
  return `${pattern}: a ${TREND_ADJECTIVES[divergence]} divergence${zoneClause}.`;
}

function describeCloudGroup(timeframes: readonly Timeframe[], position: CloudPosition): string {
  const names = formatList(timeframes.map((timeframe) => TIMEFRAME_LABELS[timeframe]));
  return `${position} the cloud on ${names}`;
}

function describeOtherTimeframes(analysis: AnalysisResult, context: SummaryContext): string | null {
  const findTimeframes = (position: CloudPosition): Timeframe[] =>
    TIMEFRAMES.filter(
      (timeframe) =>
        timeframe !== context.timeframe && context.cloudPositions[timeframe] === position,
    );
  const agreeingTimeframes = findTimeframes(analysis.cloudPosition);
  const disagreements = (['above', 'inside', 'below'] as const)
    .filter(
      (position) => position !== analysis.cloudPosition && findTimeframes(position).length > 0,
    )
    .map((position) => describeCloudGroup(findTimeframes(position), position));

  const clauses: string[] = [];
  if (agreeingTimeframes.length > 0) {
    clauses.push(`also ${describeCloudGroup(agreeingTimeframes, analysis.cloudPosition)}`);
  }
  if (disagreements.length > 0) clauses.push(formatList(disagreements));
  return clauses.length > 0 ? `price is ${clauses.join(', but ')}` : null;
}

function describeCloudContext(analysis: AnalysisResult, context: SummaryContext): string | null {
  const { cloudTwist } = analysis;
  const twistClause = cloudTwist && `the cloud ahead turns ${TREND_ADJECTIVES[cloudTwist.color]}`;
  const clauses = [describeOtherTimeframes(analysis, context), twistClause].filter(
    (clause) => clause !== null,
  );
  return clauses.length > 0 ? `${capitalizeText(clauses.join('; '))}.` : null;
}

/** Returns three to five sentences, most important first. The caller adds `NOT_ADVICE_LINE`. */
export function formatSummary(analysis: AnalysisResult, context: SummaryContext): string[] {
  return [
    describeTrend(analysis),
    describeLiveMove(analysis, context.livePrice),
    describeCrossAndMomentum(analysis, context),
    describeRsi(analysis),
    describeCloudContext(analysis, context),
  ].filter((sentence) => sentence !== null);
}
