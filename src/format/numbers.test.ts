import { describe, expect, test } from 'vitest';

import { DECIMAL_COMMA_LOCALE, DECIMAL_POINT_LOCALE as locale } from '../../test/fixtures/locales';
import {
  countStepDecimals,
  formatAmount,
  formatCompactNumber,
  formatDecimalInput,
  formatExactNumber,
  formatPercent,
  formatPrice,
  getChangeTone,
  roundPrice,
} from './numbers';

describe('formatPrice', () => {
  test.each([
    [97_412.5, '97,412.50'],
    [186, '186.00'],
    [2.3104, '2.3104'],
    [1 / 3, '0.333333'],
    [0.00000547, '0.00000547'],
    [3.8e-10, '0.00000000038'],
    [0, '0.00'],
  ])('%d keeps its significant digits as %s', (price, expected) => {
    expect(formatPrice(price, locale)).toBe(expected);
  });

  test.each([
    [2.31, 0.0001, '2.3100'],
    [97_412, 1, '97,412.00'],
    [0.00042, 0.01, '0.00042'],
  ])('%d with a tick size of %d is %s', (price, tickSize, expected) => {
    expect(formatPrice(price, locale, tickSize)).toBe(expected);
  });

  test('it uses the device’s separators', () => {
    expect(formatPrice(1_234_567.8, DECIMAL_COMMA_LOCALE)).toBe('1.234.567,80');
  });

  test.each([null, NaN, Infinity])('%s is a dash', (price) => {
    expect(formatPrice(price, locale)).toBe('—');
  });
});

test.each([
  [97_912.34567, 0.01, 97_912.35],
  [2.3456789, null, 2.34568],
  [0.000005474321, 0.00000001, 0.00000547],
  [0.00000000038, 0.00000001, 0.00000000038],
])('a price of %d with a tick size of %s is rounded to %d', (price, tickSize, expected) => {
  expect(roundPrice(price, tickSize)).toBe(expected);
});

describe('formatAmount', () => {
  test.each([
    [1_234_567_890.123, '1,234,567,890.12'],
    [-12.5, '−12.50'],
    [1e21, '1,000,000,000,000,000,000,000.00'],
  ])('%d USD is %s', (amount, expected) => {
    expect(formatAmount(amount, 'USD', locale)).toBe(expected);
  });

  test.each(['BTC', 'ETH', 'BNB', 'SOL', 'PAXG', 'XAUT'])(
    'an amount in %s keeps 8 decimals',
    (currency) => {
      expect(formatAmount(0.001234567, currency, locale)).toBe('0.00123457');
    },
  );

  test('a signed gain carries a plus', () => {
    expect(formatAmount(7500, 'USDT', locale, { isSigned: true })).toBe('+7,500.00');
  });
});

describe('formatPercent', () => {
  test.each([
    [2.456, '+2.46%'],
    [-3.6, '−3.60%'],
    [0.004, '0.00%'],
    [-0.004, '0.00%'],
    [null, '—'],
  ])('%s is %s', (percent, expected) => {
    expect(formatPercent(percent, locale)).toBe(expected);
  });

  test('a share has neither sign nor decimals', () => {
    expect(formatPercent(66.7, locale, { maxDecimals: 0, isSigned: false })).toBe('67%');
  });
});

test.each([
  [4000, '4,000'],
  [1234.56789012, '1,234.56789012'],
  [0.1 + 0.2, '0.3'],
])('the exact form of %d is %s', (value, expected) => {
  expect(formatExactNumber(value, locale)).toBe(expected);
});

test('the text of a field has no digit grouping', () => {
  expect(formatDecimalInput(50_000.5, DECIMAL_COMMA_LOCALE)).toBe('50000,5');
});

test.each([
  [0, '0'],
  [0.01234, '0.0123'],
  [618.4, '618'],
  [1000, '1K'],
  [999_999, '1M'],
  [12_340_000, '12.3M'],
  [2.5e9, '2.5B'],
  [7.891e12, '7.89T'],
])('a volume of %d is %s', (volume, expected) => {
  expect(formatCompactNumber(volume, locale)).toBe(expected);
});

test.each([
  [1e7, 0],
  [0.25, 2],
  [1e-11, 11],
])('a step of %d needs %d decimals', (step, expected) => {
  expect(countStepDecimals(step)).toBe(expected);
});

test.each([
  ['+1.00%', 'gain'],
  ['−1.00%', 'loss'],
  ['0.00%', 'neutral'],
  ['—', 'neutral'],
])('the tone of %s is %s', (text, expected) => {
  expect(getChangeTone(text)).toBe(expected);
});
