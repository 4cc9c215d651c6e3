import { isQuoteExpired, type Quote } from '../../engine/quote';
import { getQuoteEntry } from '../market/quoteEntry';
import type { QuoteStore } from '../market/quoteStore';

/** Returns null for a stale or missing price. */
export function getLiveQuote(quotes: QuoteStore, instrumentId: string): Quote | null {
  const { quote, isStale } = getQuoteEntry(quotes.getState(), instrumentId);
  // The timer that sets `isStale` by age does not run in the background.
  return quote && !isStale && !isQuoteExpired(quote, Date.now()) ? quote : null;
}
