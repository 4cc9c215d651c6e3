import { getCloseTime, type Candle } from './candle';
import { STOCK_SOURCE_ID, type SourceId } from './instrument';
import { SECOND_MS, TIMEFRAME_INTERVAL_MS, type Timeframe } from './timeframe';

export const MAX_CANDLE_COUNT = 300;

/** A server cache can return an incomplete candle for this long after the candle's close time. */
const SERVER_CACHE_DELAY_MS = 5 * SECOND_MS;

/** The candles of one instrument and timeframe, all from one source, oldest first. */
export interface CandleSeries {
  timeframe: Timeframe;
  source: SourceId;
  closedCandles: readonly Candle[];
  /** Drawn on the chart, but never an input of an indicator, a score or a signal. */
  formingCandle: Candle | null;
  /** Server time of the response. */
  fetchedAt: number;
}

export interface CandleResponse {
  /** Valid candles with unique open times, oldest first. */
  candles: readonly Candle[];
  serverTime: number;
  /** True when the source itself marks the newest candle as incomplete. */
  isLastCandleForming?: boolean;
}

/** Returns the closed candles followed by the forming candle. */
export function getAllCandles({ closedCandles, formingCandle }: CandleSeries): readonly Candle[] {
  return formingCandle ? [...closedCandles, formingCandle] : closedCandles;
}

export function getLatestCandle(series: CandleSeries): Candle | null {
  return series.formingCandle ?? series.closedCandles.at(-1) ?? null;
}

/** Returns the server time from which a fetch yields one more closed candle. */
export function getNextFetchTime({ timeframe, formingCandle, fetchedAt }: CandleSeries): number {
  const intervalMs = TIMEFRAME_INTERVAL_MS[timeframe];
  const openTime =
    formingCandle?.openTime ??
    Math.floor((fetchedAt - SERVER_CACHE_DELAY_MS) / intervalMs) * intervalMs;
  return openTime + intervalMs + SERVER_CACHE_DELAY_MS;
}

/** Returns how many of the newest candles to request so that the response overlaps `series`. */
export function countCandlesToFetch(series: CandleSeries | null, serverTime: number): number {
  const lastClosedCandle = series?.closedCandles.at(-1);
  if (!series || !lastClosedCandle) return MAX_CANDLE_COUNT;
  const elapsedMs = Math.max(0, serverTime - lastClosedCandle.openTime);
  const intervalCount = Math.floor(elapsedMs / TIMEFRAME_INTERVAL_MS[series.timeframe]);
  return Math.min(MAX_CANDLE_COUNT, intervalCount + 2);
}

/** Inserts a flat candle with volume 0 for each interval without trades. */
function fillGaps(candles: readonly Candle[], intervalMs: number): Candle[] {
  const filledCandles: Candle[] = [];
  for (const candle of candles) {
    const previous = filledCandles.at(-1);
    if (previous) {
      const { close } = previous;
      const firstOpenTime = Math.max(
        previous.openTime + intervalMs,
        candle.openTime - MAX_CANDLE_COUNT * intervalMs,
      );
      for (let openTime = firstOpenTime; openTime < candle.openTime; openTime += intervalMs) {
        filledCandles.push({ openTime, open: close, high: close, low: close, close, volume: 0 });
      }
    }
    filledCandles.push(candle);
  }
  return filledCandles;
}

interface SeriesUpdate {
  timeframe: Timeframe;
  source: SourceId;
  /** Closed candles from the same source that `response` continues; empty for a full fetch. */
  cachedCandles: readonly Candle[];
  response: CandleResponse;
}

/** Appends a response to the cached candles. The response wins where the two overlap. */
export function buildSeries({
  timeframe,
  source,
  cachedCandles,
  response,
}: SeriesUpdate): CandleSeries {
  const firstOpenTime = response.candles[0]?.openTime ?? Infinity;
  const mergedCandles = [
    ...cachedCandles.filter((candle) => candle.openTime < firstOpenTime),
    ...response.candles,
  ];
  const continuousCandles =
    source === STOCK_SOURCE_ID
      ? mergedCandles
      : fillGaps(mergedCandles, TIMEFRAME_INTERVAL_MS[timeframe]);
  const candles = continuousCandles.slice(-MAX_CANDLE_COUNT);

  const lastCandle = response.candles.at(-1);
  const isForming =
    lastCandle !== undefined &&
    (response.isLastCandleForming === true ||
      response.serverTime < getCloseTime(lastCandle, timeframe) + SERVER_CACHE_DELAY_MS);

  return {
    timeframe,
    source,
    closedCandles: isForming ? candles.slice(0, -1) : candles,
    formingCandle: isForming ? lastCandle : null,
    fetchedAt: response.serverTime,
  };
}
