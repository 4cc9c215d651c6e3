import { describe, expect, test } from 'vitest';

import { calculateValuation, sumValuations } from './valuation';

const LOT = { quantity: 0.5, avgPrice: 50_000 };

describe('calculateValuation', () => {
  test('a price above the average gives a profit', () => {
    const valuation = calculateValuation(LOT, { price: 65_000, changePct: 0 });

    expect(valuation).toMatchObject({ cost: 25_000, value: 32_500, pnl: 7500, pnlPct: 30 });
  });

  test('a price below the average gives a loss', () => {
    const valuation = calculateValuation(LOT, { price: 40_000, changePct: 0 });

    expect(valuation).toMatchObject({ pnl: -5000, pnlPct: -20 });
  });

  test.each([
    [25, 6000],
    [-50, -30_000],
    [0, 0],
  ])('a price change of %d%% is a day change of %d', (changePct, dayChange) => {
    const valuation = calculateValuation(LOT, { price: 60_000, changePct });

    expect(valuation).toMatchObject({ dayChange, dayChangePct: changePct });
  });

  test.each([null, -100, -101])('a changePct of %s leaves the day change unknown', (changePct) => {
    const valuation = calculateValuation(LOT, { price: 60_000, changePct });

    expect(valuation).toMatchObject({ dayChange: null, dayChangePct: null });
  });
});

describe('sumValuations', () => {
  const gain = { cost: 100, value: 400, pnl: 300, pnlPct: 300, dayChange: 200, dayChangePct: 100 };
  const loss = { cost: 150, value: 100, pnl: -50, pnlPct: -33, dayChange: -100, dayChangePct: -50 };

  test('derives the percentages from the summed amounts', () => {
    expect(sumValuations([gain, loss])).toEqual({
      cost: 250,
      value: 500,
      pnl: 250,
      pnlPct: 100,
      dayChange: 100,
      dayChangePct: 25,
    });
  });

  test('skips a position without a price', () => {
    expect(sumValuations([null, gain])).toEqual(gain);
  });

  test('returns null when no position has a price', () => {
    expect(sumValuations([null, null])).toBeNull();
  });

  test('one unknown day change makes that of the sum unknown', () => {
    const withoutDayChange = calculateValuation(LOT, { price: 60_000, changePct: null });

    expect(sumValuations([gain, withoutDayChange])).toMatchObject({
      dayChange: null,
      dayChangePct: null,
    });
  });
});
