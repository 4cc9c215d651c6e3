import { describe, expect, test } from 'vitest';

import { DECIMAL_COMMA_LOCALE } from '../../test/fixtures/locales';
import { GAINING_VALUATION, HIDDEN_AMOUNTS, VISIBLE_AMOUNTS } from '../../test/fixtures/portfolio';
import { formatDayChange, formatPnl, formatQuantityAtPrice, formatValue } from './valuation';

describe('formatValue', () => {
  test('shows a visible amount with two decimals', () => {
    expect(formatValue(48_706.2, VISIBLE_AMOUNTS)).toBe('48,706.20');
  });

  test('keeps the satoshis of an amount in BTC', () => {
    expect(formatValue(0.00123456, { ...VISIBLE_AMOUNTS, currency: 'BTC' })).toBe('0.00123456');
  });

  test.each([1, 1_234_567_890.12])('hides %d behind the same mask', (amount) => {
    expect(formatValue(amount, HIDDEN_AMOUNTS)).toBe('••••');
  });

  test('shows a dash for a missing amount, also when amounts are hidden', () => {
    expect(formatValue(null, HIDDEN_AMOUNTS)).toBe('—');
  });
});

describe('formatQuantityAtPrice', () => {
  test('keeps every digit of the quantity and of a sub-cent price', () => {
    const lot = { quantity: 1234.56789012, avgPrice: 3.8e-10 };

    expect(formatQuantityAtPrice(lot, VISIBLE_AMOUNTS)).toBe('1,234.56789012 at 0.00000000038');
  });

  test('hides the quantity, from which the value could be calculated', () => {
    const lot = { quantity: 0.5, avgPrice: 50_000 };

    expect(formatQuantityAtPrice(lot, HIDDEN_AMOUNTS)).toBe('•••• at 50,000.00');
  });
});

describe('formatPnl', () => {
  test.each([
    { pnl: 23_706.25, pnlPct: 94.825, text: '+23,706.25 · +94.8%', tone: 'gain' },
    { pnl: -1414.4, pnlPct: -8.66, text: '−1,414.40 · −8.7%', tone: 'loss' },
    { pnl: -0.001, pnlPct: -0.001, text: '0.00 · 0.0%', tone: 'neutral' },
    { pnl: 5, pnlPct: 0.001, text: '+5.00 · 0.0%', tone: 'gain' },
    { pnl: -0.001, pnlPct: -50, text: '0.00 · −50.0%', tone: 'loss' },
  ])('"$text" has the $tone tone', ({ pnl, pnlPct, text, tone }) => {
    const valuation = { ...GAINING_VALUATION, pnl, pnlPct };

    expect(formatPnl(valuation, VISIBLE_AMOUNTS)).toEqual({ text, tone });
  });

  test('uses the separators of the device', () => {
    const options = { ...VISIBLE_AMOUNTS, locale: DECIMAL_COMMA_LOCALE };

    expect(formatPnl(GAINING_VALUATION, options).text).toBe('+23.706,25 · +94,8%');
  });

  test('shows only the percentage when amounts are hidden', () => {
    expect(formatPnl(GAINING_VALUATION, HIDDEN_AMOUNTS)).toEqual({ text: '+94.8%', tone: 'gain' });
  });

  test('shows a dash without a price', () => {
    expect(formatPnl(null, VISIBLE_AMOUNTS)).toEqual({ text: '—', tone: 'neutral' });
  });
});

describe('formatDayChange', () => {
  test('has its own sign, apart from the all-time result', () => {
    const change = formatDayChange(GAINING_VALUATION, VISIBLE_AMOUNTS);

    expect(change).toEqual({ text: '−620.50 · −1.26%', tone: 'loss' });
  });

  test('shows a dash for an unknown change', () => {
    const valuation = { ...GAINING_VALUATION, dayChange: null, dayChangePct: null };

    expect(formatDayChange(valuation, VISIBLE_AMOUNTS).text).toBe('—');
  });

  test('shows a dash without a price', () => {
    expect(formatDayChange(null, VISIBLE_AMOUNTS).text).toBe('—');
  });
});
