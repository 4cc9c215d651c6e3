import { z } from 'zod/v3';

import { TIMEFRAMES } from '../engine/timeframe';

/** `undetermined` means that the system still allows a permission prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The chart that a tap on a notification opens. */
export const notificationTargetSchema = z.object({
  instrumentId: z.string(),
  timeframe: z.enum(TIMEFRAMES),
  /** A time within the event's candle. */
  crosshairTime: z.number(),
});

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface LocalNotification {
  /** Stable per event: sending it again replaces the earlier notification. */
  identifier: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifier {
  /** Shows `notification` immediately. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  openSystemSettings: () => Promise<void>;
  /**
   * Reports each tap once, including the tap that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => () => void;
}
