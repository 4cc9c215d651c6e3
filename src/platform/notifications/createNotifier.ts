import { scheduleNotificationAsync, setNotificationHandler } from 'expo-notifications';
import { Linking } from 'react-native';

import type { LocalNotification, Notifier } from '../../notifications/notifier';
import type { CacheServices } from '../../storage/cache';
import { CHANNEL_ID, createChannel } from './channel';
import { createPermissionAccess } from './permission';
import { subscribeToTaps } from './taps';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { identifier, title, body, target } = notification;
  await createChannel();
  await scheduleNotificationAsync({
    identifier,
    content: { title, body, data: target, sound: true },
    // A trigger that has only `channelId` fires immediately on both platforms.
    trigger: { channelId: CHANNEL_ID },
  });
}

/** Also sets the handler without which a notification is not shown while the app is open. */
export function createNotifier(services: CacheServices): Notifier {
  setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });
  return {
    ...createPermissionAccess(services),
    scheduleNotification,
    openSystemSettings: () => Linking.openSettings(),
    subscribeToTaps: (listener) => subscribeToTaps(listener, services.logError),
  };
}
