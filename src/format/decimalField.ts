import type { Locale } from './locale';
import { formatExactNumber } from './numbers';
import { parseDecimal } from './parseDecimal';

/** Within these bounds a product or quotient of two entered values stays finite and above zero. */
export const MIN_ENTERED_VALUE = 1e-18;
export const MAX_ENTERED_VALUE = 1e15;

export type DecimalFieldResult = { value: number; error: null } | { value: null; error: string };

/**
 * Validates a price or quantity field. `fieldName` completes the user's error message:
 * "Enter the <fieldName>."
 */
export function validateDecimalField(
  text: string,
  fieldName: string,
  locale: Locale,
): DecimalFieldResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { value: null, error: `Enter the ${fieldName}.` };

  const unsignedText = trimmedText.replace(/^[-−–]/, '');
  const value = parseDecimal(unsignedText, locale.decimalSeparator);
  if (value === null) {
    const problem = /^[\d\s.,'’]+$/.test(unsignedText) ? 'Check the separators' : 'Use digits only';
    return { value: null, error: `${problem}, as in ${formatExactNumber(1250.75, locale)}.` };
  }
  if (value === 0 || unsignedText !== trimmedText) {
    return { value: null, error: `The ${fieldName} must be above zero.` };
  }
  if (value < MIN_ENTERED_VALUE) return { value: null, error: `The ${fieldName} is too small.` };
  if (value > MAX_ENTERED_VALUE) return { value: null, error: `The ${fieldName} is too large.` };
  return { value, error: null };
}
