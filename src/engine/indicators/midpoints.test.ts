import { array, assert, integer, property, record } from 'fast-check';
import { expect, test } from 'vitest';

import { createFlatCandles } from '../../../test/fixtures/candles';
import { calculateMidpoints } from './midpoints';

function getMidpoint(candles) {
  return (
    (Math.max(...candles.map(({ high }) => high)) + Math.min(...candles.map(({ low }) => low))) / 2
  );
}

test('each midpoint is the mean of the highest and lowest price of its window', () => {
  expect(calculateMidpoints(createFlatCandles([1, 9, 5, 4, 6, 2]), 3)).toEqual([
    null,
    null,
    5,
    6.5,
    5,
    4,
  ]);
});

test('the sliding window agrees with a full scan of every window', () => {
  const candle = record({ high: integer({ min: 20, max: 40 }), low: integer({ min: 1, max: 20 }) });

  assert(
    property(
      array(candle, { minLength: 30, maxLength: 80 }),
      integer({ min: 1, max: 12 }),
      (candles, period) => {
        const expected = candles
          .slice(period - 1)
          .map((_, start) => getMidpoint(candles.slice(start, start + period)));

        expect(calculateMidpoints(candles, period).slice(period - 1)).toEqual(expected);
      },
    ),
  );
});
