import { describe, expect, test } from 'vitest';

import { GAINING_VALUATION, HIDDEN_AMOUNTS, VISIBLE_AMOUNTS } from '../../test/fixtures/portfolio';
import { buildInstrument, buildPosition } from '../../test/fixtures/userData';
import {
  describePosition,
  describeTotal,
  formatExcludedNote,
  formatPositionDeletion,
  formatSliceName,
  formatSliceShare,
} from './portfolio';

const POSITION = buildPosition({ quantity: 0.5, avgPrice: 50_000, broker: 'Main' });

test('the excluded note counts the positions', () => {
  expect(formatExcludedNote(2)).toBe('Excludes 2 positions without a price.');
});

describe('an allocation slice', () => {
  test('is named after its asset', () => {
    expect(formatSliceName({ instrument: buildInstrument('BTC/USDT') })).toBe('BTC');
  });

  test('is named "Other" when it is the remainder', () => {
    expect(formatSliceName({ instrument: null })).toBe('Other');
  });

  test.each([
    [0.668, '67%'],
    [0.004, '<1%'],
    [0.996, '>99%'],
    [1, '100%'],
  ])('shows the fraction %d as %s', (fraction, expected) => {
    expect(formatSliceShare(fraction)).toBe(expected);
  });
});

describe('formatPositionDeletion', () => {
  test('identifies the position and says that its instrument stays', () => {
    expect(formatPositionDeletion(POSITION, VISIBLE_AMOUNTS)).toBe(
      'The position (0.5 at 50,000.00, Main) is removed from your portfolio. BTC/USDT stays in Markets.',
    );
  });

  test('has no parentheses with hidden amounts and no broker', () => {
    expect(formatPositionDeletion({ ...POSITION, broker: '' }, HIDDEN_AMOUNTS)).toBe(
      'The position is removed from your portfolio. BTC/USDT stays in Markets.',
    );
  });
});

describe('describePosition', () => {
  test('reads out every figure of the row', () => {
    expect(describePosition(POSITION, GAINING_VALUATION, 'live', VISIBLE_AMOUNTS)).toBe(
      'BTC/USDT position, 0.5 at 50,000.00, Main, value 48,706.25 USDT, profit and loss +23,706.25 · +94.8%',
    );
  });

  test('reads out no hidden amount', () => {
    expect(describePosition(POSITION, GAINING_VALUATION, 'live', HIDDEN_AMOUNTS)).toBe(
      'BTC/USDT position, Main, value hidden, profit and loss +94.8%',
    );
  });

  test('says that a price is cached', () => {
    const label = describePosition(POSITION, GAINING_VALUATION, 'cached', VISIBLE_AMOUNTS);

    expect(label).toMatch(/\+94\.8%, cached$/);
  });

  test.each([
    ['loading', 'loading price'],
    ['failed', 'no price'],
    ['not_trading', 'Not trading'],
    ['key_needed', 'key needed'],
  ] as const)('with the price status %s, "%s" replaces the figures', (priceStatus, reason) => {
    expect(describePosition(POSITION, null, priceStatus, VISIBLE_AMOUNTS)).toBe(
      `BTC/USDT position, 0.5 at 50,000.00, Main, ${reason}`,
    );
  });
});

describe('describeTotal', () => {
  test('labels both changes with their period', () => {
    expect(describeTotal(GAINING_VALUATION, VISIBLE_AMOUNTS)).toBe(
      'Total in USDT, value 48,706.25 USDT, 24 hours −620.50 · −1.26%, all time +23,706.25 · +94.83%',
    );
  });

  test('reads out no hidden amount', () => {
    expect(describeTotal(GAINING_VALUATION, HIDDEN_AMOUNTS)).toBe(
      'Total in USDT, value hidden, 24 hours −1.26%, all time +94.83%',
    );
  });

  test('leaves out an unknown day change', () => {
    const valuation = { ...GAINING_VALUATION, dayChange: null, dayChangePct: null };

    expect(describeTotal(valuation, HIDDEN_AMOUNTS)).toBe(
      'Total in USDT, value hidden, all time +94.83%',
    );
  });

  test('says when there is no price', () => {
    expect(describeTotal(null, VISIBLE_AMOUNTS)).toBe('Total in USDT, no price yet');
  });
});
