import { expect, test } from 'vitest';

import { buildInstrument } from '../../../test/fixtures/userData';
import { calculateAllocation } from './allocation';
import type { Holding } from './portfolio';
import { calculateValuation } from './valuation';

/** Returns holdings of `COIN1`, `COIN2` and so on. */
function buildHoldings(values: number[]): Holding[] {
  return values.map((price, index) => ({
    instrument: buildInstrument(`COIN${index + 1}/USDT`),
    quote: null,
    valuation: calculateValuation({ quantity: 1, avgPrice: 1 }, { price, changePct: null }),
  }));
}

test('each holding gets its fraction of the total value', () => {
  expect(calculateAllocation(buildHoldings([300, 100]))).toMatchObject([
    { instrument: { base: 'COIN1' }, fraction: 0.75 },
    { instrument: { base: 'COIN2' }, fraction: 0.25 },
  ]);
});

test('a holding without a price gets no slice', () => {
  const unpriced = { instrument: buildInstrument('NEW/USDT'), quote: null, valuation: null };

  const slices = calculateAllocation([...buildHoldings([300]), unpriced]);

  expect(slices).toMatchObject([{ instrument: { base: 'COIN1' }, fraction: 1 }]);
});

test('seven holdings need no remainder', () => {
  const slices = calculateAllocation(buildHoldings([7, 6, 5, 4, 3, 2, 1]));

  expect(slices.slice(6)).toMatchObject([{ instrument: { base: 'COIN7' } }]);
});

test('of eight holdings, the two smallest form the remainder', () => {
  const slices = calculateAllocation(buildHoldings([16, 12, 10, 8, 6, 4, 4, 4]));

  expect(slices.slice(5)).toMatchObject([
    { instrument: { base: 'COIN6' }, fraction: 0.0625 },
    { instrument: null, fraction: 0.125 },
  ]);
});

test.each([0, Infinity])(
  'a total value of %d gives no slice instead of a NaN fraction',
  (value) => {
    expect(calculateAllocation(buildHoldings([value]))).toEqual([]);
  },
);
