import { expect, test } from 'vitest';

import { DECIMAL_COMMA_LOCALE, DECIMAL_POINT_LOCALE } from '../../test/fixtures/locales';
import { validateDecimalField } from './decimalField';

test.each([
  [' 50,000 ', 50_000],
  ['0.000000000000000001', 1e-18],
  ['1000000000000000', 1e15],
])('"%s" is accepted', (text, value) => {
  expect(validateDecimalField(text, 'price', DECIMAL_POINT_LOCALE)).toEqual({ value, error: null });
});

test.each([
  ['  ', 'Enter the price.'],
  ['0.00', 'The price must be above zero.'],
  ['-5', 'The price must be above zero.'],
  ['−5', 'The price must be above zero.'],
  ['5k', 'Use digits only, as in 1,250.75.'],
  ['$5', 'Use digits only, as in 1,250.75.'],
  ['5-', 'Use digits only, as in 1,250.75.'],
  ['1,2 3', 'Check the separators, as in 1,250.75.'],
  ['0.0000000000000000001', 'The price is too small.'],
  ['1000000000000001', 'The price is too large.'],
])('"%s" gets the message "%s"', (text, error) => {
  expect(validateDecimalField(text, 'price', DECIMAL_POINT_LOCALE)).toEqual({ value: null, error });
});

test('the example uses the device’s separators', () => {
  expect(validateDecimalField('x', 'price', DECIMAL_COMMA_LOCALE).error).toBe(
    'Use digits only, as in 1.250,75.',
  );
});
