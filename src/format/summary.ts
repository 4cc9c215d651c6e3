import type { AnalysisResult } from '../engine/analysis/analyzeCandles';
import { getCloudPosition, type CloudPosition } from '../engine/analysis/cloud';
import { getComparison } from '../engine/analysis/comparison';
import { getRsiZone } from '../engine/indicators/rsi';
import { TIMEFRAMES, type Timeframe } from '../engine/timeframe';
import {
  describeCloudTwist,
  describeCross,
  describeFormingStructure,
  describePriceMove,
  describeTrend,
  formatSentence,
  getTense,
  TREND_WORDS,
  type WordingContext,
} from './analysisClauses';
import { TIMEFRAME_LABELS, TREND_ADJECTIVES } from './labels';
import { formatList } from './text';

const MAX_SENTENCE_COUNT = 5;

/** A replay ignores `livePrice` and `cloudPositions`, which were unknown at the earlier bar. */
export interface SummaryContext extends WordingContext {
  /** The current price; null when it is stale. */
  livePrice: number | null;
  /** The current cloud position of each loaded timeframe. */
  cloudPositions: Partial<Record<Timeframe, CloudPosition>>;
}

function describeLiveMove(analysis: AnalysisResult, context: SummaryContext): string | null {
  const { livePrice, isReplay } = context;
  if (isReplay || livePrice === null) return null;
  const moves: string[] = [];
  const cloudPosition = getCloudPosition(livePrice, analysis.spanA, analysis.spanB);
  if (cloudPosition !== analysis.cloudPosition) moves.push(`${cloudPosition} the cloud`);
  const priceVsKijun = getComparison(livePrice, analysis.kijun);
  if (priceVsKijun !== 'equal' && priceVsKijun !== analysis.priceVsKijun) {
    moves.push(`${priceVsKijun} Kijun`);
  }
  return moves.length > 0 ? `since the close, price has moved ${formatList(moves)}` : null;
}

function describeRsi({ rsi, divergence }: AnalysisResult, context: SummaryContext): string | null {
  const zone = getRsiZone(rsi);
  const zoneClause =
    zone === 'neutral' ? null : `RSI ${getTense(context).is} ${zone} at ${Math.round(rsi)}`;
  if (!divergence) return zoneClause;
  const divergenceName = `a ${TREND_ADJECTIVES[divergence]} divergence`;
  if (zoneClause) return `${zoneClause}, with ${divergenceName}`;
  const extreme = divergence === 'bull' ? 'lower low' : 'higher high';
  return `price made a ${extreme} but RSI did not: ${divergenceName}`;
}

function describeOtherTimeframes(analysis: AnalysisResult, context: SummaryContext): string | null {
  if (context.isReplay) return null;
  const otherTimeframes = TIMEFRAMES.filter((timeframe) => timeframe !== context.timeframe);
  // The timeframes that agree come first.
  const positions = new Set<CloudPosition>([analysis.cloudPosition, 'above', 'below', 'inside']);
  const [firstTrend, ...otherTrends] = [...positions].flatMap((position) => {
    const labels = otherTimeframes
      .filter((timeframe) => context.cloudPositions[timeframe] === position)
      .map((timeframe) => TIMEFRAME_LABELS[timeframe]);
    if (labels.length === 0) return [];
    const trend = `${TREND_WORDS[position]} on ${formatList(labels)}`;
    return position === analysis.cloudPosition ? `also ${trend}` : trend;
  });
  if (!firstTrend) return null;
  const contrast = otherTrends.length > 0 ? `, but ${formatList(otherTrends)}` : '';
  return `the trend is ${firstTrend}${contrast}`;
}

/** Gives each clause its own sentence while the limit allows; after that, a group shares one. */
function composeSentences(clauseGroups: readonly (string | null)[][]): string[] {
  const groups = clauseGroups
    .map((clauses) => clauses.filter((clause) => clause !== null))
    .filter((clauses) => clauses.length > 0);
  let spareSentenceCount = MAX_SENTENCE_COUNT - groups.length;
  return groups.flatMap((clauses) => {
    spareSentenceCount -= clauses.length - 1;
    return spareSentenceCount >= 0
      ? clauses.map(formatSentence)
      : formatSentence(clauses.join(', and '));
  });
}

/** Returns three to five sentences, most important first. The caller adds `NOT_ADVICE_LINE`. */
export function formatSummary(analysis: AnalysisResult, context: SummaryContext): string[] {
  return composeSentences([
    [describeTrend(analysis, context), describeFormingStructure(analysis, context)],
    [describeLiveMove(analysis, context)],
    [describeCross(analysis, context), describePriceMove(analysis, context)],
    [describeRsi(analysis, context)],
    [describeCloudTwist(analysis, context), describeOtherTimeframes(analysis, context)],
  ]);
}
