import type { AppLifecycle } from '../services';
import type { Unsubscribe } from './store';

/**
 * Calls `start` whenever the app is or comes in the foreground, and the function that `start`
 * returned when the app leaves it.
 */
export function runInForeground(appLifecycle: AppLifecycle, start: () => Unsubscribe): Unsubscribe {
  let stop: Unsubscribe | null = null;

  function syncWithLifecycle(): void {
    stop?.();
    stop = appLifecycle.isForeground() ? start() : null;
  }

  syncWithLifecycle();
  const unsubscribe = appLifecycle.subscribe(syncWithLifecycle);
  return () => {
    unsubscribe();
    stop?.();
  };
}

export function startInterval(callback: () => void, intervalMs: number): Unsubscribe {
  const timer = setInterval(callback, intervalMs);
  return () => clearInterval(timer);
}

export function combineSubscriptions(subscriptions: readonly Unsubscribe[]): Unsubscribe {
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
