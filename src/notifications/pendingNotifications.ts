import { group, groups, sort } from 'd3-array';

import { getAlertKey, isTriggeredAlert, type TriggeredAlert } from '../engine/alerts/events';
import type { Quote } from '../engine/quote';
import { getSignalKey } from '../engine/signals/signalLog';
import { TIMEFRAME_INTERVAL_MS } from '../engine/timeframe';
import type { SignalEvent, UserData } from '../engine/userData';
import {
  formatAlertTitle,
  formatCrossing,
  formatSignal,
  formatTimeframeList,
} from '../format/alertText';
import type { Locale } from '../format/locale';
import { formatPrice } from '../format/numbers';
import { formatTimestamp } from '../format/time';
import { getAlertChartTarget, getSignalChartTarget } from './notificationTargets';
import type { LocalNotification } from './notifier';

interface NotificationContext {
  /** Returns null for a stale or missing price. */
  getLiveQuote: (instrumentId: string) => Quote | null;
  now: number;
  locale: Locale;
}

function buildAlertNotification(
  alert: TriggeredAlert,
  { getLiveQuote, now, locale }: NotificationContext,
): LocalNotification {
  const quote = getLiveQuote(alert.instrumentId);
  const crossing = formatCrossing(alert, quote?.tickSize ?? null, now, locale);
  const currentPrice = quote ? ` Now ${formatPrice(quote.price, locale, quote.tickSize)}.` : '';
  return {
    identifier: getAlertKey(alert),
    title: formatAlertTitle(alert, locale),
    body: `${crossing}.${currentPrice}`,
    target: getAlertChartTarget(alert, now),
  };
}

function formatTimeframes(signals: readonly SignalEvent[]): string {
  return formatTimeframeList(signals.map(({ timeframe }) => timeframe));
}

/** `simultaneousSignals` share one key. The notification opens the longest of their timeframes. */
function buildSignalNotification(
  simultaneousSignals: readonly SignalEvent[],
  { getLiveQuote, now, locale }: NotificationContext,
): LocalNotification {
  const signals = sort(simultaneousSignals, ({ timeframe }) => TIMEFRAME_INTERVAL_MS[timeframe]);
  const mainSignal = signals.at(-1)!;
  const { instrumentId, kind, price, candleTime } = mainSignal;
  const sentences = groups(signals, ({ detail }) => detail).map(
    ([detail, events]) => `${formatSignal({ kind, detail })} on ${formatTimeframes(events)}.`,
  );
  const priceText = formatPrice(price, locale, getLiveQuote(instrumentId)?.tickSize);
  const closeSentence = `Price ${priceText} as of ${formatTimestamp(candleTime, now, locale)}.`;
  return {
    identifier: getSignalKey(mainSignal),
    title: `${instrumentId} signal`,
    body: [...sentences, closeSentence].join(' '),
    target: getSignalChartTarget(mainSignal),
  };
}

/** Returns the notifications of the events with `notified: false`: alerts, then signals by time. */
export function buildPendingNotifications(
  data: UserData,
  context: NotificationContext,
): LocalNotification[] {
  const alerts = data.alerts.filter(isTriggeredAlert).filter(({ notified }) => !notified);
  const signals = sort(
    data.signals.filter(({ notified }) => !notified),
    ({ candleTime }) => candleTime,
  );
  const signalGroups = [...group(signals, getSignalKey).values()];
  return [
    ...alerts.map((alert) => buildAlertNotification(alert, context)),
    ...signalGroups.map((signalGroup) => buildSignalNotification(signalGroup, context)),
  ];
}
