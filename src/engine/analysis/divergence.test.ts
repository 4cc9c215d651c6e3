import { range } from 'd3-array';
import { expect, test } from 'vitest';

import { findDivergence } from './divergence';

/** Analyses 60 bars with high 110, low 90 and RSI 50, except at the given indexes. */
function findInBars(barsByIndex) {
  const bars = range(60).map((index) => ({ high: 110, low: 90, rsi: 50, ...barsByIndex[index] }));
  return findDivergence(
    bars,
    bars.map(({ rsi }) => rsi),
  );
}

const firstLow = { low: 85, rsi: 25 };
const secondLow = { low: 80, rsi: 35 };
const firstHigh = { high: 115, rsi: 75 };
const secondHigh = { high: 120, rsi: 65 };

test('a lower price low with a higher RSI low is bullish', () => {
  expect(findInBars({ 30: firstLow, 45: secondLow })).toEqual({
    type: 'bull',
    pivots: { first: { index: 30, price: 85, rsi: 25 }, second: { index: 45, price: 80, rsi: 35 } },
  });
});

test('a higher price high with a lower RSI high is bearish', () => {
  expect(findInBars({ 30: firstHigh, 45: secondHigh })?.type).toBe('bear');
});

test.each([
  { low: 80, rsi: 20 },
  { low: 80, rsi: 25 },
  { low: 85, rsi: 35 },
  { low: 87, rsi: 35 },
])('a second low of %o after 85 with RSI 25 is no divergence', (low) => {
  expect(findInBars({ 30: firstLow, 45: low })).toBeNull();
});

test('only the last two pivots are compared', () => {
  expect(findInBars({ 25: firstLow, 35: { low: 84, rsi: 40 }, 45: secondLow })).toBeNull();
});

test('pivots count from 40 bars back up to 3 bars before the last', () => {
  expect(findInBars({ 20: firstLow, 56: secondLow })?.type).toBe('bull');
});

test('a pivot older than 40 bars does not count', () => {
  expect(findInBars({ 19: firstLow, 45: secondLow })).toBeNull();
});

test('a low with only 2 bars after it is not yet a pivot', () => {
  expect(findInBars({ 30: firstLow, 57: secondLow })).toBeNull();
});

test('a low that is undercut 3 bars later is no pivot', () => {
  expect(findInBars({ 42: firstLow, 45: secondLow })).toBeNull();
});

test('the first of two equal lows is the pivot', () => {
  expect(findInBars({ 30: firstLow, 45: secondLow, 47: secondLow })?.pivots.second.index).toBe(45);
});

test.each([
  [44, 'bull'],
  [46, 'bear'],
])(
  'with a second low at 45 and a second high at %d, the later one gives %s',
  (highIndex, expected) => {
    expect(
      findInBars({ 25: firstLow, 30: firstHigh, 45: secondLow, [highIndex]: secondHigh })?.type,
    ).toBe(expected);
  },
);

test('both kinds ending on the same bar cancel out', () => {
  expect(findInBars({ 25: firstLow, 30: firstHigh, 45: { low: 80, high: 120 } })).toBeNull();
});
