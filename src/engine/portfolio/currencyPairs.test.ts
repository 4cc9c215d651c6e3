import { expect, test } from 'vitest';

import { buildInstrument } from '../../../test/fixtures/userData';
import { getInstrumentId, type InstrumentDraft } from '../instrument';
import { listCurrencyPairs, type PairDraft } from './currencyPairs';

const SELECTED_PAIR: PairDraft = {
  kind: 'crypto',
  base: 'BTC',
  quote: 'USDT',
  primarySource: 'bybit',
};

function buildSymbolIndex(...pairIds: string[]) {
  return new Map(pairIds.map((id) => [id, { ...buildInstrument(id), tickSize: null }]));
}

function describePairs(pairs: InstrumentDraft[]) {
  return pairs.map((pair) => `${getInstrumentId(pair)} ${pair.primarySource}`);
}

test('without symbol lists, the selected pair and the watched pairs of its coin are offered', () => {
  const watched = [buildInstrument('ETH/USD'), buildInstrument('BTC/EUR')];

  const pairs = listCurrencyPairs(SELECTED_PAIR, watched, {});

  expect(describePairs(pairs)).toEqual(['BTC/USDT bybit', 'BTC/EUR binance']);
});

test('a stock with the ticker of the coin is not offered', () => {
  const pairs = listCurrencyPairs(SELECTED_PAIR, [buildInstrument('BTC')], {});

  expect(describePairs(pairs)).toEqual(['BTC/USDT bybit']);
});

test('listed pairs of other coins are not offered', () => {
  const pairs = listCurrencyPairs(SELECTED_PAIR, [], { okx: buildSymbolIndex('ETH/BTC') });

  expect(describePairs(pairs)).toEqual(['BTC/USDT bybit']);
});

test('a new pair prefers the source of the selected pair', () => {
  const symbols = buildSymbolIndex('BTC/EUR');

  const pairs = listCurrencyPairs(SELECTED_PAIR, [], { binance: symbols, bybit: symbols });

  expect(describePairs(pairs)).toEqual(['BTC/USDT bybit', 'BTC/EUR bybit']);
});

test('a new pair that the selected source lacks uses the first exchange in fallback order', () => {
  const symbols = buildSymbolIndex('BTC/EUR');

  const pairs = listCurrencyPairs(SELECTED_PAIR, [], { kraken: symbols, okx: symbols });

  expect(describePairs(pairs)).toEqual(['BTC/USDT bybit', 'BTC/EUR okx']);
});

test('a new pair is a complete instrument draft', () => {
  const [, newPair] = listCurrencyPairs(SELECTED_PAIR, [], { okx: buildSymbolIndex('BTC/EUR') });

  expect(newPair).toEqual({ kind: 'crypto', base: 'BTC', quote: 'EUR', primarySource: 'okx' });
});

test('a watched pair keeps its own source', () => {
  const watched = [buildInstrument('BTC/EUR', { primarySource: 'kraken' })];

  const pairs = listCurrencyPairs(SELECTED_PAIR, watched, { bybit: buildSymbolIndex('BTC/EUR') });

  expect(describePairs(pairs)).toEqual(['BTC/USDT bybit', 'BTC/EUR kraken']);
});

test('common currencies come first, and the others alphabetically', () => {
  const quotes = ['TRY', 'ETH', 'BTC', 'GBP', 'AUD', 'EUR', 'USDC', 'USD'];
  const bybit = buildSymbolIndex(...quotes.map((quote) => `SOL/${quote}`));

  const pairs = listCurrencyPairs({ ...SELECTED_PAIR, base: 'SOL' }, [], { bybit });

  expect(pairs.map(({ quote }) => quote).join(' ')).toBe('USDT USD USDC EUR GBP BTC ETH AUD TRY');
});
