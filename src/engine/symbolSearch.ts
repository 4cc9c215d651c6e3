import { ascending } from 'd3-array';

import { EXCHANGE_IDS, getCurrencyRank, type ExchangeId, type Pair } from './instrument';

export const MAX_SEARCH_RESULT_COUNT = 20;
const SUGGESTION_COUNT = 8;

/** These have no trend to analyse, so they are never suggested. */
const STABLECOINS = ['USDT', 'USDC', 'DAI', 'FDUSD', 'PYUSD'];

/** Whitespace, zero-width characters and the punctuation that people type in or around a pair. */
const SEPARATOR_PATTERN = /[\s\u200B-\u200F/\\\-–—_:.,$]/;

export interface ListedPair extends Pair {
  pairId: string;
  coinName: string | null;
  /** The exchanges that list the pair, in fallback order. */
  exchangeIds: [ExchangeId, ...ExchangeId[]];
}

/** Keys are upper-case and have no separators. A lower rank is listed first. */
interface IndexEntry {
  pair: ListedPair;
  baseKey: string;
  nameKey: string;
  pairKey: string;
  namedPairKey: string;
  coinRank: number;
  quoteRank: number;
}

/** Every listed pair once, best known first. */
type SearchIndex = readonly IndexEntry[];

type PairsByExchange = Partial<Record<ExchangeId, ReadonlyMap<string, Pair>>>;

function splitWords(text: string): string[] {
  return text.normalize('NFKC').toUpperCase().split(SEPARATOR_PATTERN).filter(Boolean);
}

function mergeLists(
  pairsByExchange: PairsByExchange,
  coinNames: ReadonlyMap<string, string>,
): ListedPair[] {
  const pairsById = new Map<string, ListedPair>();
  for (const exchangeId of EXCHANGE_IDS) {
    pairsByExchange[exchangeId]?.forEach(({ base, quote }, pairId) => {
      const pair = pairsById.get(pairId);
      if (pair) {
        pair.exchangeIds.push(exchangeId);
      } else {
        const coinName = coinNames.get(base) ?? null;
        pairsById.set(pairId, { pairId, base, quote, coinName, exchangeIds: [exchangeId] });
      }
    });
  }
  return [...pairsById.values()];
}

function compareEntries(left: IndexEntry, right: IndexEntry): number {
  return (
    left.coinRank - right.coinRank ||
    ascending(left.baseKey, right.baseKey) ||
    left.quoteRank - right.quoteRank ||
    ascending(left.pairKey, right.pairKey)
  );
}

/** `coinNames` maps asset codes to names, best known first. */
export function buildSearchIndex(
  pairsByExchange: PairsByExchange,
  coinNames: ReadonlyMap<string, string>,
): SearchIndex {
  const knownCoins = new Map(
    [...coinNames].map(([base, name], rank) => [base, { rank, key: splitWords(name).join('') }]),
  );
  const entries = mergeLists(pairsByExchange, coinNames).map((pair): IndexEntry => {
    const knownCoin = knownCoins.get(pair.base);
    const baseKey = splitWords(pair.base).join('');
    const nameKey = knownCoin?.key ?? baseKey;
    return {
      pair,
      baseKey,
      nameKey,
      pairKey: baseKey + pair.quote,
      namedPairKey: nameKey + pair.quote,
      coinRank: knownCoin?.rank ?? knownCoins.size,
      quoteRank: getCurrencyRank(pair.quote),
    };
  });
  return entries.sort(compareEntries);
}

/** Returns a lower number for a closer match, or null for none. */
function getMatchRank(entry: IndexEntry, queryKey: string, queryPairId: string): number | null {
  const { pair, baseKey, nameKey, pairKey, namedPairKey } = entry;
  if (!pairKey.includes(queryKey) && !namedPairKey.includes(queryKey)) return null;
  if (pair.pairId === queryPairId) return 0;
  if (baseKey === queryKey || nameKey === queryKey) return 1;
  if (pairKey === queryKey || namedPairKey === queryKey) return 2;
  if (pairKey.startsWith(queryKey) || namedPairKey.startsWith(queryKey)) return 3;
  if (baseKey.includes(queryKey) || nameKey.includes(queryKey)) return 4;
  return pair.quote === queryKey ? 5 : null;
}

/** Returns the closest matches of an asset code, a coin name, or either with a quote currency. */
export function searchPairs(index: SearchIndex, query: string): ListedPair[] {
  const words = splitWords(query);
  if (words.length === 0) return [];
  const queryKey = words.join('');
  const queryPairId = words.join('/');
  const pairsByRank: ListedPair[][] = [];
  for (const entry of index) {
    const rank = getMatchRank(entry, queryKey, queryPairId);
    if (rank !== null) (pairsByRank[rank] ??= []).push(entry.pair);
  }
  return pairsByRank.flat().slice(0, MAX_SEARCH_RESULT_COUNT);
}

/** True when `query` names both the base and the quote of `pair`. */
export function isExactPairQuery(query: string, { base, quote }: Pair): boolean {
  return splitWords(query).join('') === base + quote;
}

/** Returns the most common pair of each of the best-known coins that `watchedPairs` lacks. */
export function suggestPairs(index: SearchIndex, watchedPairs: readonly Pair[]): ListedPair[] {
  const excludedBases = new Set([...STABLECOINS, ...watchedPairs.map(({ base }) => base)]);
  return index
    .map(({ pair }) => pair)
    .filter(({ base, coinName }) => coinName !== null && !excludedBases.has(base))
    .filter(({ base }, pairIndex, pairs) => base !== pairs[pairIndex - 1]?.base)
    .slice(0, SUGGESTION_COUNT);
}
