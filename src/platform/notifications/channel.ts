import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

export const CHANNEL_ID = 'alerts';

/** Creates the Android channel. A repeated call keeps the user's settings for it. */
export async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Price alerts and signals',
    importance: AndroidImportance.HIGH,
  });
}

/** On Android the user can turn the channel off while the app keeps its permission. */
export async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}
