import type { SourceId } from '../../engine/instrument';
import { getNextFetchTime } from '../../engine/series';
import { MINUTE_MS, SECOND_MS } from '../../engine/timeframe';
import { isRecent } from '../../market/isRecent';
import type { SeriesEntry } from './seriesEntry';

const MIN_REQUEST_INTERVAL_MS = 30 * SECOND_MS;

export interface SeriesAttempt {
  primarySource: SourceId;
  /** Device time at which the request settled. */
  settledAt: number;
}

interface ScheduleInputs {
  entry: SeriesEntry;
  primarySource: SourceId;
  lastAttempt: SeriesAttempt | undefined;
  serverTime: number;
}

/** A series is due when it is missing or failed, after a source change, and after a candle closes. */
export function isSeriesDue(inputs: ScheduleInputs): boolean {
  const { entry, primarySource, lastAttempt, serverTime } = inputs;
  const hasTriedPrimary = lastAttempt?.primarySource === primarySource;
  if (hasTriedPrimary && isRecent(lastAttempt.settledAt, MIN_REQUEST_INTERVAL_MS)) return false;
  if (!entry.series || entry.error) return true;
  if (!hasTriedPrimary && entry.series.source !== primarySource) return true;
  const isFromFuture = entry.series.fetchedAt > serverTime + MINUTE_MS;
  return isFromFuture || serverTime >= getNextFetchTime(entry.series);
}
