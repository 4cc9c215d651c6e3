import { useMemo } from 'react';

import { findCandleIndex, getChartData } from '../../../components/chart/geometry/chartData';
import { useLocale } from '../../../components/LocaleProvider';
import { analyzeCandles, type AnalysisResult } from '../../../engine/analysis/analyzeCandles';
import type { Candle } from '../../../engine/candle';
import type { Instrument } from '../../../engine/instrument';
import type { Timeframe } from '../../../engine/timeframe';
import type { ItemContext } from '../../../format/analysisItems';
import { useSeries } from '../../../state/hooks/useSeries';

export interface AnalysisSelection {
  instrument: Instrument;
  timeframe: Timeframe;
  /** A time in the candle to analyse. Null, the last closed and the forming candle mean now. */
  replayTime: number | null;
}

export interface AnalysisView {
  /** The closed candles up to the selected one. */
  candles: readonly Candle[];
  /** Null when `candles` is too short. */
  analysis: AnalysisResult | null;
  context: ItemContext;
}

/** Returns the analysis at the selected candle, or null while there is no series. */
export function useAnalysisView({
  instrument,
  timeframe,
  replayTime,
}: AnalysisSelection): AnalysisView | null {
  const locale = useLocale();
  const { series, analysis: currentAnalysis } = useSeries(instrument.id, timeframe);
  const hasSessionGaps = instrument.kind === 'stock';
  const data = getChartData(series);
  const replayIndex = data && replayTime !== null ? findCandleIndex(data, replayTime) : null;

  return useMemo(() => {
    if (!series) return null;
    const { closedCandles } = series;
    const isReplay = replayIndex !== null && replayIndex < closedCandles.length - 1;
    const candles = isReplay ? closedCandles.slice(0, replayIndex + 1) : closedCandles;
    return {
      candles,
      analysis: isReplay ? analyzeCandles(candles) : currentAnalysis,
      context: { timeframe, hasSessionGaps, isReplay, locale },
    };
  }, [series, currentAnalysis, replayIndex, timeframe, hasSessionGaps, locale]);
}
