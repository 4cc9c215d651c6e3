import { setImmediate } from 'node:timers/promises';
import { describe, expect, test, vi } from 'vitest';

import { createFakeServices, type FakeServices } from '../../test/fakes/createFakeServices';
import { STOCK_API_KEY_KEY } from '../storage/keys';
import { createStockKeyStore } from './stockKeyStore';
import { createUserDataStore } from './userDataStore';

const SAVED_KEY = 'saved-stock-key-1234';
const NEW_KEY = 'new-stock-key-5678';

function createServicesWithKey() {
  const services = createFakeServices({});
  services.secureStorage.items.set(STOCK_API_KEY_KEY, SAVED_KEY);
  return services;
}

async function startStore(services: FakeServices) {
  const userData = createUserDataStore(services);
  await userData.loadData();
  return createStockKeyStore(services.secureStorage, userData);
}

describe('readKey', () => {
  test('the state holds only the last four characters of the key', async () => {
    const store = await startStore(createServicesWithKey());

    await store.readKey();

    expect(store.getState()).toEqual({ status: 'saved', visibleSuffix: '1234' });
  });

  test('concurrent callers share one read', async () => {
    const services = createServicesWithKey();
    const getItem = vi.spyOn(services.secureStorage, 'getItem');
    const store = await startStore(services);

    const apiKeys = await Promise.all([store.readKey(), store.readKey()]);

    expect(apiKeys).toEqual([SAVED_KEY, SAVED_KEY]);
    expect(getItem).toHaveBeenCalledOnce();
  });

  test('a failed read is unreadable, not absent', async () => {
    const services = createServicesWithKey();
    services.secureStorage.isReadFailing = true;
    const store = await startStore(services);

    await expect(store.readKey()).rejects.toThrow('Simulated read failure');

    expect(store.getState()).toEqual({ status: 'unreadable' });
  });

  test('the call after a failed read reads again', async () => {
    const services = createServicesWithKey();
    services.secureStorage.isReadFailing = true;
    const store = await startStore(services);
    await Promise.allSettled([store.readKey()]);
    services.secureStorage.isReadFailing = false;

    expect(await store.readKey()).toBe(SAVED_KEY);
  });

  test('a fresh install deletes the key that an earlier install left', async () => {
    const services = createFakeServices();
    services.secureStorage.items.set(STOCK_API_KEY_KEY, SAVED_KEY);
    const store = await startStore(services);

    expect(await store.readKey()).toBeNull();
    expect(services.secureStorage.items.size).toBe(0);
  });
});

describe('saveKey', () => {
  test('a key saved on a fresh install survives a restart', async () => {
    const services = createFakeServices();
    const store = await startStore(services);

    await store.saveKey(NEW_KEY);

    const restartedStore = await startStore(services);
    expect(await restartedStore.readKey()).toBe(NEW_KEY);
  });

  test('the key is not written to ordinary storage', async () => {
    const services = createFakeServices();
    const store = await startStore(services);

    await store.saveKey(NEW_KEY);

    expect([...services.storage.items.values()].join()).not.toContain(NEW_KEY);
  });

  test('the state holds no character of a short key', async () => {
    const store = await startStore(createServicesWithKey());

    await store.saveKey('short-key');

    expect(store.getState()).toEqual({ status: 'saved', visibleSuffix: '' });
  });

  test('a slow read of the old key does not replace the new one', async () => {
    const services = createServicesWithKey();
    services.secureStorage.getItem = () => setImmediate(SAVED_KEY);
    const store = await startStore(services);

    await Promise.all([store.readKey(), store.saveKey(NEW_KEY)]);

    expect(await store.readKey()).toBe(NEW_KEY);
  });

  test('a failed write is reported and keeps the old key', async () => {
    const services = createServicesWithKey();
    services.secureStorage.isWriteFailing = true;
    const store = await startStore(services);

    await expect(store.saveKey(NEW_KEY)).rejects.toThrow('Couldn’t save the key');

    expect(await store.readKey()).toBe(SAVED_KEY);
  });
});

describe('removeKey', () => {
  test('a removed key is no longer returned', async () => {
    const store = await startStore(createServicesWithKey());
    await store.readKey();

    await store.removeKey();

    expect(await store.readKey()).toBeNull();
  });

  test('a failed removal is reported and keeps the key', async () => {
    const services = createServicesWithKey();
    services.secureStorage.isWriteFailing = true;
    const store = await startStore(services);

    await expect(store.removeKey()).rejects.toThrow('Couldn’t remove the key');

    expect(await store.readKey()).toBe(SAVED_KEY);
  });
});
