import type { Pair, SourceId } from '../engine/instrument';
import type { Quote } from '../engine/quote';
import type { CandleResponse, CandleSeries } from '../engine/series';
import { MINUTE_MS, type Timeframe } from '../engine/timeframe';
import { MarketError } from './MarketError';
import type { Priority, RequestQueue } from './requestQueue';
import type { ServerClock } from './serverClock';

const MAX_CLOCK_ERROR_MS = MINUTE_MS;

export interface SeriesRequest {
  timeframe: Timeframe;
  /** A client continues this series when it comes from the client's own source. */
  cachedSeries: CandleSeries | null;
  getPriority: () => Priority;
}

/** One source behind its request queue. Both fetch methods reject with a `MarketError`. */
export interface SourceClient {
  fetchQuote: (pair: Pair) => Promise<Quote>;
  fetchSeries: (pair: Pair, request: SeriesRequest) => Promise<CandleSeries>;
  endCooldown: () => void;
}

interface CandleRequest {
  queue: RequestQueue;
  clock: ServerClock;
  getPriority: () => Priority;
  send: (signal: AbortSignal, estimatedServerTime: number) => Promise<CandleResponse>;
}

/**
 * Sends a candle request whose range depends on the estimated server time. When the response shows
 * that the estimate was wrong, the range may have missed candles, so the request is repeated once.
 */
export async function requestCandles({
  queue,
  clock,
  getPriority,
  send,
}: CandleRequest): Promise<CandleResponse> {
  const sendRequest = (): Promise<{ response: CandleResponse; clockErrorMs: number }> =>
    queue.enqueueRequest(async (signal) => {
      const estimatedServerTime = clock.getServerTime();
      const response = await send(signal, estimatedServerTime);
      clock.setServerTime(response.serverTime);
      return { response, clockErrorMs: Math.abs(response.serverTime - estimatedServerTime) };
    }, getPriority);

  const { response, clockErrorMs } = await sendRequest();
  return clockErrorMs > MAX_CLOCK_ERROR_MS ? (await sendRequest()).response : response;
}

/**
 * Rejects a response that would corrupt the cache: an empty one, which is valid only for a new
 * listing, or one with a candle that has not opened yet.
 */
export function assertPlausibleCandles(
  source: SourceId,
  { candles, serverTime }: CandleResponse,
  cachedSeries: CandleSeries | null,
): void {
  const lastCandle = candles.at(-1);
  if (!lastCandle && cachedSeries?.closedCandles.length) {
    throw new MarketError('invalid_response', source, 'candles is empty, but cachedSeries is not');
  }
  if (lastCandle && lastCandle.openTime > serverTime + MAX_CLOCK_ERROR_MS) {
    const detail = `openTime=${lastCandle.openTime} is after serverTime=${serverTime}`;
    throw new MarketError('invalid_response', source, detail);
  }
}
