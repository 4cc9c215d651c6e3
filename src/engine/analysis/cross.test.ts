import { expect, test } from 'vitest';

import { findAllCrosses, findLastCross } from './cross';

/** Returns lines with the given values of Tenkan − Kijun, after one bar without a Kijun. */
function createLines(gaps) {
  return { tenkan: [10, ...gaps.map((gap) => 10 + gap)], kijun: [null, ...gaps.map(() => 10)] };
}

test('a cross through equal lines is one cross, at the first bar with the new sign', () => {
  expect(findAllCrosses(createLines([-1, 0, 1, 1]))).toEqual([{ type: 'bull', index: 3 }]);
});

test('touching Kijun and turning back is no cross', () => {
  expect(findAllCrosses(createLines([1, 0, 1]))).toEqual([]);
});

test('leaving equal lines without an earlier sign is no cross', () => {
  expect(findAllCrosses(createLines([0, -1, -1]))).toEqual([]);
});

test('floating-point error creates no cross', () => {
  expect(findAllCrosses(createLines([1, -1e-12, 1]))).toEqual([]);
});

test('crosses on consecutive bars are all found, oldest first', () => {
  expect(findAllCrosses(createLines([1, -1, 1, -1]))).toEqual([
    { type: 'bear', index: 2 },
    { type: 'bull', index: 3 },
    { type: 'bear', index: 4 },
  ]);
});

test('the last cross ignores bars after lastIndex', () => {
  expect(findLastCross(createLines([1, -1, -1, 1]), 3)).toEqual({ type: 'bear', index: 2 });
});
