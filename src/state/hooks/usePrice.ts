import type { SourceId } from '../../engine/instrument';
import type { PriceStatus } from '../../engine/quote';
import type { MarketErrorKind } from '../../market/MarketError';
import { getPriceStatus, getQuoteEntry, type QuoteEntry } from '../market/quoteEntry';
import { useStores } from '../StoresProvider';
import { useStoreSelector } from './useStoreSelector';

/** What a screen shows of a quote. A refresh that changes none of it causes no render. */
export interface PriceView {
  status: PriceStatus;
  price: number | null;
  changePct: number | null;
  tickSize: number | null;
  /** The source that supplied `price`: a fallback when it differs from the primary. */
  source: SourceId | null;
  /** Device time at which a stale price was fetched; null for a live or missing price. */
  cachedAt: number | null;
  /** Why the primary source failed, when no source answered. */
  errorKind: MarketErrorKind | null;
}

function getPriceView(entry: QuoteEntry): PriceView {
  const { quote, error, isStale } = entry;
  return {
    status: getPriceStatus(entry),
    price: quote?.price ?? null,
    changePct: quote?.changePct ?? null,
    tickSize: quote?.tickSize ?? null,
    source: quote?.source ?? null,
    cachedAt: quote && isStale ? quote.fetchedAt : null,
    errorKind: error?.kind ?? null,
  };
}

export function usePrice(instrumentId: string): PriceView {
  return useStoreSelector(useStores().quotes, (entries) =>
    getPriceView(getQuoteEntry(entries, instrumentId)),
  );
}
