import {
  getPermissionsAsync,
  IosAuthorizationStatus,
  requestPermissionsAsync,
  PermissionStatus as SystemStatus,
  type NotificationPermissionsStatus,
} from 'expo-notifications';

import type { Notifier, PermissionStatus } from '../../notifications/notifier';
import type { CacheServices } from '../../storage/cache';
import { createNotificationPromptCache } from '../../storage/notificationPromptCache';
import { createChannel, isChannelBlocked } from './channel';

function mapPermission(
  { status, granted, canAskAgain, ios }: NotificationPermissionsStatus,
  hasShownPrompt: boolean,
): PermissionStatus {
  if (status === SystemStatus.GRANTED) return 'granted';
  if (ios?.status === IosAuthorizationStatus.PROVISIONAL) return 'granted';
  if (status === SystemStatus.UNDETERMINED) return 'undetermined';
  // Android 13+ reports `denied` with `canAskAgain` both before the prompt and after one refusal.
  return canAskAgain && !granted && !hasShownPrompt ? 'undetermined' : 'denied';
}

export function createPermissionAccess(
  services: CacheServices,
): Pick<Notifier, 'getPermissionStatus' | 'requestPermission'> {
  const promptCache = createNotificationPromptCache(services);

  async function getPermissionStatus(): Promise<PermissionStatus> {
    if (await isChannelBlocked()) return 'denied';
    const hasShownPrompt = (await promptCache.read()) ?? false;
    return mapPermission(await getPermissionsAsync(), hasShownPrompt);
  }

  async function requestPermission(): Promise<PermissionStatus> {
    // Android shows the prompt only to an app that has a channel.
    await createChannel();
    await requestPermissionsAsync();
    await promptCache.write(true);
    return getPermissionStatus();
  }

  return { getPermissionStatus, requestPermission };
}
