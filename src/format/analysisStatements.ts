import type { AnalysisResult } from '../engine/analysis/analyzeCandles';
import type { Comparison } from '../engine/analysis/comparison';
import { BASE_SCORE } from '../engine/analysis/score';
import { getRsiZone } from '../engine/indicators/rsi';
import {
  describeCloudTwist,
  describeCross,
  describeFormingStructure,
  describePriceMove,
  describeTrend,
  formatSentence,
  getTense,
} from './analysisClauses';
import { formatRsi, type AnalysisItemId, type ItemContext } from './analysisItems';
import { TREND_ADJECTIVES } from './labels';
import { formatPrice } from './numbers';
import { formatCount } from './text';

type Clauses = (string | null)[];

const COMPARISON_PHRASES: Record<Comparison, string> = {
  above: 'above',
  equal: 'level with',
  below: 'below',
};

function describeStructure(analysis: AnalysisResult, context: ItemContext): Clauses {
  const { is } = getTense(context);
  return [
    `price closed ${analysis.cloudPosition} the cloud`,
    `Tenkan ${is} ${COMPARISON_PHRASES[analysis.tenkanVsKijun]} Kijun`,
    `the lagging line ${is} ${COMPARISON_PHRASES[analysis.laggingVsPrice]} price`,
    describeFormingStructure(analysis, context),
  ];
}

function describeCloud(analysis: AnalysisResult, context: ItemContext): Clauses {
  const { spanA, spanB, cloudColor } = analysis;
  const bottom = formatPrice(Math.min(spanA, spanB), context.locale);
  const top = formatPrice(Math.max(spanA, spanB), context.locale);
  return [
    describeTrend(analysis, context),
    `the cloud ${getTense(context).is} ${TREND_ADJECTIVES[cloudColor]}, from ${bottom} to ${top}`,
    describeCloudTwist(analysis, context),
  ];
}

function describeKijun(analysis: AnalysisResult, context: ItemContext): Clauses {
  const close = formatPrice(analysis.close, context.locale);
  const kijun = formatPrice(analysis.kijun, context.locale);
  return [
    `price closed at ${close}, ${COMPARISON_PHRASES[analysis.priceVsKijun]} Kijun at ${kijun}`,
  ];
}

function describeCrossLines(analysis: AnalysisResult, context: ItemContext): Clauses {
  const tenkan = formatPrice(analysis.tenkan, context.locale);
  const kijun = formatPrice(analysis.kijun, context.locale);
  return [
    describeCross(analysis, context),
    `Tenkan ${getTense(context).is} at ${tenkan} and Kijun at ${kijun}`,
  ];
}

function describeMomentum(analysis: AnalysisResult, context: ItemContext): Clauses {
  const { is } = getTense(context);
  return [`momentum ${is} ${analysis.momentum}: ${describePriceMove(analysis, context)}`];
}

function describePivots(analysis: AnalysisResult, context: ItemContext): string {
  if (!analysis.divergencePivots) return `there ${getTense(context).is} no divergence`;
  const pivots = [analysis.divergencePivots.first, analysis.divergencePivots.second];
  const prices = pivots.map(({ price }) => formatPrice(price, context.locale)).join(' to ');
  const rsiValues = pivots.map(({ rsi }) => formatRsi(rsi, context.locale)).join(' to ');
  return analysis.divergence === 'bull'
    ? `the lows fell from ${prices} while RSI rose from ${rsiValues}`
    : `the highs rose from ${prices} while RSI fell from ${rsiValues}`;
}

function describeDivergence(analysis: AnalysisResult, context: ItemContext): Clauses {
  const zone = getRsiZone(analysis.rsi);
  const zonePhrase = zone === 'neutral' ? 'neither overbought nor oversold' : zone;
  return [
    describePivots(analysis, context),
    `at ${formatRsi(analysis.rsi, context.locale)}, RSI ${getTense(context).is} ${zonePhrase}`,
  ];
}

function describeScore({ score }: AnalysisResult, context: ItemContext): Clauses {
  const { is } = getTense(context);
  if (score === BASE_SCORE) return [`the score ${is} ${score}: neither side ${is} ahead`];
  const side = score > BASE_SCORE ? 'bullish' : 'bearish';
  const lead = formatCount(Math.abs(score - BASE_SCORE), 'point');
  return [`the score ${is} ${score}: the ${side} side ${is} ahead by ${lead}`];
}

const CLAUSE_BUILDERS = {
  structure: describeStructure,
  cloud: describeCloud,
  kijun: describeKijun,
  cross: describeCrossLines,
  momentum: describeMomentum,
  divergence: describeDivergence,
  score: describeScore,
};

/** Returns what one item says about the analysed bar, in full sentences with its figures. */
export function formatItemStatement(
  itemId: AnalysisItemId,
  analysis: AnalysisResult,
  context: ItemContext,
): string {
  return CLAUSE_BUILDERS[itemId](analysis, context)
    .filter((clause) => clause !== null)
    .map(formatSentence)
    .join(' ');
}
