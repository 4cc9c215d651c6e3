import { isSameDay } from 'date-fns/isSameDay';

import type { AlertDraft } from '../engine/alerts/alertEdits';
import type { TriggeredAlert } from '../engine/alerts/events';
import { calculateChangePct } from '../engine/numbers';
import type { Timeframe } from '../engine/timeframe';
import type {
  AlertDirection,
  SignalEvent,
  SignalKind,
  TrendDirection,
  UserData,
} from '../engine/userData';
import { TIMEFRAME_LABELS } from './labels';
import type { Locale } from './locale';
import { formatExactNumber, formatPercent, formatPrice } from './numbers';
import { formatList } from './text';
import { formatDate, formatTimestamp } from './time';

const MOVE_PHRASES: Record<AlertDirection, string> = { above: 'rises above', below: 'falls below' };

const SIGNAL_PHRASES: Record<SignalKind, Record<TrendDirection, string>> = {
  cross: { bull: 'Tenkan crossed above Kijun', bear: 'Tenkan crossed below Kijun' },
  divergence: { bull: 'Bullish RSI divergence', bear: 'Bearish RSI divergence' },
  cloud_break: { bull: 'Closed above the cloud', bear: 'Closed below the cloud' },
};

/** Returns "BTC/USDT above 97,900". */
export function formatAlertTitle(
  { instrumentId, direction, target }: AlertDraft,
  locale: Locale,
): string {
  return `${instrumentId} ${direction} ${formatExactNumber(target, locale)}`;
}

/** Returns "0.50% away". */
export function formatTargetDistance(target: number, price: number, locale: Locale): string {
  const distancePct = Math.abs(calculateChangePct(price, target));
  return `${formatPercent(distancePct, locale, { isSigned: false })} away`;
}

/** Returns "Alerts you once when BTC/USDT rises above 97,900." */
export function formatAlertCondition(
  { instrumentId, direction, target }: AlertDraft,
  locale: Locale,
): string {
  const targetText = formatExactNumber(target, locale);
  return `Alerts you once when ${instrumentId} ${MOVE_PHRASES[direction]} ${targetText}.`;
}

/** Returns "Reached 3,421.90 around 07:15". */
export function formatCrossing(
  { triggerPrice, triggeredAt }: TriggeredAlert,
  tickSize: number | null,
  now: number,
  locale: Locale,
): string {
  const priceText = formatPrice(triggerPrice, locale, tickSize);
  return `Reached ${priceText} around ${formatTimestamp(triggeredAt, now, locale)}`;
}

/** Like `formatCrossing`, for a narrow row: an earlier day reads "Reached 3,421.90 on Jan 8". */
export function formatShortCrossing(
  alert: TriggeredAlert,
  tickSize: number | null,
  now: number,
  locale: Locale,
): string {
  if (isSameDay(alert.triggeredAt, now)) return formatCrossing(alert, tickSize, now, locale);
  const priceText = formatPrice(alert.triggerPrice, locale, tickSize);
  return `Reached ${priceText} on ${formatDate(alert.triggeredAt, now)}`;
}

export function formatSignal({ kind, detail }: Pick<SignalEvent, 'kind' | 'detail'>): string {
  return SIGNAL_PHRASES[kind][detail];
}

/** Returns "4H and 1D". */
export function formatTimeframeList(timeframes: readonly Timeframe[]): string {
  return formatList(timeframes.map((timeframe) => TIMEFRAME_LABELS[timeframe]));
}

/** Returns "Last checked 09:40". */
export function formatCheckStatus(
  { alerts, signalCursors, settings }: UserData,
  now: number,
  locale: Locale,
): string {
  const hasActiveAlert = alerts.some(({ state }) => state === 'active');
  if (!hasActiveAlert && signalCursors.length === 0) return 'Nothing to check';
  if (settings.lastCheckedAt === null) return 'Waiting for the first check';
  return `Last checked ${formatTimestamp(settings.lastCheckedAt, now, locale)}`;
}
