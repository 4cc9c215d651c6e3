import type { Locale } from './locale';

export const MISSING_VALUE = '—';
const MINUS_SIGN = '−';

const PRICE_SIGNIFICANT_DIGITS = 6;
/** A double holds 15 decimal digits exactly; later digits are floating-point error. */
const EXACT_SIGNIFICANT_DIGITS = 15;
const MAX_DECIMAL_COUNT = 100;

/** Quote currencies in which 0.01 is a material amount. */
const HIGH_VALUE_CURRENCIES = new Set(['BTC', 'ETH', 'BNB', 'SOL', 'BBSOL', 'OKB', 'PAXG', 'XAUT']);

const COMPACT_UNITS = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

interface NumberOptions {
  maxDecimals: number;
  /** Trailing zeros are removed down to this count. Defaults to `maxDecimals`. */
  minDecimals?: number;
  /** Adds `+` to a positive value. */
  isSigned?: boolean;
}

/** Unlike `toFixed`, never returns an exponent. */
function toPlainDecimal(magnitude: number, decimalCount: number): string {
  return magnitude < 1e21 ? magnitude.toFixed(decimalCount) : BigInt(magnitude).toString();
}

/** Returns a dash for null or a non-finite value, and no sign for a value that rounds to zero. */
export function formatNumber(
  value: number | null,
  locale: Locale,
  { maxDecimals, minDecimals = maxDecimals, isSigned = false }: NumberOptions,
): string {
  if (value === null || !Number.isFinite(value)) return MISSING_VALUE;

  const plainDecimal = toPlainDecimal(Math.abs(value), maxDecimals);
  const [integerDigits = '', fractionDigits = ''] = plainDecimal.split('.');
  const integer = integerDigits.replace(/\B(?=(\d{3})+$)/g, locale.groupingSeparator);
  const fraction = fractionDigits.replace(/0+$/, '').padEnd(minDecimals, '0');
  const digits = fraction ? integer + locale.decimalSeparator + fraction : integer;

  if (Number(plainDecimal) === 0) return digits;
  if (value < 0) return MINUS_SIGN + digits;
  return isSigned ? `+${digits}` : digits;
}

/** Returns the decimal count that shows `digitCount` significant digits of `value`. */
export function countSignificantDecimals(value: number | null, digitCount: number): number {
  if (!value) return 0;
  const integerDigitCount = Math.floor(Math.log10(Math.abs(value))) + 1;
  return Math.min(MAX_DECIMAL_COUNT, Math.max(0, digitCount - integerDigitCount));
}

/** Returns the decimal count that shows every multiple of `step`: 2 for 0.01 and for 0.25. */
export function countStepDecimals(step: number): number {
  const plainDecimal = toPlainDecimal(
    step,
    countSignificantDecimals(step, PRICE_SIGNIFICANT_DIGITS),
  );
  const [, fractionDigits = ''] = plainDecimal.split('.');
  return fractionDigits.replace(/0+$/, '').length;
}

function getPriceDecimals(price: number, tickSize: number | null): NumberOptions {
  if (tickSize !== null && price >= tickSize) {
    return { maxDecimals: Math.max(2, countStepDecimals(tickSize)) };
  }
  const maxDecimals = Math.max(2, countSignificantDecimals(price, PRICE_SIGNIFICANT_DIGITS));
  return { minDecimals: 2, maxDecimals };
}

/**
 * Formats a price with at least 2 decimals. Pass `tickSize` for a traded price, which then keeps a
 * constant width. A calculated price, such as Kijun or ATR, shows up to 6 significant digits.
 */
export function formatPrice(
  price: number | null,
  locale: Locale,
  tickSize: number | null = null,
): string {
  if (price === null) return MISSING_VALUE;
  return formatNumber(price, locale, getPriceDecimals(price, tickSize));
}

/** Rounds a calculated price to the digits that `formatPrice` shows. */
export function roundPrice(price: number, tickSize: number | null): number {
  return Number(price.toFixed(getPriceDecimals(price, tickSize).maxDecimals));
}

/** Shows every digit of a value that the user entered, such as a quantity or a target. */
export function formatExactNumber(value: number | null, locale: Locale): string {
  const maxDecimals = countSignificantDecimals(value, EXACT_SIGNIFICANT_DIGITS);
  return formatNumber(value, locale, { minDecimals: 0, maxDecimals });
}

/** Returns the initial text of a decimal field; `parseDecimal` reads it back. */
export function formatDecimalInput(value: number, locale: Locale): string {
  return formatExactNumber(value, { ...locale, groupingSeparator: '' });
}

/** Formats a sum of money in `currency`, without the currency code. */
export function formatAmount(
  amount: number | null,
  currency: string,
  locale: Locale,
  { isSigned }: Pick<NumberOptions, 'isSigned'> = {},
): string {
  const maxDecimals = HIGH_VALUE_CURRENCIES.has(currency) ? 8 : 2;
  return formatNumber(amount, locale, { minDecimals: 2, maxDecimals, isSigned });
}

/** Formats a value that is already in percent. By default it is signed and has 2 decimals. */
export function formatPercent(
  percent: number | null,
  locale: Locale,
  { maxDecimals = 2, isSigned = true }: Partial<Omit<NumberOptions, 'minDecimals'>> = {},
): string {
  const text = formatNumber(percent, locale, { maxDecimals, isSigned });
  return text === MISSING_VALUE ? text : `${text}%`;
}

/** Formats a volume with 3 significant digits and a K, M, B or T suffix. */
export function formatCompactNumber(value: number, locale: Locale): string {
  const roundedValue = Number(value.toPrecision(3));
  const unit = COMPACT_UNITS.find(({ size }) => Math.abs(roundedValue) >= size);
  const scaledValue = roundedValue / (unit?.size ?? 1);
  const maxDecimals = countSignificantDecimals(scaledValue, 3);
  return formatNumber(scaledValue, locale, { minDecimals: 0, maxDecimals }) + (unit?.suffix ?? '');
}

export type ChangeTone = 'gain' | 'loss' | 'neutral';

/** Reads the tone from the sign of a formatted change, so that colour and sign always agree. */
export function getChangeTone(signedText: string): ChangeTone {
  if (signedText.startsWith('+')) return 'gain';
  return signedText.startsWith(MINUS_SIGN) ? 'loss' : 'neutral';
}
