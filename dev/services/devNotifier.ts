import type {
  LocalNotification,
  NotificationTarget,
  Notifier,
  PermissionStatus,
} from '../../src/notifications/notifier';
import { createStore } from '../../src/state/store';
import { isPanelOpen } from '../panel/panelState';
import { simulation } from '../simulation';

/** Newest first. The dev panel lists them. */
export const sentNotifications = createStore<readonly LocalNotification[]>([]);

const tappedTarget = createStore<NotificationTarget | null>(null);

export function tapNotification({ target }: LocalNotification): void {
  tappedTarget.setState({ ...target });
}

function getPermissionStatus(): Promise<PermissionStatus> {
  return Promise.resolve(simulation.getState().isPermissionDenied ? 'denied' : 'granted');
}

export const devNotifier: Notifier = {
  scheduleNotification: (notification) => {
    const others = sentNotifications
      .getState()
      .filter(({ identifier }) => identifier !== notification.identifier);
    sentNotifications.setState([notification, ...others]);
    return Promise.resolve();
  },
  getPermissionStatus,
  requestPermission: getPermissionStatus,
  // The dev panel holds the permission switch.
  openSystemSettings: () => Promise.resolve(isPanelOpen.setState(true)),
  subscribeToTaps: (listener) => tappedTarget.subscribe((target) => target && listener(target)),
};
