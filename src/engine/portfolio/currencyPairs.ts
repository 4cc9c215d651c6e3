import { groups, sort } from 'd3-array';

import {
  EXCHANGE_IDS,
  getCurrencyRank,
  type ExchangeId,
  type InstrumentDraft,
  type MarketSymbol,
} from '../instrument';

export type PairDraft = Extract<InstrumentDraft, { kind: 'crypto' }>;

type SymbolsByExchange = Partial<Record<ExchangeId, ReadonlyMap<string, MarketSymbol>>>;

function findListedPairs(
  { base, primarySource }: PairDraft,
  symbolsByExchange: SymbolsByExchange,
): PairDraft[] {
  const exchangeIds = new Set([primarySource, ...EXCHANGE_IDS]);
  return [...exchangeIds].flatMap((exchangeId) =>
    [...(symbolsByExchange[exchangeId]?.values() ?? [])]
      .filter((symbol) => symbol.base === base)
      .map(({ quote }): PairDraft => ({ kind: 'crypto', base, quote, primarySource: exchangeId })),
  );
}

/**
 * Returns one pair for each currency in which the coin of `selectedPair` trades. A watched pair
 * keeps its source. Any other uses the source of `selectedPair` if that lists it, or else the
 * first exchange that does.
 */
export function listCurrencyPairs(
  selectedPair: PairDraft,
  watchedInstruments: readonly InstrumentDraft[],
  symbolsByExchange: SymbolsByExchange,
): InstrumentDraft[] {
  const candidates = [
    ...watchedInstruments.filter(
      ({ kind, base }) => kind === 'crypto' && base === selectedPair.base,
    ),
    selectedPair,
    ...findListedPairs(selectedPair, symbolsByExchange),
  ];
  return sort(
    groups(candidates, ({ quote }) => quote).map(([, pairs]) => pairs[0]!),
    ({ quote }) => getCurrencyRank(quote),
    ({ quote }) => quote,
  );
}
