import { useMemo, useState } from 'react';

import type { ExchangeId, Instrument, InstrumentDraft } from '../../engine/instrument';
import {
  buildSearchIndex,
  isExactPairQuery,
  searchPairs,
  suggestPairs,
  type ListedPair,
} from '../../engine/symbolSearch';
import { COIN_NAMES } from '../../format/coinNames';
import { useSymbolLists } from '../../state/hooks/useSymbolLists';
import { useSetting } from '../../state/hooks/useUserData';

export interface PairSearch {
  lists: ReturnType<typeof useSymbolLists>;
  /** The matches of the query or, for an empty query, popular coins that are not watched yet. */
  results: readonly ListedPair[];
  pressedPair: ListedPair | null;
  /** `pressedPair`, or else the pair that the query names exactly. */
  selectedPair: ListedPair | null;
  draft: InstrumentDraft | null;
  setPressedPair: (pairId: string | null) => void;
  setPreferredSource: (exchangeId: ExchangeId) => void;
}

/** Uses the first of `preferredSources` that lists `pair`, or else the first exchange that does. */
function createPairDraft(
  { base, quote, exchangeIds }: ListedPair,
  preferredSources: readonly ExchangeId[],
): InstrumentDraft {
  const primarySource = preferredSources.find((id) => exchangeIds.includes(id)) ?? exchangeIds[0];
  return { kind: 'crypto', base, quote, primarySource };
}

export function usePairSearch(
  query: string,
  watchedInstruments: readonly Instrument[],
): PairSearch {
  const lists = useSymbolLists();
  const defaultSource = useSetting('defaultSource');
  // A press applies only to the query whose results were shown.
  const [lastPress, setLastPress] = useState<{ query: string; pairId: string | null } | null>(null);
  const [preferredSource, setPreferredSource] = useState(defaultSource);

  const index = useMemo(
    () => buildSearchIndex(lists.symbolsByExchange, COIN_NAMES),
    [lists.symbolsByExchange],
  );
  const results = useMemo(
    () => (query === '' ? suggestPairs(index, watchedInstruments) : searchPairs(index, query)),
    [index, query, watchedInstruments],
  );

  const pressedPairId = lastPress?.query === query ? lastPress.pairId : null;
  const pressedPair = results.find(({ pairId }) => pairId === pressedPairId) ?? null;
  const [firstResult] = results;
  const exactPair = firstResult && isExactPairQuery(query, firstResult) ? firstResult : null;
  const selectedPair = pressedPair ?? exactPair;

  return {
    lists,
    results,
    pressedPair,
    selectedPair,
    draft: selectedPair && createPairDraft(selectedPair, [preferredSource, defaultSource]),
    setPressedPair: (pairId) => setLastPress({ query, pairId }),
    setPreferredSource,
  };
}
