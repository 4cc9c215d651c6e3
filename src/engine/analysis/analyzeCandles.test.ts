import { range } from 'd3-array';
import { expect, test } from 'vitest';

import { ANALYSIS_CASES, createFlatCandles } from '../../../test/fixtures/candles';
import { analyzeCandles } from './analyzeCandles';

/** Rounds every number to 10 significant digits, which removes floating-point error. */
function roundNumbers(result) {
  return JSON.parse(JSON.stringify(result), (_key, value) =>
    typeof value === 'number' ? Number(value.toPrecision(10)) : value,
  );
}

/** A fall, then a rise in whose 12th bar Tenkan (108) first exceeds Kijun (107.5). */
function createRecovery(risingBarCount) {
  return createFlatCandles([...range(200, 100, -1), ...range(101, 101 + risingBarCount)]);
}

test.each(ANALYSIS_CASES)('it reproduces the case: $name', ({ candles, expected }) => {
  expect(roundNumbers(analyzeCandles(candles))).toMatchObject(roundNumbers(expected));
});

test('77 candles are too few', () => {
  expect(analyzeCandles(createFlatCandles(range(1, 78)))).toBeNull();
});

test('100 identical candles are neutral in every respect', () => {
  expect(analyzeCandles(createFlatCandles(Array(100).fill(0.1)))).toMatchObject({
    cloudPosition: 'inside',
    priceVsKijun: 'equal',
    lastCross: null,
    divergence: null,
    divergencePivots: null,
    momentum: 'flat',
    structure: 'neutral',
    rsi: 50,
    atr: 0,
    score: 50,
  });
});

test.each([
  [12, 0],
  [111, 99],
])('after %d rising bars the cross is %d bars ago', (risingBarCount, barsAgo) => {
  expect(analyzeCandles(createRecovery(risingBarCount))?.lastCross).toMatchObject({
    type: 'bull',
    barsAgo,
  });
});

test('a cross 100 bars ago is not reported', () => {
  expect(analyzeCandles(createRecovery(112))?.lastCross).toBeNull();
});

test('the lagging condition compares the last close with the close 26 bars earlier', () => {
  const prices = range(1, 101).with(73, 150);

  expect(analyzeCandles(createFlatCandles(prices))?.laggingVsPrice).toBe('below');
});

test('a steady rise lists the terms of its score of 95', () => {
  expect(analyzeCandles(createFlatCandles(range(1, 101)))).toMatchObject({
    score: 95,
    scoreTerms: { cloud: 15, tenkanVsKijun: 10, priceVsKijun: 10, rsi: 10, divergence: 0 },
  });
});

test('a divergence comes with its two pivots', () => {
  const prices = Array(100).fill(50).with(70, 45).with(90, 44);

  expect(analyzeCandles(createFlatCandles(prices))?.divergencePivots).toMatchObject({
    first: { index: 70, price: 45 },
    second: { index: 90, price: 44 },
  });
});
