import { EXCHANGE_IDS, type InstrumentDraft, type SourceId } from '../engine/instrument';
import { isPlausibleFallbackPrice } from '../engine/quote';
import { MarketError } from './MarketError';

export interface FallbackOptions {
  fallbackEnabled: boolean;
  /** Fallback data is compared with this price; null accepts any. */
  lastAcceptedPrice: number | null;
}

interface FallbackRequest<Result> extends FallbackOptions {
  instrument: InstrumentDraft;
  fetchFromSource: (source: SourceId) => Promise<Result>;
  /** Returns null for a result without a price. */
  getPrice: (result: Result) => number | null;
}

async function fetchFromOtherExchanges<Result>({
  instrument,
  lastAcceptedPrice,
  fetchFromSource,
  getPrice,
}: FallbackRequest<Result>): Promise<Result | null> {
  for (const exchangeId of EXCHANGE_IDS.filter((id) => id !== instrument.primarySource)) {
    try {
      const result = await fetchFromSource(exchangeId);
      const price = getPrice(result);
      if (price !== null && isPlausibleFallbackPrice(price, lastAcceptedPrice ?? price)) {
        return result;
      }
    } catch (error) {
      // A MarketError means that this exchange fails too, or lacks the pair: try the next one.
      if (!(error instanceof MarketError)) throw error;
    }
  }
  return null;
}

/**
 * Fetches from the primary source, then from the other exchanges in order. When all fail, it
 * rejects with the primary's error. Stocks, and pairs delisted from their primary, use no fallback.
 */
export async function fetchWithFallback<Result>(request: FallbackRequest<Result>): Promise<Result> {
  const { instrument, fallbackEnabled, fetchFromSource } = request;
  try {
    return await fetchFromSource(instrument.primarySource);
  } catch (primaryError) {
    const canUseFallback =
      fallbackEnabled &&
      instrument.kind === 'crypto' &&
      primaryError instanceof MarketError &&
      primaryError.kind !== 'unknown_symbol';
    const result = canUseFallback ? await fetchFromOtherExchanges(request) : null;
    if (result === null) throw primaryError;
    return result;
  }
}
