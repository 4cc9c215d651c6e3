import { MINUTE_MS } from '../timeframe';
import type { PriceAlert, SignalCursor, UserData } from '../userData';
import { armAlert } from './alertEdits';

/** The clocks of two sources differ by less than this. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/**
 * Moves each `armedAt` and `scannedThrough` that lies in the future back to `serverTime`.
 * Such a time comes from a device clock that was set forward offline, and would suppress events.
 */
export function correctFutureTimes(data: UserData, serverTime: number): UserData {
  const latestValidTime = serverTime + MAX_CLOCK_SKEW_MS;
  const isFutureAlert = ({ state, armedAt }: PriceAlert): boolean =>
    state === 'active' && armedAt > latestValidTime;
  const isFutureCursor = (cursor: SignalCursor): boolean => cursor.scannedThrough > latestValidTime;
  if (!data.alerts.some(isFutureAlert) && !data.signalCursors.some(isFutureCursor)) return data;

  const alerts = data.alerts.map((alert) =>
    isFutureAlert(alert) ? armAlert(alert, serverTime) : alert,
  );
  const signalCursors = data.signalCursors.map((cursor) =>
    isFutureCursor(cursor) ? { ...cursor, scannedThrough: serverTime } : cursor,
  );
  return { ...data, alerts, signalCursors };
}
