import { assert, constantFrom, integer, property } from 'fast-check';
import { describe, expect, test } from 'vitest';

import { DECIMAL_COMMA_LOCALE, DECIMAL_POINT_LOCALE } from '../../test/fixtures/locales';
import { formatDecimalInput, formatExactNumber } from './numbers';
import { parseDecimal } from './parseDecimal';

describe.each(['.', ','] as const)('on a device with the decimal separator "%s"', (separator) => {
  test.each([
    ['50000', 50_000],
    ['  42 ', 42],
    ['0.5', 0.5],
    ['0,5', 0.5],
    ['.5', 0.5],
    ['5,', 5],
    ['0.001', 0.001],
    ['0,001', 0.001],
    ['1234,567', 1234.567],
    ['50,000.25', 50_000.25],
    ['50.000,25', 50_000.25],
    ['1,234,567', 1_234_567],
    ['1.234.567', 1_234_567],
    ['1,23,456.5', 123_456.5],
    ['50 000', 50_000],
    ['50\u202f000,5', 50_000.5],
    ['1 000,500', 1000.5],
    ["1'250.75", 1250.75],
    ['1’250’000', 1_250_000],
  ])('"%s" is %d', (text, expected) => {
    expect(parseDecimal(text, separator)).toBe(expected);
  });

  test.each([
    '',
    '.',
    'abc',
    '-5',
    '1e5',
    '0x10',
    '$5',
    '5%',
    '1.5x',
    '1.x5',
    '1,2,3',
    '1..5',
    '1.2,3.4',
    '0,123,456',
    '1,234,56',
    '12,34.5',
    '5 0',
  ])('"%s" is not a number', (text) => {
    expect(parseDecimal(text, separator)).toBeNull();
  });
});

test.each([
  ['50,000', '.', 50_000],
  ['50.000', '.', 50],
  ['50.000', ',', 50_000],
  ['50,000', ',', 50],
] as const)('the device decides that "%s" with "%s" is %d', (text, separator, expected) => {
  expect(parseDecimal(text, separator)).toBe(expected);
});

test('text of 64 characters is accepted', () => {
  expect(parseDecimal('1'.padStart(64, '0'), '.')).toBe(1);
});

test('text longer than 64 characters is refused', () => {
  expect(parseDecimal('1'.repeat(65), '.')).toBeNull();
});

test('a formatted number parses back to the same value', () => {
  const locales = constantFrom(DECIMAL_POINT_LOCALE, DECIMAL_COMMA_LOCALE);
  const formatters = constantFrom(formatDecimalInput, formatExactNumber);

  assert(
    property(
      integer({ min: 1 }),
      integer({ min: -18, max: 5 }),
      locales,
      formatters,
      (digits, exponent, locale, formatValue) => {
        const value = Number(`${digits}e${exponent}`);

        expect(parseDecimal(formatValue(value, locale), locale.decimalSeparator)).toBe(value);
      },
    ),
  );
});
