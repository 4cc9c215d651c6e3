import { expect, test } from 'vitest';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import type { PermissionStatus } from '../notifications/notifier';
import { createPermissionStore } from './permissionStore';

function createStoreWithStatus(status: PermissionStatus) {
  const services = createFakeServices();
  services.notifier.permissionStatus = status;
  return { ...services, store: createPermissionStore(services) };
}

test('refreshing reads the status without a prompt', async () => {
  const { store, notifier } = createStoreWithStatus('undetermined');

  await store.refreshStatus();

  expect(store.getState()).toBe('undetermined');
  expect(notifier.promptCount).toBe(0);
});

test('a request stores the answer to the prompt', async () => {
  const { store, notifier } = createStoreWithStatus('undetermined');
  notifier.promptAnswer = 'denied';

  await store.requestPermission();

  expect(store.getState()).toBe('denied');
});

test.each(['granted', 'denied'] as const)('a request shows no prompt once %s', async (status) => {
  const { store, notifier } = createStoreWithStatus(status);

  await store.requestPermission();

  expect(notifier.promptCount).toBe(0);
});

test('concurrent requests show one prompt', async () => {
  const { store, notifier } = createStoreWithStatus('undetermined');

  await Promise.all([store.requestPermission(), store.requestPermission()]);

  expect(notifier.promptCount).toBe(1);
});

test('a request after a dismissed prompt shows another', async () => {
  const { store, notifier } = createStoreWithStatus('undetermined');
  notifier.promptAnswer = 'undetermined';
  await store.requestPermission();

  await store.requestPermission();

  expect(notifier.promptCount).toBe(2);
});

test('a failed read is logged and keeps the last status', async () => {
  const { store, notifier, loggedErrors } = createStoreWithStatus('granted');
  await store.refreshStatus();
  notifier.getPermissionStatus = () => Promise.reject(new Error('Simulated failure'));

  await store.refreshStatus();

  expect(store.getState()).toBe('granted');
  expect(loggedErrors).toMatchObject([{ message: 'Notification permission call failed' }]);
});
