import { describe, expect, test } from 'vitest';

import { calculateChangePct, clampValue, compareValues, roundHalfUp } from './numbers';

describe('compareValues', () => {
  test.each([
    [0.1 + 0.2, 0.3],
    [0.3, 0.1 + 0.2],
    [1e12 + 1, 1e12],
    [0, 0],
  ])('%d equals %d within a relative 1e-9', (left, right) => {
    expect(compareValues(left, right)).toBe(0);
  });

  test('the tolerance is relative, so tiny prices still differ', () => {
    expect(compareValues(3.9e-10, 3.8e-10)).toBe(1);
  });

  test('a smaller value compares as -1', () => {
    expect(compareValues(99.999999, 100)).toBe(-1);
  });
});

test.each([
  [2.5, 3],
  [-2.5, -2],
  [2.49, 2],
  [2.4999999999999996, 3],
  [-0.2, 0],
])('roundHalfUp(%d) is %d', (value, expected) => {
  expect(roundHalfUp(value)).toBe(expected);
});

test('a change is a percentage of the first value', () => {
  expect(calculateChangePct(80, 100)).toBe(25);
});

test.each([
  [-1, 0],
  [5, 5],
  [11, 10],
])('clampValue(%d, 0, 10) is %d', (value, expected) => {
  expect(clampValue(value, 0, 10)).toBe(expected);
});
