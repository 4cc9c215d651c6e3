import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';

import { createFakeServices, type FakeServices } from '../../test/fakes/createFakeServices';
import { buildInstrument, buildPosition, buildUserData } from '../../test/fixtures/userData';
import { EMPTY_USER_DATA, type Position, type UserData } from '../engine/userData';
import { USER_DATA_KEY } from '../storage/keys';
import { createUserDataStore } from './userDataStore';

const storedData = buildUserData({ instruments: [buildInstrument('BTC/USDT')] });
const TRUNCATED_DOCUMENT = '{"version":1,"instruments":[';

async function loadStore(services: FakeServices) {
  const store = createUserDataStore(services);
  await store.loadData();
  return store;
}

function createServicesWithDocument(text: string) {
  const services = createFakeServices();
  services.storage.items.set(USER_DATA_KEY, text);
  return services;
}

function appendPosition(fields: Partial<Position> = {}) {
  return (data: UserData) => ({ ...data, positions: [...data.positions, buildPosition(fields)] });
}

describe('loadData', () => {
  test('a missing key is a fresh install', async () => {
    const store = await loadStore(createFakeServices());

    expect(store.getState()).toEqual({
      status: 'ready',
      isFreshInstall: true,
      data: EMPTY_USER_DATA,
    });
  });

  test('a stored document becomes the data', async () => {
    const store = await loadStore(createFakeServices(storedData));

    expect(store.getState()).toEqual({ status: 'ready', isFreshInstall: false, data: storedData });
  });

  test.each([
    [TRUNCATED_DOCUMENT, 'invalid'],
    ['', 'invalid'],
    ['null', 'invalid'],
    ['{"version":1}', 'invalid'],
    ['{"version":2}', 'newer_version'],
  ])('the document %j fails as %s and stays untouched', async (rawText, kind) => {
    const services = createServicesWithDocument(rawText);

    const store = await loadStore(services);

    expect(store.getState()).toMatchObject({ status: 'failed', failure: { kind, rawText } });
    expect(services.storage.items.get(USER_DATA_KEY)).toBe(rawText);
  });

  test('a failed read is not a fresh install', async () => {
    const services = createFakeServices(storedData);
    services.storage.isReadFailing = true;

    const store = await loadStore(services);

    expect(store.getState()).toMatchObject({ status: 'failed', failure: { kind: 'unreadable' } });
  });

  test('a second load succeeds once storage is readable', async () => {
    const services = createFakeServices(storedData);
    services.storage.isReadFailing = true;
    const store = await loadStore(services);
    services.storage.isReadFailing = false;

    await store.loadData();

    expect(store.getData()).toEqual(storedData);
  });
});

describe('updateData', () => {
  test('concurrent updates are all stored, in order', async () => {
    const services = createFakeServices(storedData);
    const store = await loadStore(services);

    await Promise.all([
      store.updateData(appendPosition({ id: 'first' })),
      store.updateData(appendPosition({ id: 'second' })),
    ]);

    const restartedStore = await loadStore(services);
    expect(restartedStore.getData().positions).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  });

  test('returning the same data writes nothing', async () => {
    const services = createFakeServices(storedData);
    const store = await loadStore(services);

    await store.updateData((data) => data);

    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('a failed write is reported and changes no state', async () => {
    const services = createFakeServices(storedData);
    const store = await loadStore(services);
    services.storage.isWriteFailing = true;

    await expect(store.updateData(appendPosition())).rejects.toThrow('Couldn’t save.');

    expect(store.getData()).toEqual(storedData);
  });

  test('a refused update does not stop the one queued after it', async () => {
    const store = await loadStore(createFakeServices(storedData));

    await Promise.allSettled([
      store.updateData(appendPosition({ id: 'invalid', quantity: NaN })),
      store.updateData(appendPosition({ id: 'valid' })),
    ]);

    expect(store.getData().positions).toMatchObject([{ id: 'valid' }]);
  });

  test('data over 1.5 MB is refused and not written', async () => {
    const services = createFakeServices(storedData);
    const store = await loadStore(services);
    const note = 'x'.repeat(200);
    const positions = range(5000).map((index) => buildPosition({ id: `${index}`, note }));

    await expect(store.updateData((data) => ({ ...data, positions }))).rejects.toThrow('1.5 MB');

    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('an update after a failed load leaves the document untouched', async () => {
    const services = createServicesWithDocument(TRUNCATED_DOCUMENT);
    const store = await loadStore(services);

    await expect(store.updateData(() => storedData)).rejects.toThrow('requires status=ready');

    expect(services.storage.items.get(USER_DATA_KEY)).toBe(TRUNCATED_DOCUMENT);
  });
});

describe('replaceData', () => {
  test('it overwrites a document that failed to load', async () => {
    const services = createServicesWithDocument(TRUNCATED_DOCUMENT);
    const store = await loadStore(services);

    await store.replaceData(storedData);

    const restartedStore = await loadStore(services);
    expect(restartedStore.getData()).toEqual(storedData);
  });

  test('a failed write keeps the load failure and its raw text', async () => {
    const services = createServicesWithDocument(TRUNCATED_DOCUMENT);
    const store = await loadStore(services);
    services.storage.isWriteFailing = true;

    await expect(store.replaceData(storedData)).rejects.toThrow('Couldn’t save.');

    expect(store.getState()).toMatchObject({ failure: { rawText: TRUNCATED_DOCUMENT } });
  });
});
