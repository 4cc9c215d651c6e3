import { sort } from 'd3-array';

import type { SignalEvent } from '../userData';

const MAX_SIGNAL_COUNT = 200;

/** Identifies a notification. Simultaneous events of several timeframes share it. */
export function getSignalKey(
  signal: Pick<SignalEvent, 'instrumentId' | 'kind' | 'candleTime'>,
): string {
  return `signal:${signal.instrumentId}:${signal.kind}:${signal.candleTime}`;
}

/** Keeps the newest 200 events, and any older one that has not been notified yet. */
export function trimSignalLog(signals: readonly SignalEvent[]): SignalEvent[] {
  return sort(signals, ({ candleTime }) => -candleTime).filter(
    ({ notified }, index) => index < MAX_SIGNAL_COUNT || !notified,
  );
}

/** Adds the events that `log` lacks. An event whose key has been notified is not notified again. */
export function appendSignals(
  log: readonly SignalEvent[],
  events: readonly SignalEvent[],
): readonly SignalEvent[] {
  const loggedIds = new Set(log.map(({ id }) => id));
  const notifiedKeys = new Set(log.filter(({ notified }) => notified).map(getSignalKey));
  const newEvents = events
    .filter(({ id }) => !loggedIds.has(id))
    .map((event) => (notifiedKeys.has(getSignalKey(event)) ? { ...event, notified: true } : event));
  return newEvents.length === 0 ? log : trimSignalLog([...log, ...newEvents]);
}
