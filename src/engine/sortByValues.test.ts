import { expect, test } from 'vitest';

import { sortByValues } from './sortByValues';

test('the item with the highest value comes first', () => {
  expect(sortByValues(['BTC', 'ETH', 'SOL'], [-2, 10, 9])).toEqual(['ETH', 'SOL', 'BTC']);
});

test('items without a value follow a negative one', () => {
  expect(sortByValues(['BTC', 'ETH', 'SOL'], [null, null, -50])).toEqual(['SOL', 'BTC', 'ETH']);
});

test('items with equal values keep their order', () => {
  expect(sortByValues(['SOL', 'BTC', 'ETH'], [5, 5, 5])).toEqual(['SOL', 'BTC', 'ETH']);
});
