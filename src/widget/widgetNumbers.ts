import type { Locale } from '../format/locale';
import { formatAmount, formatCompactNumber, formatNumber, formatPrice } from '../format/numbers';

/** From this magnitude, a figure drops its decimals. */
const MIN_INTEGER_MAGNITUDE = 1_000;
/** From this magnitude, an amount takes an M, B or T suffix. */
const MIN_COMPACT_MAGNITUDE = 1_000_000;

/** Returns "186.42", "72,861" or "1.23B". */
export function formatShortAmount(
  amount: number | null,
  currency: string,
  locale: Locale,
  { isSigned = false } = {},
): string {
  if (amount === null || Math.abs(amount) < MIN_INTEGER_MAGNITUDE) {
    return formatAmount(amount, currency, locale, { isSigned });
  }
  if (Math.abs(amount) < MIN_COMPACT_MAGNITUDE) {
    return formatNumber(amount, locale, { maxDecimals: 0, isSigned });
  }
  const plusSign = isSigned && amount > 0 ? '+' : '';
  return plusSign + formatCompactNumber(amount, locale);
}

/** Returns "0.00000547", "186.42" or "97,413". */
export function formatShortPrice(price: number | null, locale: Locale): string {
  if (price === null || price < MIN_INTEGER_MAGNITUDE) return formatPrice(price, locale);
  return formatNumber(price, locale, { maxDecimals: 0 });
}
