import type { Lot } from '../engine/portfolio/lot';
import type { Valuation } from '../engine/portfolio/valuation';
import type { Locale } from './locale';
import {
  formatAmount,
  formatExactNumber,
  formatPercent,
  formatPrice,
  getChangeTone,
  MISSING_VALUE,
  type ChangeTone,
} from './numbers';

/** Has one length for every value, so it does not reveal a magnitude. */
const HIDDEN_AMOUNT = '••••';

export interface AmountOptions {
  currency: string;
  locale: Locale;
  /** Hides sums of money and quantities. Prices and percentages stay visible. */
  hideAmounts: boolean;
}

export interface FormattedChange {
  text: string;
  tone: ChangeTone;
}

export const MISSING_CHANGE: FormattedChange = { text: MISSING_VALUE, tone: 'neutral' };

/** Returns "48,706.25" without the currency code, the mask, or a dash for null. */
export function formatValue(
  amount: number | null,
  { currency, locale, hideAmounts }: AmountOptions,
): string {
  return hideAmounts && amount !== null ? HIDDEN_AMOUNT : formatAmount(amount, currency, locale);
}

/** Returns "0.5 at 50,000.00", or "•••• at 50,000.00" with hidden amounts. */
export function formatQuantityAtPrice(
  { quantity, avgPrice }: Lot,
  { locale, hideAmounts }: AmountOptions,
): string {
  const quantityText = hideAmounts ? HIDDEN_AMOUNT : formatExactNumber(quantity, locale);
  return `${quantityText} at ${formatPrice(avgPrice, locale)}`;
}

function formatChange(
  amount: number,
  percentText: string,
  { currency, locale, hideAmounts }: AmountOptions,
): FormattedChange {
  const amountText = formatAmount(amount, currency, locale, { isSigned: true });
  const parts = hideAmounts ? [percentText] : [amountText, percentText];
  // One part can round to zero, and lose its sign, while the other does not.
  const signedTone = parts.map(getChangeTone).find((tone) => tone !== 'neutral');
  return { text: parts.join(' · '), tone: signedTone ?? 'neutral' };
}

/** Returns "+23,706.25 · +94.8%", only the percentage with hidden amounts, or a dash for null. */
export function formatPnl(
  valuation: Valuation | null,
  options: AmountOptions,
  percentDecimalCount = 1,
): FormattedChange {
  if (!valuation) return MISSING_CHANGE;
  const percentText = formatPercent(valuation.pnlPct, options.locale, {
    maxDecimals: percentDecimalCount,
  });
  return formatChange(valuation.pnl, percentText, options);
}

/** `formatPnl` with 2 decimals in the percentage, for a total or a preview. */
export function formatPrecisePnl(
  valuation: Valuation | null,
  options: AmountOptions,
): FormattedChange {
  return formatPnl(valuation, options, 2);
}

/** Like `formatPnl`, for the 24 h change: "+928.32 · +1.29%". */
export function formatDayChange(
  valuation: Valuation | null,
  options: AmountOptions,
): FormattedChange {
  if (!valuation || valuation.dayChange === null) return MISSING_CHANGE;
  const percentText = formatPercent(valuation.dayChangePct, options.locale);
  return formatChange(valuation.dayChange, percentText, options);
}
