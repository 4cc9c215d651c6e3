import { expect, test } from 'vitest';

import { buildSearchIndex, searchPairs } from '../engine/symbolSearch';
import { COIN_NAMES } from './coinNames';

test('a search for the name of a coin lists that coin first', () => {
  const bases = [...COIN_NAMES.keys()];
  const pairs = new Map(bases.map((base) => [`${base}/EUR`, { base, quote: 'EUR' }]));
  const index = buildSearchIndex({ binance: pairs }, COIN_NAMES);

  const firstResults = [...COIN_NAMES.values()].map((name) => searchPairs(index, name)[0]?.base);

  expect(firstResults).toEqual(bases);
});

test('every key is an upper-case asset code, as the exchanges send it', () => {
  expect([...COIN_NAMES.keys()].filter((base) => !/^[A-Z\d]+$/.test(base))).toEqual([]);
});
