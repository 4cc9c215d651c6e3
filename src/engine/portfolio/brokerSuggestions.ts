import { groups, sort } from 'd3-array';

const MAX_SUGGESTION_COUNT = 5;

function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}

/**
 * Returns up to five distinct `knownNames` that contain `typedText`, most frequent first, ignoring
 * case. A complete name filters nothing, so the other brokers stay one tap away.
 */
export function suggestBrokers(knownNames: readonly string[], typedText: string): string[] {
  const query = normalizeName(typedText);
  const brokers = groups(knownNames, normalizeName)
    .filter(([key]) => key !== '')
    .map(([key, spellings]) => ({ key, name: spellings[0]!, useCount: spellings.length }));
  const isCompleteName = brokers.some(({ key }) => key === query);
  const matches = isCompleteName ? brokers : brokers.filter(({ key }) => key.includes(query));
  return sort(matches, ({ useCount }) => -useCount)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name }) => name);
}
