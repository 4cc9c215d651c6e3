import type {
  LocalNotification,
  NotificationTarget,
  Notifier,
  PermissionStatus,
} from '../../src/notifications/notifier';

type TapListener = (target: NotificationTarget) => void;

export class FakeNotifier implements Notifier {
  readonly notifications: LocalNotification[] = [];
  permissionStatus: PermissionStatus = 'granted';
  /** The user's answer to the system prompt. */
  promptAnswer: PermissionStatus = 'granted';
  promptCount = 0;
  settingsOpenCount = 0;
  isSendFailing = false;
  private tapListener: TapListener | null = null;
  private launchTarget: NotificationTarget | null = null;

  async scheduleNotification(notification: LocalNotification) {
    if (this.isSendFailing) throw new Error(`Simulated failure for ${notification.identifier}`);
    this.notifications.push(notification);
  }

  async getPermissionStatus() {
    return this.permissionStatus;
  }

  async requestPermission() {
    this.promptCount++;
    this.permissionStatus = this.promptAnswer;
    return this.permissionStatus;
  }

  async openSystemSettings() {
    this.settingsOpenCount++;
  }

  subscribeToTaps(listener: TapListener) {
    this.tapListener = listener;
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = null;
    return () => {
      this.tapListener = null;
    };
  }

  /** Before the app has subscribed, this is the tap that launches it. */
  tapNotification(target: NotificationTarget) {
    if (this.tapListener) this.tapListener(target);
    else this.launchTarget = target;
  }
}
