import { getSignalKey, trimSignalLog } from '../signals/signalLog';
import type { PriceAlert, UserData } from '../userData';

// An event is a triggered alert or a signal.

export type TriggeredAlert = PriceAlert & { triggeredAt: number };

export function isTriggeredAlert(alert: PriceAlert): alert is TriggeredAlert {
  return alert.state === 'triggered' && alert.triggeredAt !== null;
}

/** Identifies a notification. Each arming of an alert has its own. */
export function getAlertKey({ id, armedAt }: PriceAlert): string {
  return `alert:${id}:${armedAt}`;
}

/** Marks the events whose notification key is in `keys`, then trims the signal log. */
export function markEventsNotified(data: UserData, keys: ReadonlySet<string>): UserData {
  const alerts = data.alerts.map((alert) =>
    keys.has(getAlertKey(alert)) ? { ...alert, notified: true } : alert,
  );
  const signals = data.signals.map((signal) =>
    keys.has(getSignalKey(signal)) ? { ...signal, notified: true } : signal,
  );
  return { ...data, alerts, signals: trimSignalLog(signals) };
}

export function getUnseenEventIds({ alerts, signals }: UserData): string[] {
  return [...alerts, ...signals].filter(({ seen }) => !seen).map(({ id }) => id);
}

export function markEventsSeen(data: UserData, eventIds: ReadonlySet<string>): UserData {
  const markEvent = <Event extends { id: string }>(event: Event): Event =>
    eventIds.has(event.id) ? { ...event, seen: true } : event;
  return { ...data, alerts: data.alerts.map(markEvent), signals: data.signals.map(markEvent) };
}
