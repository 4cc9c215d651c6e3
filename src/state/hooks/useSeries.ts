import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { AnalysisResult } from '../../engine/analysis/analyzeCandles';
import type { CandleSeries } from '../../engine/series';
import type { Timeframe } from '../../engine/timeframe';
import type { MarketErrorKind } from '../../market/MarketError';
import type { SeriesDemand } from '../market/marketPoller';
import { getAnalysis, getSeriesEntry } from '../market/seriesEntry';
import { useStores } from '../StoresProvider';
import { useStoreSelector } from './useStoreSelector';

/** `series` and `errorKind` are both null during the first load. */
export interface SeriesView {
  series: CandleSeries | null;
  /** Null without a series, and with too short a history. */
  analysis: AnalysisResult | null;
  /** Why the primary source failed, when no source answered the last refresh. */
  errorKind: MarketErrorKind | null;
}

/** Reads a series. It is loaded only while a `useSeriesDemand` includes it. */
export function useSeries(instrumentId: string, timeframe: Timeframe): SeriesView {
  return useStoreSelector(useStores().series, (entries) => {
    const { series, error } = getSeriesEntry(entries, instrumentId, timeframe);
    return { series, analysis: getAnalysis(series), errorKind: error?.kind ?? null };
  });
}

/** Keeps the series of `demand` up to date while the screen is focused. Memoise `demand`. */
export function useSeriesDemand(demand: SeriesDemand): void {
  const { poller } = useStores();
  useFocusEffect(useCallback(() => poller.watchSeries(demand), [poller, demand]));
}
