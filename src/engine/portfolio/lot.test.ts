import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { calculateCost, mergeLots } from './lot';

test('the cost is the quantity times the average price', () => {
  expect(calculateCost({ quantity: 0.5, avgPrice: 50_000 })).toBe(25_000);
});

describe('mergeLots', () => {
  test('weights the average price by quantity', () => {
    const lot = mergeLots({ quantity: 3, avgPrice: 100 }, { quantity: 1, avgPrice: 200 });

    expect(lot).toEqual({ quantity: 4, avgPrice: 125 });
  });

  test('adds quantities without floating-point error', () => {
    const lot = mergeLots({ quantity: 0.1, avgPrice: 1 }, { quantity: 0.2, avgPrice: 1 });

    expect(lot.quantity).toBe(0.3);
  });

  test('rounds a recurring average to 10 significant digits', () => {
    const lot = mergeLots({ quantity: 2, avgPrice: 50_000 }, { quantity: 1, avgPrice: 60_000 });

    expect(lot.avgPrice).toBe(53_333.33333);
  });

  test('keeps the digits of a sub-cent average', () => {
    const lot = mergeLots(
      { quantity: 1e9, avgPrice: 3.8e-10 },
      { quantity: 1e9, avgPrice: 4.1e-10 },
    );

    expect(lot.avgPrice).toBe(3.95e-10);
  });

  test('preserves the total cost of any two lots', () => {
    const positiveNumber = fc.double({ min: 1e-18, max: 1e15, noNaN: true });
    const lot = fc.record({ quantity: positiveNumber, avgPrice: positiveNumber });

    fc.assert(
      fc.property(lot, lot, (first, second) => {
        const expectedCost = calculateCost(first) + calculateCost(second);
        expect(calculateCost(mergeLots(first, second)) / expectedCost).toBeCloseTo(1, 8);
      }),
    );
  });
});
