import { expect, test } from 'vitest';

import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { buildTriggeredAlert } from '../../../test/fixtures/events';
import { createAlertServices } from '../../../test/support/alertServices';
import { installFakeClock, loadStores } from '../../../test/support/marketStores';
import { createNotificationSender } from './notificationSender';

installFakeClock();

function createPendingServices() {
  return createAlertServices([buildTriggeredAlert({ armedAt: 1000, notified: false })]);
}

async function startSender(services: FakeServices) {
  return createNotificationSender(await loadStores(services));
}

function getSentIdentifiers({ notifier }: FakeServices) {
  return notifier.notifications.map(({ identifier }) => identifier);
}

test('concurrent calls send an event once', async () => {
  const services = createPendingServices();
  const sendPending = await startSender(services);

  await Promise.all([sendPending(), sendPending()]);

  expect(getSentIdentifiers(services)).toEqual(['alert:alert-1:1000']);
});

test('a failed notification is sent by the next call', async () => {
  const services = createPendingServices();
  const sendPending = await startSender(services);
  services.notifier.isSendFailing = true;
  await sendPending();
  services.notifier.isSendFailing = false;

  await sendPending();

  expect(getSentIdentifiers(services)).toEqual(['alert:alert-1:1000']);
});

test('a crash between sending and marking resends the same identifier', async () => {
  const services = createPendingServices();
  services.storage.isWriteFailing = true;
  const sendBeforeCrash = await startSender(services);
  await sendBeforeCrash();
  const sendAfterRestart = await startSender(services);

  await sendAfterRestart();

  expect(getSentIdentifiers(services)).toEqual(['alert:alert-1:1000', 'alert:alert-1:1000']);
});

test('failing writes do not repeat a notification', async () => {
  const services = createPendingServices();
  services.storage.isWriteFailing = true;
  const sendPending = await startSender(services);
  await sendPending();

  await sendPending();

  expect(getSentIdentifiers(services)).toEqual(['alert:alert-1:1000']);
});

test('an event found while permission is denied is not sent once it is granted', async () => {
  const services = createPendingServices();
  const sendPending = await startSender(services);
  services.notifier.permissionStatus = 'denied';
  await sendPending();
  services.notifier.permissionStatus = 'granted';

  await sendPending();

  expect(getSentIdentifiers(services)).toEqual([]);
});
