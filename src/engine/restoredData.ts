import { armAlert } from './alerts/alertEdits';
import { syncSignalCursors } from './signals/signalCursors';
import type { UserData } from './userData';

/** Prepares the data of a backup so that nothing from before `serverTime` is reported. */
export function rearmRestoredData(data: UserData, serverTime: number): UserData {
  const alerts = data.alerts.map((alert) =>
    alert.state === 'active' ? armAlert(alert, serverTime) : { ...alert, notified: true },
  );
  const signals = data.signals.map((signal) => ({ ...signal, notified: true }));
  return syncSignalCursors({ ...data, alerts, signals, signalCursors: [] }, serverTime);
}
