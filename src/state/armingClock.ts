import { armAlert } from '../engine/alerts/alertEdits';
import { SECOND_MS } from '../engine/timeframe';
import type { UserData } from '../engine/userData';
import { createServerClock, type ServerClock } from '../market/serverClock';
import type { ErrorLogger } from '../services';
import type { UserDataStore } from './userDataStore';

/** Latency, and the skew between two sources, cause a clock error of up to this. */
const CLOCK_TOLERANCE_MS = 10 * SECOND_MS;

export interface ArmingClock extends ServerClock {
  /** Returns the server time for a new `armedAt` or `scannedThrough`. */
  getArmingTime: () => number;
}

function delayArmingTimes(data: UserData, times: readonly number[], delayMs: number): UserData {
  const alerts = data.alerts.map((alert) =>
    alert.state === 'active' && times.includes(alert.armedAt)
      ? armAlert(alert, alert.armedAt + delayMs)
      : alert,
  );
  const signalCursors = data.signalCursors.map((cursor) =>
    times.includes(cursor.scannedThrough)
      ? { ...cursor, scannedThrough: cursor.scannedThrough + delayMs }
      : cursor,
  );
  return { ...data, alerts, signalCursors };
}

/**
 * A slow device clock gives an arming time in the past, so earlier events would be reported. The
 * next response shows the error, and its correction is queued before any check uses that response.
 * `correctFutureTimes` handles a fast clock.
 */
export function createArmingClock(userData: UserDataStore, logError: ErrorLogger): ArmingClock {
  const clock = createServerClock();
  const unverifiedTimes: number[] = [];

  function getArmingTime(): number {
    const armingTime = clock.getServerTime();
    unverifiedTimes.push(armingTime);
    return armingTime;
  }

  function setServerTime(serverTime: number): void {
    const delayMs = serverTime - clock.getServerTime();
    const armingTimes = unverifiedTimes.splice(0);
    clock.setServerTime(serverTime);
    if (armingTimes.length === 0 || delayMs <= CLOCK_TOLERANCE_MS) return;
    userData
      .updateData((data) => delayArmingTimes(data, armingTimes, delayMs))
      .catch((error: unknown) => logError(`delayArmingTimes failed for delayMs=${delayMs}`, error));
  }

  return { ...clock, getArmingTime, setServerTime };
}
