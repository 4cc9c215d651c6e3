import { sum } from 'd3-array';

import type { WidgetRow, WidgetTotal } from '../engine/widgetSnapshot';
import type { Locale } from '../format/locale';
import { formatPercent, getChangeTone } from '../format/numbers';
import { formatCount } from '../format/text';
import type { ColoredText, DetailLine, HoldingRow } from './widgetModel';
import { formatShortAmount, formatShortPrice } from './widgetNumbers';

/** The smallest iPhone widget has room for this many lines under the headline. */
const MAX_DETAIL_COUNT = 4;

export const ALL_TIME_LABEL = 'All time';

interface FigureOptions {
  showAmounts: boolean;
  locale: Locale;
}

function createChange(text: string): ColoredText {
  const tone = getChangeTone(text);
  return { text, color: tone === 'neutral' ? 'textMuted' : tone };
}

function createPercentChange(percent: number | null, locale: Locale): ColoredText {
  return createChange(formatPercent(percent, locale, { maxDecimals: 1 }));
}

function createAmountChange(amount: number | null, currency: string, locale: Locale): ColoredText {
  return createChange(formatShortAmount(amount, currency, locale, { isSigned: true }));
}

function createLabel(text: string): ColoredText {
  return { text, color: 'textMuted' };
}

/** Returns the value of `total`, or its all-time percentage when amounts are hidden. */
export function createTotalFigure(
  total: WidgetTotal,
  { showAmounts, locale }: FigureOptions,
): ColoredText {
  if (!showAmounts) return createChange(formatPercent(total.pnlPct, locale));
  return { text: formatShortAmount(total.totalValue, total.currency, locale), color: 'text' };
}

function createChangeLines(
  total: WidgetTotal,
  { showAmounts, locale }: FigureOptions,
): DetailLine[] {
  const dayLine = {
    figure: createPercentChange(total.dayChangePct, locale),
    label: createLabel('24h'),
  };
  const label = createLabel(ALL_TIME_LABEL);
  // With hidden amounts the headline is the all-time figure, so its label comes first.
  if (!showAmounts) return [{ label }, dayLine];
  return [dayLine, { figure: createAmountChange(total.totalPnl, total.currency, locale), label }];
}

function createExclusionLines(excludedCount: number): DetailLine[] {
  if (excludedCount === 0) return [];
  const text = `${formatCount(excludedCount, 'position')} excluded`;
  return [{ label: { text, color: 'warning' } }];
}

/** The last line counts the currencies that exceed `maxLineCount`. */
function createCurrencyLines(
  totals: readonly WidgetTotal[],
  maxLineCount: number,
  options: FigureOptions,
): DetailLine[] {
  const omittedCount = totals.length - maxLineCount;
  return totals.slice(0, maxLineCount).map((total, index) => {
    const suffix = omittedCount > 0 && index === maxLineCount - 1 ? ` · ${omittedCount} more` : '';
    return {
      figure: createTotalFigure(total, options),
      label: createLabel(total.currency + suffix),
    };
  });
}

export function createDetailLines(
  mainTotal: WidgetTotal,
  otherTotals: readonly WidgetTotal[],
  options: FigureOptions,
): DetailLine[] {
  const excludedCount = sum([mainTotal, ...otherTotals], (total) => total.excludedCount);
  const lines = [...createChangeLines(mainTotal, options), ...createExclusionLines(excludedCount)];
  return [...lines, ...createCurrencyLines(otherTotals, MAX_DETAIL_COUNT - lines.length, options)];
}

/** The price names its currency when that differs from `mainCurrency`, which the title names. */
export function createHoldingRow(
  { kind, symbol, currency, price, pnl, pnlPct }: WidgetRow,
  mainCurrency: string,
  { showAmounts, locale }: FigureOptions,
): HoldingRow {
  const priceText = formatShortPrice(price, locale);
  const amounts = showAmounts && pnl !== null ? [createAmountChange(pnl, currency, locale)] : [];
  return {
    key: `${kind}:${symbol}/${currency}`,
    kind,
    symbol,
    monogram: symbol.charAt(0),
    price: currency === mainCurrency ? priceText : `${priceText} ${currency}`,
    pnlFigures: [...amounts, createPercentChange(pnlPct, locale)],
  };
}
