import pLimit from 'p-limit';

import { markEventsNotified } from '../../engine/alerts/events';
import type { LocalNotification } from '../../notifications/notifier';
import { buildPendingNotifications } from '../../notifications/pendingNotifications';
import type { CheckContext, CheckDependencies } from './checkContext';
import { getLiveQuote } from './liveQuote';

/**
 * Events are saved first, then sent, then marked. A crash in between loses nothing: the next start
 * sends the same identifier, which replaces the earlier notification.
 */
export function createNotificationSender({
  services,
  userData,
  clock,
  quotes,
}: CheckDependencies): CheckContext['sendPendingNotifications'] {
  const { notifier, locale, logError } = services;
  const runExclusively = pLimit(1);
  /** Handled but not yet marked in storage. While writes fail, these are not sent again. */
  const unmarkedIdentifiers = new Set<string>();

  async function sendNotifications(notifications: readonly LocalNotification[]): Promise<void> {
    const isPermitted = (await notifier.getPermissionStatus()) === 'granted';
    for (const notification of notifications) {
      try {
        // Without permission the event counts as notified, so granting it later sends no backlog.
        if (isPermitted) await notifier.scheduleNotification(notification);
        unmarkedIdentifiers.add(notification.identifier);
      } catch (error) {
        logError(`scheduleNotification failed for identifier=${notification.identifier}`, error);
      }
    }
  }

  async function sendAndMarkEvents(): Promise<void> {
    const notifications = buildPendingNotifications(userData.getData(), {
      getLiveQuote: (instrumentId) => getLiveQuote(quotes, instrumentId),
      now: clock.getServerTime(),
      locale,
    }).filter(({ identifier }) => !unmarkedIdentifiers.has(identifier));
    if (notifications.length > 0) await sendNotifications(notifications);

    if (unmarkedIdentifiers.size === 0) return;
    await userData.updateData((data) => markEventsNotified(data, unmarkedIdentifiers));
    unmarkedIdentifiers.clear();
  }

  return () =>
    runExclusively(sendAndMarkEvents).catch((error: unknown) => {
      logError('sendPendingNotifications failed', error);
    });
}
