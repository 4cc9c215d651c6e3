import { min, rollup } from 'd3-array';

import { getCloseTime } from '../candle';
import type { CandleSeries } from '../series';
import { TIMEFRAMES, type Timeframe } from '../timeframe';
import type { PriceAlert, UserData } from '../userData';
import { findCrossing, type PriceObservation } from './crossing';

/** Returns the oldest `checkedThrough` of each instrument that has an active alert. */
export function getAlertCheckTimes({ alerts }: UserData): Map<string, number> {
  return rollup(
    alerts.filter(({ state }) => state === 'active'),
    (instrumentAlerts) => min(instrumentAlerts, ({ checkedThrough }) => checkedThrough)!,
    ({ instrumentId }) => instrumentId,
  );
}

/** Returns the next longer timeframe while `seriesList` does not reach back to `checkedThrough`. */
export function findMissingTimeframe(
  seriesList: readonly CandleSeries[],
  checkedThrough: number,
): Timeframe | null {
  const isCovered = seriesList.some(({ closedCandles, formingCandle }) => {
    const firstCandle = closedCandles[0] ?? formingCandle;
    return firstCandle !== null && firstCandle.openTime <= checkedThrough;
  });
  return isCovered ? null : (TIMEFRAMES[seriesList.length] ?? null);
}

/** Returns the time up to which the shortest timeframe that has candles is final. */
function findFinalTime(seriesList: readonly CandleSeries[]): number | null {
  for (const { timeframe, closedCandles, formingCandle } of seriesList) {
    const lastClosedCandle = closedCandles.at(-1);
    if (formingCandle) return formingCandle.openTime;
    if (lastClosedCandle) return getCloseTime(lastClosedCandle, timeframe);
  }
  return null;
}

function checkAlert(alert: PriceAlert, observation: PriceObservation): PriceAlert {
  const crossing = findCrossing(alert, observation);
  if (crossing) {
    return {
      ...alert,
      state: 'triggered',
      triggeredAt: crossing.earliestTime,
      triggerPrice: crossing.price,
      notified: false,
      seen: false,
    };
  }
  if (findMissingTimeframe(observation.seriesList, alert.checkedThrough)) return alert;
  const finalTime = findFinalTime(observation.seriesList) ?? alert.checkedThrough;
  return finalTime > alert.checkedThrough ? { ...alert, checkedThrough: finalTime } : alert;
}

/**
 * Triggers the active alerts that `observations` (by instrument id) show a crossing for, and
 * advances `checkedThrough` of the others. Returns `data` itself when nothing changes.
 */
export function applyPriceObservations(
  data: UserData,
  observations: ReadonlyMap<string, PriceObservation>,
): UserData {
  const alerts = data.alerts.map((alert) => {
    const observation = observations.get(alert.instrumentId);
    return observation && alert.state === 'active' ? checkAlert(alert, observation) : alert;
  });
  return alerts.some((alert, index) => alert !== data.alerts[index]) ? { ...data, alerts } : data;
}
