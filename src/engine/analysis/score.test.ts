import { expect, test } from 'vitest';

import { calculateScore, calculateScoreTerms } from './score';

const neutralInputs = {
  cloudPosition: 'inside',
  tenkanVsKijun: 'equal',
  priceVsKijun: 'equal',
  rsi: 50,
  divergence: null,
};

function getScore(overrides) {
  return calculateScore(calculateScoreTerms({ ...neutralInputs, ...overrides }));
}

test.each([
  [{}, 50],
  [{ cloudPosition: 'above' }, 65],
  [{ tenkanVsKijun: 'below' }, 40],
  [{ priceVsKijun: 'above' }, 60],
  [{ rsi: 70 }, 54],
  [{ divergence: 'bear' }, 45],
])('neutral inputs with %o score %d', (overrides, expected) => {
  expect(getScore(overrides)).toBe(expected);
});

test.each([
  [52.5, 51],
  [47.5, 50],
])('an RSI of %d gives half a point, which rounds up to %d', (rsi, expected) => {
  expect(getScore({ rsi })).toBe(expected);
});

test.each([
  ['above', 100, 'bull', 100],
  ['below', 0, 'bear', 0],
])('every input %s reaches the end of the scale', (side, rsi, divergence, expected) => {
  expect(
    getScore({ cloudPosition: side, tenkanVsKijun: side, priceVsKijun: side, rsi, divergence }),
  ).toBe(expected);
});
