import type { Pair } from '../engine/instrument';
import { calculateCost, type Lot } from '../engine/portfolio/lot';
import { calculateValuation } from '../engine/portfolio/valuation';
import type { Locale } from './locale';
import { formatAmount, MISSING_VALUE } from './numbers';
import {
  formatPrecisePnl,
  formatQuantityAtPrice,
  MISSING_CHANGE,
  type FormattedChange,
} from './valuation';

interface PositionPreview {
  holding: string;
  cost: string;
  value: string;
  pnl: FormattedChange;
}

const EMPTY_PREVIEW: PositionPreview = {
  holding: MISSING_VALUE,
  cost: MISSING_VALUE,
  value: MISSING_VALUE,
  pnl: MISSING_CHANGE,
};

/** Formats the editor's preview. It hides no amounts, since the form's fields show them. */
export function formatPositionPreview(
  pair: Pair | null,
  lot: Lot | null,
  price: number | null,
  locale: Locale,
): PositionPreview {
  if (!pair || !lot) return EMPTY_PREVIEW;

  const currency = pair.quote;
  const options = { currency, locale, hideAmounts: false };
  const valuation = price === null ? null : calculateValuation(lot, { price, changePct: null });
  const formatMoney = (amount: number): string =>
    `${formatAmount(amount, currency, locale)} ${currency}`;
  return {
    holding: formatQuantityAtPrice(lot, options),
    cost: formatMoney(calculateCost(lot)),
    value: valuation ? formatMoney(valuation.value) : MISSING_VALUE,
    pnl: formatPrecisePnl(valuation, options),
  };
}
