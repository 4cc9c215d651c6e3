import { expect, test } from 'vitest';

import { DECIMAL_POINT_LOCALE } from '../../test/fixtures/locales';
import { formatShortAmount, formatShortPrice } from './widgetNumbers';

test.each([
  [186.424, 'USD', '186.42'],
  [72_861.45, 'USD', '72,861'],
  [1_234_567_890.12, 'USD', '1.23B'],
  [0.00412, 'BTC', '0.00412'],
  [null, 'USD', '—'],
])('the amount %s %s reads %s', (amount, currency, expected) => {
  expect(formatShortAmount(amount, currency, DECIMAL_POINT_LOCALE)).toBe(expected);
});

test.each([
  [12.5, '+12.50'],
  [-1_414.4, '−1,414'],
  [2_500_000, '+2.5M'],
  [-2_500_000, '−2.5M'],
  [-0.001, '0.00'],
])('the change %s reads %s', (amount, expected) => {
  expect(formatShortAmount(amount, 'USD', DECIMAL_POINT_LOCALE, { isSigned: true })).toBe(expected);
});

test.each([
  [0.00000000038, '0.00000000038'],
  [186.42, '186.42'],
  [97_412.5, '97,413'],
  [null, '—'],
])('the price %s reads %s', (price, expected) => {
  expect(formatShortPrice(price, DECIMAL_POINT_LOCALE)).toBe(expected);
});
