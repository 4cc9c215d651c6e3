import { expect, test } from 'vitest';

import { suggestBrokers } from './brokerSuggestions';

test('the most frequent broker comes first', () => {
  expect(suggestBrokers(['Ledger', 'Main', 'Main'], '')).toEqual(['Main', 'Ledger']);
});

test('names that differ only in case are one suggestion, in the first spelling', () => {
  expect(suggestBrokers(['Main', 'MAIN', 'main'], '')).toEqual(['Main']);
});

test('a position without a broker suggests nothing', () => {
  expect(suggestBrokers(['', 'Main'], '')).toEqual(['Main']);
});

test.each(['led', 'LED', ' edg '])('typing "%s" keeps the names that contain it', (typedText) => {
  expect(suggestBrokers(['Main', 'Ledger'], typedText)).toEqual(['Ledger']);
});

test('a complete name keeps the other suggestions', () => {
  expect(suggestBrokers(['Main', 'Ledger'], 'Ledger')).toEqual(['Main', 'Ledger']);
});

test('there are at most five suggestions', () => {
  expect(suggestBrokers(['A', 'B', 'C', 'D', 'E', 'F'], '')).toEqual(['A', 'B', 'C', 'D', 'E']);
});

test('typing finds a name beyond the five most frequent', () => {
  expect(suggestBrokers(['A', 'B', 'C', 'D', 'E', 'Fund'], 'fu')).toEqual(['Fund']);
});
