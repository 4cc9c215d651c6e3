import type { PriceAlert } from '../../src/engine/userData';
import { USER_DATA_KEY } from '../../src/storage/keys';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { buildAlert, buildInstrument, buildInstruments } from '../fixtures/userData';

/** BTC/USDT trades at 65,000. By default it has one active alert above 70,000. */
export function createAlertServices(alerts: PriceAlert[] = [buildAlert()]) {
  return createFakeServices({ instruments: [buildInstrument('BTC/USDT')], alerts });
}

/** Each of `instrumentCount` pairs trades at 100, and has 10 alerts above it. */
export function createBulkAlertServices(instrumentCount: number) {
  const instruments = buildInstruments(instrumentCount);
  const alerts = instruments.flatMap(({ id }) =>
    Array.from({ length: 10 }, (_, index) =>
      buildAlert({ id: `${id}-${index}`, instrumentId: id, target: 110 + index }),
    ),
  );
  return createFakeServices({ instruments, alerts });
}

export function getNotificationTitles({ notifier }: FakeServices) {
  return notifier.notifications.map(({ title }) => title);
}

export function countDocumentWrites({ storage }: FakeServices) {
  return storage.writtenKeys.filter((key) => key === USER_DATA_KEY).length;
}
