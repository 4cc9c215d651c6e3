import type { Instrument } from '../../engine/instrument';
import type { CandleSeries } from '../../engine/series';
import { TIMEFRAMES, type Timeframe } from '../../engine/timeframe';
import { findInstrument } from '../../engine/watchlist';
import { toMarketError } from '../../market/MarketError';
import type { Priority } from '../../market/requestQueue';
import { createSeriesCache, pruneSeriesCaches } from '../../storage/seriesCache';
import { createMapStore } from '../mapStore';
import type { ReadableStore } from '../store';
import { isInstrumentCurrent, type MarketContext } from './marketContext';
import { getSeriesEntry, getSeriesKey, type SeriesEntries, type SeriesEntry } from './seriesEntry';
import { isSeriesDue, type SeriesAttempt } from './seriesSchedule';

type SeriesRefresh = (
  instrument: Instrument,
  timeframe: Timeframe,
  priority: Priority,
) => Promise<CandleSeries | null>;

/** The candles of each instrument. No method rejects: a failure is recorded in the entry. */
export interface SeriesStore extends ReadableStore<SeriesEntries> {
  getSeries: (instrumentId: string, timeframe: Timeframe) => CandleSeries | null;
  /** Reads the cached series into the store, once. */
  loadSeries: (instrumentId: string, timeframe: Timeframe) => Promise<void>;
  /** Resolves to the fetched series, or null on failure. A second call joins the pending one. */
  refreshSeries: SeriesRefresh;
  /** Resolves to an up-to-date series, fetched only if one is due, or null on failure. */
  refreshSeriesIfDue: SeriesRefresh;
  /** Lets failed series be requested again without the usual delay. */
  resetRetryDelays: () => void;
  /** Drops the series, in memory and cached, of every instrument outside `instrumentIds`. */
  pruneSeries: (instrumentIds: readonly string[]) => Promise<void>;
}

interface PendingRequest {
  priority: Priority;
  result: Promise<CandleSeries | null>;
}

export function createSeriesStore(context: MarketContext): SeriesStore {
  const { services, clock, gateway, userData } = context;
  const { getState, subscribe, liveEntries, setEntry, deleteEntry } = createMapStore<SeriesEntry>();
  const cacheReads = new Map<string, Promise<void>>();
  const attempts = new Map<string, SeriesAttempt>();
  const pendingRequests = new Map<string, PendingRequest>();

  function getSeries(instrumentId: string, timeframe: Timeframe): CandleSeries | null {
    return getSeriesEntry(liveEntries, instrumentId, timeframe).series;
  }

  async function readCache(instrumentId: string, timeframe: Timeframe): Promise<void> {
    const series = await createSeriesCache(services, instrumentId, timeframe).read();
    if (series && findInstrument(userData.getData(), instrumentId)) {
      setEntry(getSeriesKey(instrumentId, timeframe), { series, error: null });
    }
  }

  function loadSeries(instrumentId: string, timeframe: Timeframe): Promise<void> {
    const key = getSeriesKey(instrumentId, timeframe);
    const cacheRead = cacheReads.get(key) ?? readCache(instrumentId, timeframe);
    cacheReads.set(key, cacheRead);
    return cacheRead;
  }

  async function fetchEntry(
    instrument: Instrument,
    timeframe: Timeframe,
    getPriority: () => Priority,
  ): Promise<SeriesEntry> {
    await loadSeries(instrument.id, timeframe);
    const cachedSeries = getSeries(instrument.id, timeframe);
    try {
      const series = await gateway.fetchSeries(
        instrument,
        { timeframe, cachedSeries, getPriority },
        context.getFallbackOptions(instrument.id),
      );
      return { series, error: null };
    } catch (error) {
      // A request to another source may have replaced `cachedSeries` meanwhile.
      const series = getSeries(instrument.id, timeframe);
      return { series, error: toMarketError(error, instrument.primarySource) };
    }
  }

  async function saveEntry(
    instrument: Instrument,
    timeframe: Timeframe,
    entry: SeriesEntry,
  ): Promise<CandleSeries | null> {
    if (!isInstrumentCurrent(userData, instrument)) return null;
    const key = getSeriesKey(instrument.id, timeframe);
    attempts.set(key, { primarySource: instrument.primarySource, settledAt: Date.now() });
    setEntry(key, entry);
    if (entry.error || !entry.series) return null;
    await createSeriesCache(services, instrument.id, timeframe).write(entry.series);
    return entry.series;
  }

  const refreshSeries: SeriesRefresh = (instrument, timeframe, priority) => {
    const requestKey = `${instrument.primarySource}:${getSeriesKey(instrument.id, timeframe)}`;
    const request: PendingRequest = pendingRequests.get(requestKey) ?? {
      priority,
      result: fetchEntry(instrument, timeframe, () => request.priority)
        .then((entry) => saveEntry(instrument, timeframe, entry))
        .finally(() => pendingRequests.delete(requestKey)),
    };
    pendingRequests.set(requestKey, request);
    if (priority < request.priority) request.priority = priority;
    return request.result;
  };

  const refreshSeriesIfDue: SeriesRefresh = async (instrument, timeframe, priority) => {
    await loadSeries(instrument.id, timeframe);
    const entry = getSeriesEntry(liveEntries, instrument.id, timeframe);
    const isDue = isSeriesDue({
      entry,
      primarySource: instrument.primarySource,
      lastAttempt: attempts.get(getSeriesKey(instrument.id, timeframe)),
      serverTime: clock.getServerTime(),
    });
    if (isDue) return refreshSeries(instrument, timeframe, priority);
    return entry.error ? null : entry.series;
  };

  function resetRetryDelays(): void {
    for (const [key, { error }] of liveEntries) {
      if (error) attempts.delete(key);
    }
  }

  async function pruneSeries(instrumentIds: readonly string[]): Promise<void> {
    const retainedKeys = new Set(
      instrumentIds.flatMap((id) => TIMEFRAMES.map((timeframe) => getSeriesKey(id, timeframe))),
    );
    for (const key of [...cacheReads.keys(), ...liveEntries.keys()]) {
      if (retainedKeys.has(key)) continue;
      cacheReads.delete(key);
      attempts.delete(key);
      deleteEntry(key);
    }
    await pruneSeriesCaches(services, instrumentIds);
  }

  return {
    getState,
    subscribe,
    getSeries,
    loadSeries,
    refreshSeries,
    refreshSeriesIfDue,
    resetRetryDelays,
    pruneSeries,
  };
}
