import type { AllocationSlice } from '../engine/portfolio/allocation';
import type { Valuation } from '../engine/portfolio/valuation';
import type { PriceStatus } from '../engine/quote';
import type { Position } from '../engine/userData';
import { PRICE_PROBLEM_LABELS } from './labels';
import { formatCount } from './text';
import {
  formatDayChange,
  formatPnl,
  formatPrecisePnl,
  formatQuantityAtPrice,
  formatValue,
  type AmountOptions,
} from './valuation';

const SPOKEN_PRICE_STATUSES: Record<PriceStatus, string> = {
  ...PRICE_PROBLEM_LABELS,
  loading: 'loading price',
  live: '',
};

function joinPhrases(phrases: readonly string[]): string {
  return phrases.filter((phrase) => phrase !== '').join(', ');
}

export function formatExcludedNote(excludedCount: number): string {
  return `Excludes ${formatCount(excludedCount, 'position')} without a price.`;
}

export function formatSliceName({ instrument }: Pick<AllocationSlice, 'instrument'>): string {
  return instrument?.base ?? 'Other';
}

/** Returns a whole percentage. A part of the total never reads as 0% or 100%. */
export function formatSliceShare(fraction: number): string {
  const percent = Math.round(fraction * 100);
  if (percent === 0) return '<1%';
  return percent === 100 && fraction < 1 ? '>99%' : `${percent}%`;
}

/** Returns "0.5 at 50,000.00, Main", leaving out a hidden quantity and an empty broker. */
function formatPositionDetails(position: Position, options: AmountOptions): string {
  const lotText = options.hideAmounts ? '' : formatQuantityAtPrice(position, options);
  return joinPhrases([lotText, position.broker]);
}

export function formatPositionDeletion(position: Position, options: AmountOptions): string {
  const details = formatPositionDetails(position, options);
  const subject = details ? `The position (${details})` : 'The position';
  return `${subject} is removed from your portfolio. ${position.instrumentId} stays in Markets.`;
}

function describeValue({ value }: Valuation, options: AmountOptions): string {
  if (options.hideAmounts) return 'value hidden';
  return `value ${formatValue(value, options)} ${options.currency}`;
}

/** Returns the screen reader's label for a position. It has words in place of masks and dashes. */
export function describePosition(
  position: Position,
  valuation: Valuation | null,
  priceStatus: PriceStatus,
  options: AmountOptions,
): string {
  return joinPhrases([
    `${position.instrumentId} position`,
    formatPositionDetails(position, options),
    valuation ? describeValue(valuation, options) : '',
    valuation ? `profit and loss ${formatPnl(valuation, options).text}` : '',
    SPOKEN_PRICE_STATUSES[priceStatus],
  ]);
}

/** Returns the screen reader's label for the total of one currency. */
export function describeTotal(valuation: Valuation | null, options: AmountOptions): string {
  const title = `Total in ${options.currency}`;
  if (!valuation) return `${title}, no price yet`;
  return joinPhrases([
    title,
    describeValue(valuation, options),
    valuation.dayChange === null ? '' : `24 hours ${formatDayChange(valuation, options).text}`,
    `all time ${formatPrecisePnl(valuation, options).text}`,
  ]);
}
