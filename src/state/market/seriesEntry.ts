import { analyzeCandles, type AnalysisResult } from '../../engine/analysis/analyzeCandles';
import type { CloudPosition } from '../../engine/analysis/cloud';
import type { CandleSeries } from '../../engine/series';
import { TIMEFRAMES, type Timeframe } from '../../engine/timeframe';
import type { MarketError } from '../../market/MarketError';

/** Both fields are null until the cache or the first request has answered. */
export interface SeriesEntry {
  series: CandleSeries | null;
  /** The cause of the last refresh's failure; null after a success. */
  error: MarketError | null;
}

/** Entries by `getSeriesKey`. */
export type SeriesEntries = ReadonlyMap<string, SeriesEntry>;

const EMPTY_SERIES_ENTRY: SeriesEntry = { series: null, error: null };

export function getSeriesKey(instrumentId: string, timeframe: Timeframe): string {
  return `${timeframe}:${instrumentId}`;
}

export function getSeriesEntry(
  entries: SeriesEntries,
  instrumentId: string,
  timeframe: Timeframe,
): SeriesEntry {
  return entries.get(getSeriesKey(instrumentId, timeframe)) ?? EMPTY_SERIES_ENTRY;
}

const analysisCache = new WeakMap<CandleSeries, AnalysisResult | null>();

/** Returns the memoised analysis of a whole series, so every screen shows the same score. */
export function getAnalysis(series: CandleSeries | null): AnalysisResult | null {
  if (!series) return null;
  if (!analysisCache.has(series)) analysisCache.set(series, analyzeCandles(series.closedCandles));
  return analysisCache.get(series) ?? null;
}

/** Returns the current cloud position of each timeframe that has an analysis. */
export function getCloudPositions(
  entries: SeriesEntries,
  instrumentId: string,
): Partial<Record<Timeframe, CloudPosition>> {
  return Object.fromEntries(
    TIMEFRAMES.map((timeframe) => {
      const { series } = getSeriesEntry(entries, instrumentId, timeframe);
      return [timeframe, getAnalysis(series)?.cloudPosition];
    }),
  );
}
