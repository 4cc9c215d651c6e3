import { isTriggeredAlert } from '../../engine/alerts/events';
import type { PriceAlert } from '../../engine/userData';
import { formatShortCrossing, formatTargetDistance } from '../../format/alertText';
import { PRICE_PROBLEM_LABELS } from '../../format/labels';
import type { Locale } from '../../format/locale';
import { capitalizeText } from '../../format/text';
import type { PriceView } from '../../state/hooks/usePrice';

/** Returns the crossing of a triggered alert, or else the distance to the target. */
export function formatAlertSubtitle(
  alert: PriceAlert,
  { status, price, tickSize }: Pick<PriceView, 'status' | 'price' | 'tickSize'>,
  now: number,
  locale: Locale,
): string {
  if (isTriggeredAlert(alert)) return formatShortCrossing(alert, tickSize, now, locale);
  if (status === 'loading') return 'Loading the price…';
  const phrases = price === null ? [] : [formatTargetDistance(alert.target, price, locale)];
  if (status !== 'live') phrases.push(PRICE_PROBLEM_LABELS[status]);
  return capitalizeText(phrases.join(' · '));
}
