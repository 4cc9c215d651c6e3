import type { PriceStatus, Quote } from '../../engine/quote';
import type { MarketError } from '../../market/MarketError';

export interface QuoteEntry {
  /** The last accepted quote; null before the first one. */
  quote: Quote | null;
  /** The cause of the last refresh's failure; null after a success. */
  error: MarketError | null;
  /** True when `quote` exists and its last refresh failed, or it is over 3 minutes old. */
  isStale: boolean;
}

/** Entries by instrument id. */
export type QuoteEntries = ReadonlyMap<string, QuoteEntry>;

const EMPTY_QUOTE_ENTRY: QuoteEntry = { quote: null, error: null, isStale: false };

export function getQuoteEntry(entries: QuoteEntries, instrumentId: string): QuoteEntry {
  return entries.get(instrumentId) ?? EMPTY_QUOTE_ENTRY;
}

export function getPriceStatus({ quote, error, isStale }: QuoteEntry): PriceStatus {
  if (error?.kind === 'invalid_key') return 'key_needed';
  if (error?.kind === 'unknown_symbol') return 'not_trading';
  if (!quote) return error ? 'failed' : 'loading';
  return isStale ? 'cached' : 'live';
}
