import type { Instrument } from '../../engine/instrument';
import { isQuoteExpired, type Quote } from '../../engine/quote';
import { toMarketError } from '../../market/MarketError';
import { createQuoteCache } from '../../storage/quoteCache';
import { createMapStore } from '../mapStore';
import type { ReadableStore } from '../store';
import { isInstrumentCurrent, type MarketContext } from './marketContext';
import { getQuoteEntry, type QuoteEntries, type QuoteEntry } from './quoteEntry';
import { addRollingChange, fetchReferenceSeries, loadReferenceSeries } from './rollingChange';
import type { SeriesStore } from './seriesStore';

/** The last price of each instrument. No method rejects: a failure is recorded in the entry. */
export interface QuoteStore extends ReadableStore<QuoteEntries> {
  getQuote: (instrumentId: string) => Quote | null;
  loadCache: () => Promise<void>;
  saveCache: () => Promise<void>;
  /**
   * Resolves to the newly fetched quote, or null when there is none. The calls of one tick share
   * bulk requests, and a second call for an instrument joins the pending one.
   */
  refreshQuote: (instrument: Instrument) => Promise<Quote | null>;
  /** Refreshes each instrument, then saves the cache. */
  refreshQuotes: (instruments: readonly Instrument[]) => Promise<void>;
  markExpiredQuotes: () => void;
  /** Drops the quotes of every instrument outside `instrumentIds`. */
  pruneQuotes: (instrumentIds: readonly string[]) => Promise<void>;
}

/** OKX can return an older ticker after a newer one. */
function isOutOfOrder(quote: Quote, previous: Quote | null): boolean {
  return (
    previous?.source === quote.source &&
    quote.serverTime < previous.serverTime &&
    !isQuoteExpired(previous, Date.now())
  );
}

export function createQuoteStore(context: MarketContext, series: SeriesStore): QuoteStore {
  const { services, clock, gateway, userData } = context;
  const { getState, subscribe, liveEntries, setEntry, deleteEntry } = createMapStore<QuoteEntry>();
  const cache = createQuoteCache(services);
  const pendingRequests = new Map<string, Promise<Quote | null>>();

  const getEntry = (instrumentId: string): QuoteEntry => getQuoteEntry(liveEntries, instrumentId);

  async function loadCache(): Promise<void> {
    const stored = await cache.read();
    if (!stored) return;
    clock.setServerTime(Date.now() + stored.clockOffsetMs);
    for (const { instrumentId, quote } of stored.quotes) {
      setEntry(instrumentId, { quote, error: null, isStale: isQuoteExpired(quote, Date.now()) });
    }
  }

  function saveCache(): Promise<void> {
    const quotes = [...liveEntries].flatMap(([instrumentId, { quote }]) =>
      quote ? [{ instrumentId, quote }] : [],
    );
    return cache.write({ clockOffsetMs: clock.getServerTime() - Date.now(), quotes });
  }

  function updateRollingChange(instrumentId: string): void {
    const entry = getEntry(instrumentId);
    const quote = entry.quote && addRollingChange(entry.quote, instrumentId, series);
    if (quote !== entry.quote) setEntry(instrumentId, { ...entry, quote });
  }

  async function acceptQuote(instrument: Instrument, fetchedQuote: Quote): Promise<Quote | null> {
    await loadReferenceSeries(fetchedQuote, instrument.id, series);
    if (!isInstrumentCurrent(userData, instrument)) return null;
    if (isOutOfOrder(fetchedQuote, getEntry(instrument.id).quote)) return null;
    const quote = addRollingChange(fetchedQuote, instrument.id, series);
    setEntry(instrument.id, { quote, error: null, isStale: false });
    if (services.appLifecycle.isForeground()) {
      void fetchReferenceSeries(fetchedQuote, instrument, series, () =>
        updateRollingChange(instrument.id),
      );
    }
    return quote;
  }

  function recordFailure(instrument: Instrument, error: unknown): null {
    if (!isInstrumentCurrent(userData, instrument)) return null;
    const { quote } = getEntry(instrument.id);
    const marketError = toMarketError(error, instrument.primarySource);
    setEntry(instrument.id, { quote, error: marketError, isStale: quote !== null });
    return null;
  }

  function refreshQuote(instrument: Instrument): Promise<Quote | null> {
    const requestKey = `${instrument.primarySource}:${instrument.id}`;
    const pendingRequest = pendingRequests.get(requestKey);
    if (pendingRequest) return pendingRequest;

    const request = gateway
      .fetchQuote(instrument, context.getFallbackOptions(instrument.id))
      .then(
        (quote) => acceptQuote(instrument, quote),
        (error: unknown) => recordFailure(instrument, error),
      )
      .finally(() => pendingRequests.delete(requestKey));
    pendingRequests.set(requestKey, request);
    return request;
  }

  async function refreshQuotes(instruments: readonly Instrument[]): Promise<void> {
    const quotes = await Promise.all(instruments.map(refreshQuote));
    if (quotes.some((quote) => quote !== null)) await saveCache();
  }

  function markExpiredQuotes(): void {
    for (const [instrumentId, entry] of liveEntries) {
      if (entry.quote && !entry.isStale && isQuoteExpired(entry.quote, Date.now())) {
        setEntry(instrumentId, { ...entry, isStale: true });
      }
    }
  }

  async function pruneQuotes(instrumentIds: readonly string[]): Promise<void> {
    const unusedIds = [...liveEntries.keys()].filter((id) => !instrumentIds.includes(id));
    for (const instrumentId of unusedIds) deleteEntry(instrumentId);
    if (unusedIds.length > 0) await saveCache();
  }

  return {
    getState,
    subscribe,
    getQuote: (instrumentId) => getEntry(instrumentId).quote,
    loadCache,
    saveCache,
    refreshQuote,
    refreshQuotes,
    markExpiredQuotes,
    pruneQuotes,
  };
}
