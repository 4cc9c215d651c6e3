import { createStore, type ReadableStore } from './store';

/** A change can be read at once. Subscribers are notified of it in a microtask. */
interface MapStore<Value> extends ReadableStore<ReadonlyMap<string, Value>> {
  /** Mutable, unlike the result of `getState`, so reading it after a change copies nothing. */
  liveEntries: ReadonlyMap<string, Value>;
  setEntry: (key: string, value: Value) => void;
  deleteEntry: (key: string) => void;
}

/** Batches changes, so that the 100 prices of one response run each selector once. */
export function createMapStore<Value>(): MapStore<Value> {
  const liveEntries = new Map<string, Value>();
  let snapshot: ReadonlyMap<string, Value> | null = null;
  const getState = (): ReadonlyMap<string, Value> => (snapshot ??= new Map(liveEntries));
  const { subscribe, setState } = createStore(getState());

  function scheduleNotification(): void {
    snapshot = null;
    // The first microtask of a batch notifies; the others set an unchanged snapshot.
    void Promise.resolve().then(() => setState(getState()));
  }

  return {
    getState,
    subscribe,
    liveEntries,
    setEntry: (key, value) => {
      liveEntries.set(key, value);
      scheduleNotification();
    },
    deleteEntry: (key) => {
      if (liveEntries.delete(key)) scheduleNotification();
    },
  };
}
