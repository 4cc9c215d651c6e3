import { MIN_ANALYSIS_CANDLE_COUNT, type AnalysisResult } from '../engine/analysis/analyzeCandles';
import { findFormingStructure } from '../engine/analysis/structure';
import { getRsiZone } from '../engine/indicators/rsi';
import type { WordingContext } from './analysisClauses';
import { CLOUD_POSITION_LABELS, TREND_ADJECTIVES } from './labels';
import { capitalizeText, formatCount } from './text';
import { formatShortBarDuration } from './time';

/** A cross up to this many bars old is the most notable fact of a summary line. */
const RECENT_CROSS_BAR_COUNT = 12;

type LineContext = Pick<WordingContext, 'timeframe' | 'hasSessionGaps'>;

function describeStructure(analysis: AnalysisResult): string {
  if (analysis.structure !== 'neutral') return `${analysis.structure} structure`;
  const forming = findFormingStructure(analysis);
  return forming ? `${forming.structure} structure forming` : 'no clear structure';
}

function describeNotableFact(analysis: AnalysisResult, context: LineContext): string {
  const { lastCross, divergence, rsi } = analysis;
  if (lastCross && lastCross.barsAgo <= RECENT_CROSS_BAR_COUNT) {
    const cross = `${TREND_ADJECTIVES[lastCross.type]} cross`;
    if (lastCross.barsAgo === 0) return `new ${cross}`;
    const age = context.hasSessionGaps
      ? formatCount(lastCross.barsAgo, 'bar')
      : formatShortBarDuration(lastCross.barsAgo, context.timeframe);
    return `${cross} ${age} ago`;
  }
  if (divergence) return `${TREND_ADJECTIVES[divergence]} divergence`;
  const zone = getRsiZone(rsi);
  return zone === 'neutral' ? describeStructure(analysis) : `RSI ${zone}`;
}

/** Returns the title of "What the chart says", such as "Bullish structure". */
export function formatHeadline(analysis: AnalysisResult): string {
  return capitalizeText(describeStructure(analysis));
}

/** Returns the line of a Markets card, such as "Above cloud · bullish cross 11h ago". */
export function formatSummaryLine(analysis: AnalysisResult, context: LineContext): string {
  return `${CLOUD_POSITION_LABELS[analysis.cloudPosition]} · ${describeNotableFact(analysis, context)}`;
}

export const SHORT_HISTORY_TITLE = 'Not enough history';

/** Returns "41 of 78 candles", the detail that follows `SHORT_HISTORY_TITLE`. */
export function formatHistoryProgress(closedCandleCount: number): string {
  return `${closedCandleCount} of ${MIN_ANALYSIS_CANDLE_COUNT} candles`;
}

/** Returns the sentences that replace the summary when there are too few candles. */
export function formatShortHistoryMessage(
  closedCandleCount: number,
  { isReplay }: Pick<WordingContext, 'isReplay'>,
): string {
  const requirement = `The cloud and the score need ${MIN_ANALYSIS_CANDLE_COUNT} closed candles`;
  return isReplay
    ? `${requirement}, and the chart has ${closedCandleCount} up to this one. Try a later candle.`
    : `${requirement}, and this chart has ${closedCandleCount} so far. Another timeframe may have enough.`;
}
