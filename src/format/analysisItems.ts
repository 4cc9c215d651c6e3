import type { AnalysisResult, LastCross } from '../engine/analysis/analyzeCandles';
import { findFormingStructure } from '../engine/analysis/structure';
import { calculateChangePct } from '../engine/numbers';
import type { TrendDirection } from '../engine/userData';
import { getPriceMove, type WordingContext } from './analysisClauses';
import { TREND_ADJECTIVES } from './labels';
import type { Locale } from './locale';
import { formatNumber, formatPercent, type ChangeTone } from './numbers';
import { capitalizeText, formatCount } from './text';

export const ANALYSIS_ITEM_TITLES = {
  structure: 'Structure',
  cloud: 'Cloud',
  kijun: 'Price vs Kijun',
  cross: 'Last cross',
  momentum: 'Momentum',
  divergence: 'RSI divergence',
  score: 'Score',
};

export type AnalysisItemId = keyof typeof ANALYSIS_ITEM_TITLES;

export interface AnalysisItem {
  title: string;
  value: string;
  /** The score is `accent`, because it is neither a gain nor a loss. */
  tone: ChangeTone | 'accent';
  detail: string | null;
}

type ItemState = Omit<AnalysisItem, 'title'>;

export interface ItemContext extends WordingContext {
  locale: Locale;
}

const STATE_TONES = {
  above: 'gain',
  bull: 'gain',
  bullish: 'gain',
  strengthening: 'gain',
  below: 'loss',
  bear: 'loss',
  bearish: 'loss',
  weakening: 'loss',
  inside: 'neutral',
  equal: 'neutral',
  neutral: 'neutral',
  flat: 'neutral',
} as const;

export function formatRsi(rsi: number, locale: Locale): string {
  return formatNumber(rsi, locale, { maxDecimals: 1 });
}

function formatStructureDetail(analysis: AnalysisResult): string {
  if (analysis.structure !== 'neutral') return '3 of 3 signs';
  const forming = findFormingStructure(analysis);
  return forming ? `2 of 3 ${forming.structure} signs` : 'No clear direction';
}

function formatStructureItem(analysis: AnalysisResult): ItemState {
  return {
    value: findFormingStructure(analysis) ? 'Forming' : capitalizeText(analysis.structure),
    tone: STATE_TONES[analysis.structure],
    detail: formatStructureDetail(analysis),
  };
}

function formatCloudItem({ cloudPosition, cloudColor, cloudTwist }: AnalysisResult): ItemState {
  return {
    value: `Price ${cloudPosition}`,
    tone: STATE_TONES[cloudPosition],
    detail: cloudTwist
      ? `Turning ${TREND_ADJECTIVES[cloudTwist]}`
      : `${capitalizeText(TREND_ADJECTIVES[cloudColor])} cloud`,
  };
}

function formatKijunItem(analysis: AnalysisResult, { locale }: ItemContext): ItemState {
  return {
    value: capitalizeText(analysis.priceVsKijun),
    tone: STATE_TONES[analysis.priceVsKijun],
    detail: formatPercent(calculateChangePct(analysis.kijun, analysis.close), locale),
  };
}

function formatDirection(direction: TrendDirection | null): Pick<AnalysisItem, 'value' | 'tone'> {
  if (!direction) return { value: 'None', tone: 'neutral' };
  return { value: capitalizeText(TREND_ADJECTIVES[direction]), tone: STATE_TONES[direction] };
}

function formatCrossDetail({ pct, barsAgo }: LastCross, context: ItemContext): string {
  const ageSuffix = context.isReplay ? 'old' : 'ago';
  const age = barsAgo === 0 ? 'new' : `${formatCount(barsAgo, 'bar')} ${ageSuffix}`;
  return `Gap ${formatPercent(pct, context.locale)} · ${age}`;
}

function formatCrossItem({ lastCross }: AnalysisResult, context: ItemContext): ItemState {
  return {
    ...formatDirection(lastCross && lastCross.type),
    detail: lastCross && formatCrossDetail(lastCross, context),
  };
}

function formatMomentumItem(analysis: AnalysisResult): ItemState {
  const move = getPriceMove(analysis);
  return {
    value: capitalizeText(analysis.momentum),
    tone: STATE_TONES[analysis.momentum],
    detail: move && capitalizeText(`${move.name} ${move.pace}`),
  };
}

function formatDivergenceItem(analysis: AnalysisResult, { locale }: ItemContext): ItemState {
  return {
    ...formatDirection(analysis.divergence),
    detail: `RSI ${formatRsi(analysis.rsi, locale)}`,
  };
}

function formatScoreItem({ score }: AnalysisResult): ItemState {
  return { value: `${score} of 100`, tone: 'accent', detail: null };
}

const ITEM_FORMATTERS = {
  structure: formatStructureItem,
  cloud: formatCloudItem,
  kijun: formatKijunItem,
  cross: formatCrossItem,
  momentum: formatMomentumItem,
  divergence: formatDivergenceItem,
  score: formatScoreItem,
};

/** Returns one row of "What the chart says". */
export function formatAnalysisItem(
  itemId: AnalysisItemId,
  analysis: AnalysisResult,
  context: ItemContext,
): AnalysisItem {
  return { title: ANALYSIS_ITEM_TITLES[itemId], ...ITEM_FORMATTERS[itemId](analysis, context) };
}
