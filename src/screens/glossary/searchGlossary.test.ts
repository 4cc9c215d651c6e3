import { expect, test } from 'vitest';

import { searchGlossary } from './searchGlossary';

test.each(['Kijun', 'kij', ' KIJUN ', 'kijun-sen', 'Kijun sen', 'base line', 'kijun?'])(
  '"%s" finds Kijun first',
  (query) => {
    expect(searchGlossary(query)[0]).toBe('kijun');
  },
);

test('a match by title comes before a match by another name, and then one in the text', () => {
  expect(searchGlossary('RSI')).toEqual(['rsi', 'divergence', 'score']);
});

test('the calculation is searched too', () => {
  expect(searchGlossary('TradingView')).toEqual(['cloud']);
});

test('the name of a group finds its terms', () => {
  expect(searchGlossary('ichimoku')).toEqual(['tenkan', 'kijun', 'cloud', 'laggingLine']);
});

test('every word of the query must match', () => {
  expect(searchGlossary('kijun fibonacci')).toEqual([]);
});

test('a query is text, not a pattern', () => {
  expect(searchGlossary('[a-z]*')).toEqual([]);
});

test.each(['buy', 'sell', 'will'])('no entry says "%s"', (word) => {
  expect(searchGlossary(word)).toEqual([]);
});
