import { max, rollup } from 'd3-array';

import { getCloseTime } from '../candle';
import type { CandleSeries } from '../series';
import { DAY_MS } from '../timeframe';
import type { SignalCursor, SignalEvent, UserData } from '../userData';
import { detectSignals } from './detectSignals';
import { appendSignals, getSignalKey } from './signalLog';

/** An older event is only logged, so that a return after weeks sends no flood of notifications. */
const MAX_NOTIFIED_AGE_MS = 3 * DAY_MS;

interface ScanResult {
  cursor: SignalCursor;
  events: SignalEvent[];
}

/** Returns the newest `scannedThrough` of each instrument that has a signal cursor. */
export function getSignalScanTimes({ signalCursors }: UserData): Map<string, number> {
  return rollup(
    signalCursors,
    (cursors) => max(cursors, ({ scannedThrough }) => scannedThrough)!,
    ({ instrumentId }) => instrumentId,
  );
}

function scanSeries(cursor: SignalCursor, series: CandleSeries): ScanResult {
  const { instrumentId, timeframe, scannedThrough } = cursor;
  const lastCandle = series.closedCandles.at(-1);
  const lastCloseTime = lastCandle ? getCloseTime(lastCandle, timeframe) : scannedThrough;
  if (lastCloseTime <= scannedThrough) return { cursor, events: [] };

  const events = detectSignals(series, scannedThrough).map((signal) => ({
    ...signal,
    id: `${getSignalKey({ ...signal, instrumentId })}:${timeframe}`,
    instrumentId,
    notified: series.fetchedAt - signal.candleTime > MAX_NOTIFIED_AGE_MS,
    seen: false,
  }));
  return { cursor: { ...cursor, scannedThrough: lastCloseTime }, events };
}

/**
 * Logs the signals in `observations` (series by instrument id) that follow each cursor, and
 * advances the cursor. Returns `data` itself when no candle has closed since.
 */
export function applySeriesObservations(
  data: UserData,
  observations: ReadonlyMap<string, readonly CandleSeries[]>,
): UserData {
  const results = data.signalCursors.map((cursor): ScanResult => {
    const seriesList = observations.get(cursor.instrumentId);
    const series = seriesList?.find(({ timeframe }) => timeframe === cursor.timeframe);
    return series ? scanSeries(cursor, series) : { cursor, events: [] };
  });
  const signalCursors = results.map(({ cursor }) => cursor);
  if (signalCursors.every((cursor, index) => cursor === data.signalCursors[index])) return data;
  const events = results.flatMap((result) => result.events);
  return { ...data, signalCursors, signals: appendSignals(data.signals, events) };
}
