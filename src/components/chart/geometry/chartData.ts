import { bisector, max } from 'd3-array';

import { MIN_ANALYSIS_CANDLE_COUNT } from '../../../engine/analysis/analyzeCandles';
import { findAllCrosses, type Cross } from '../../../engine/analysis/cross';
import { findDivergence, type Divergence } from '../../../engine/analysis/divergence';
import { getCloseTime, type Candle } from '../../../engine/candle';
import {
  calculateIchimoku,
  calculateLaggingSpan,
  SPAN_B_PERIOD,
  type Ichimoku,
} from '../../../engine/indicators/ichimoku';
import type { IndicatorSeries } from '../../../engine/indicators/indicatorSeries';
import { calculateRsi } from '../../../engine/indicators/rsi';
import { getAllCandles, type CandleSeries } from '../../../engine/series';
import type { Timeframe } from '../../../engine/timeframe';
import { countSignificantDecimals, countStepDecimals } from '../../../format/numbers';
import { createTimeMarks, type TimeMark } from './timeAxis';

const AXIS_SIGNIFICANT_DIGITS = 5;
const MIN_TRADED_DECIMAL_COUNT = 2;
const DECIMAL_SAMPLE_SIZE = 30;
/** Empty slots after the last candle of a history that is too short for a cloud. */
const MARGIN_SLOT_COUNT = 3;

/** Everything that a chart draws from one series, by bar index. It is independent of the viewport. */
export interface ChartData extends Ichimoku {
  timeframe: Timeframe;
  /** The closed candles and the forming one; never empty. */
  candles: readonly Candle[];
  closedCandles: readonly Candle[];
  laggingSpan: IndicatorSeries;
  rsi: IndicatorSeries;
  crosses: readonly Cross[];
  /** The divergence at the last closed candle. */
  divergence: Divergence | null;
  /** Bar positions on the time axis: the candles, then the projected cloud. */
  slotCount: number;
  timeMarks: readonly TimeMark[];
  /** Decimals of every label and tag on the price axis. */
  priceDecimalCount: number;
}

/** Five significant digits of the last close, but no more decimals than the market trades in. */
function countPriceDecimals(candles: readonly Candle[]): number {
  const closes = candles.slice(-DECIMAL_SAMPLE_SIZE).map(({ close }) => close);
  return Math.min(
    Math.max(MIN_TRADED_DECIMAL_COUNT, max(closes, countStepDecimals)!),
    countSignificantDecimals(closes.at(-1)!, AXIS_SIGNIFICANT_DIGITS),
  );
}

/** Returns the divergence that the analysis reports for the closed candles up to `barIndex`. */
export function findDivergenceAt(
  { closedCandles, rsi }: Pick<ChartData, 'closedCandles' | 'rsi'>,
  barIndex: number,
): Divergence | null {
  const candles = closedCandles.slice(0, barIndex + 1);
  return candles.length < MIN_ANALYSIS_CANDLE_COUNT ? null : findDivergence(candles, rsi);
}

function createChartData(series: CandleSeries): ChartData | null {
  const { timeframe, closedCandles } = series;
  const candles = getAllCandles(series);
  if (candles.length === 0) return null;

  const ichimoku = calculateIchimoku(closedCandles);
  const rsi = calculateRsi(closedCandles);
  const hasCloud = closedCandles.length >= SPAN_B_PERIOD;
  const slotCount = hasCloud ? ichimoku.spanB.length : candles.length + MARGIN_SLOT_COUNT;
  return {
    ...ichimoku,
    timeframe,
    candles,
    closedCandles,
    laggingSpan: calculateLaggingSpan(closedCandles),
    rsi,
    crosses: findAllCrosses(ichimoku),
    divergence: findDivergenceAt({ closedCandles, rsi }, closedCandles.length - 1),
    slotCount,
    timeMarks: createTimeMarks(series, slotCount),
    priceDecimalCount: countPriceDecimals(candles),
  };
}

const chartDataCache = new WeakMap<CandleSeries, ChartData | null>();

/** Returns the memoised chart data of `series`, or null when there are no candles. */
export function getChartData(series: CandleSeries | null): ChartData | null {
  if (!series) return null;
  if (!chartDataCache.has(series)) chartDataCache.set(series, createChartData(series));
  return chartDataCache.get(series) ?? null;
}

const openTimeBisector = bisector((candle: Candle) => candle.openTime);

/**
 * Returns the index of the candle that contains `time`, or of the next candle when `time` lies
 * between two stock sessions. Returns null for a time outside the history.
 */
export function findCandleIndex({ candles, timeframe }: ChartData, time: number): number | null {
  const nextIndex = openTimeBisector.right(candles, time);
  const candle = candles[nextIndex - 1];
  if (!candle) return null;
  if (time < getCloseTime(candle, timeframe)) return nextIndex - 1;
  return nextIndex < candles.length ? nextIndex : null;
}
