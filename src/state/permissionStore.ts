import type { PermissionStatus } from '../notifications/notifier';
import type { Services } from '../services';
import { createStore, type ReadableStore } from './store';

/** The notification permission; null until it has been read. Neither method rejects. */
export interface PermissionStore extends ReadableStore<PermissionStatus | null> {
  refreshStatus: () => Promise<void>;
  /** Shows the system prompt, unless the user has already answered it. Concurrent calls share one. */
  requestPermission: () => Promise<void>;
}

export function createPermissionStore({
  notifier,
  logError,
}: Pick<Services, 'notifier' | 'logError'>): PermissionStore {
  const { getState, setState, subscribe } = createStore<PermissionStatus | null>(null);
  let pendingRequest: Promise<void> | null = null;

  function applyStatus(status: Promise<PermissionStatus>): Promise<void> {
    return status.then(setState, (error: unknown) => {
      logError('Notification permission call failed', error);
    });
  }

  const refreshStatus = (): Promise<void> => applyStatus(notifier.getPermissionStatus());

  async function promptIfUndetermined(): Promise<void> {
    await refreshStatus();
    if (getState() === 'undetermined') await applyStatus(notifier.requestPermission());
    pendingRequest = null;
  }

  return {
    getState,
    subscribe,
    refreshStatus,
    requestPermission: () => (pendingRequest ??= promptIfUndetermined()),
  };
}
