import { expect, test } from 'vitest';

import { findFormingStructure, getStructure } from './structure';

function createConditions([cloudPosition, tenkanVsKijun, laggingVsPrice]) {
  return { cloudPosition, tenkanVsKijun, laggingVsPrice };
}

test.each([
  [['above', 'above', 'above'], 'bullish'],
  [['below', 'below', 'below'], 'bearish'],
  [['above', 'equal', 'above'], 'neutral'],
  [['below', 'below', 'above'], 'neutral'],
])('the conditions %j are %s', (values, expected) => {
  expect(getStructure(createConditions(values))).toBe(expected);
});

test.each([
  [['inside', 'above', 'above'], 'bullish', 'cloudPosition'],
  [['above', 'below', 'above'], 'bullish', 'tenkanVsKijun'],
  [['below', 'below', 'equal'], 'bearish', 'laggingVsPrice'],
])('with %j a %s structure is forming and lacks %s', (values, structure, missingCondition) => {
  expect(findFormingStructure(createConditions(values))).toEqual({ structure, missingCondition });
});

test.each([[['above', 'above', 'above']], [['inside', 'above', 'below']]])(
  'with %j no structure is forming',
  (values) => {
    expect(findFormingStructure(createConditions(values))).toBeNull();
  },
);
