import { getPairId, type Pair } from '../engine/instrument';
import { isUnknownSymbolError } from './MarketError';
import type { SourceClient } from './sourceClient';

/**
 * The symbol list can show a delisting a day after the ticker does. The returned client reports
 * every failure of such a pair as the delisting, so that an outage does not enable fallback for it.
 */
export function trackDelistings(client: SourceClient): SourceClient {
  const delistingErrorsByPairId = new Map<string, unknown>();

  function throwFailure(pair: Pair, error: unknown): never {
    throw delistingErrorsByPairId.get(getPairId(pair)) ?? error;
  }

  return {
    ...client,
    fetchQuote: async (pair) => {
      try {
        const quote = await client.fetchQuote(pair);
        delistingErrorsByPairId.delete(getPairId(pair));
        return quote;
      } catch (error) {
        if (isUnknownSymbolError(error)) delistingErrorsByPairId.set(getPairId(pair), error);
        return throwFailure(pair, error);
      }
    },
    fetchSeries: (pair, request) =>
      client.fetchSeries(pair, request).catch((error: unknown) => throwFailure(pair, error)),
  };
}
