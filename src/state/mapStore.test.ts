import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';

import { createMapStore } from './mapStore';

function createObservedStore() {
  const store = createMapStore<number>();
  const listener = vi.fn();
  store.subscribe((entries) => listener(Object.fromEntries(entries)));
  return { store, listener };
}

test('the changes of one tick share one notification', async () => {
  const { store, listener } = createObservedStore();

  store.setEntry('a', 1);
  store.setEntry('b', 2);
  store.deleteEntry('a');
  await setImmediate();

  expect(listener.mock.calls).toEqual([[{ b: 2 }]]);
});

test('a change is in the state before its notification', () => {
  const { store } = createObservedStore();

  store.setEntry('a', 1);

  expect(store.getState().get('a')).toBe(1);
});

test('a change leaves an earlier state untouched', () => {
  const { store } = createObservedStore();
  const earlierState = store.getState();

  store.setEntry('a', 1);

  expect(earlierState.size).toBe(0);
});

test('deleting a missing key notifies no subscriber', async () => {
  const { store, listener } = createObservedStore();

  store.deleteEntry('a');
  await setImmediate();

  expect(listener).not.toHaveBeenCalled();
});
