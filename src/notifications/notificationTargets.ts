import type { TriggeredAlert } from '../engine/alerts/events';
import { MAX_CANDLE_COUNT } from '../engine/series';
import { TIMEFRAME_INTERVAL_MS, TIMEFRAMES } from '../engine/timeframe';
import type { SignalEvent } from '../engine/userData';
import type { NotificationTarget } from './notifier';

/** Half a series, so that the candle is still in the series when the user taps hours later. */
const MAX_BARS_AGO = MAX_CANDLE_COUNT / 2;

/** Selects the shortest timeframe that shows the crossing at time `now`. */
export function getAlertChartTarget(
  { instrumentId, triggeredAt }: TriggeredAlert,
  now: number,
): NotificationTarget {
  const shortestTimeframe = TIMEFRAMES.find(
    (timeframe) => now - triggeredAt <= MAX_BARS_AGO * TIMEFRAME_INTERVAL_MS[timeframe],
  );
  return { instrumentId, timeframe: shortestTimeframe ?? '1d', crosshairTime: triggeredAt };
}

export function getSignalChartTarget({
  instrumentId,
  timeframe,
  candleTime,
}: SignalEvent): NotificationTarget {
  // `candleTime` is the close time, which already lies in the next candle.
  return { instrumentId, timeframe, crosshairTime: candleTime - TIMEFRAME_INTERVAL_MS[timeframe] };
}
