import { expect, test } from 'vitest';

import { capitalizeText, formatCount, formatList } from './text';

test.each([
  [0, '0 alerts'],
  [1, '1 alert'],
  [2, '2 alerts'],
])('a count of %d reads "%s"', (count, expected) => {
  expect(formatCount(count, 'alert')).toBe(expected);
});

test.each([
  [[], ''],
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('the list %j reads "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test('capitalising changes only the first letter', () => {
  expect(capitalizeText('bearish RSI divergence')).toBe('Bearish RSI divergence');
});
