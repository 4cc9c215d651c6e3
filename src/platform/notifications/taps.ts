import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

import { notificationTargetSchema, type NotificationTarget } from '../../notifications/notifier';
import type { ErrorLogger } from '../../services';

export function subscribeToTaps(
  listener: (target: NotificationTarget) => void,
  logError: ErrorLogger,
): () => void {
  let lastDeliveryKey: string | null = null;

  function handleResponse({ notification: { request, date } }: NotificationResponse): void {
    // The native module keeps its last response, and would return it to the next subscriber.
    clearLastNotificationResponse();

    // A tap during startup can arrive both as the last response and as an event.
    const deliveryKey = `${request.identifier}@${date}`;
    if (deliveryKey === lastDeliveryKey) return;
    lastDeliveryKey = deliveryKey;

    const result = notificationTargetSchema.safeParse(request.content.data);
    if (result.success) listener(result.data);
    else logError(`Invalid notification target for identifier=${request.identifier}`, result.error);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
