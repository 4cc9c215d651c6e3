import { PRICE_PROBLEM_LABELS } from '../../format/labels';
import type { Locale } from '../../format/locale';
import { formatPercent, formatPrice } from '../../format/numbers';
import type { PriceView } from '../../state/hooks/usePrice';

/** Returns the price for a screen reader: "65,000.00, +2.50%" or "65,000.00, cached". */
export function describePrice(priceView: PriceView, locale: Locale): string {
  const { status, price, changePct, tickSize } = priceView;
  if (status === 'loading') return 'loading price';
  const phrases = price === null ? [] : [formatPrice(price, locale, tickSize)];
  if (status !== 'live') phrases.push(PRICE_PROBLEM_LABELS[status]);
  else if (changePct !== null) phrases.push(formatPercent(changePct, locale));
  return phrases.join(', ');
}
