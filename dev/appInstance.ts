import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStores, type Stores } from '../src/state/createStores';
import { createStore } from '../src/state/store';
import { STOCK_API_KEY_KEY, USER_DATA_KEY } from '../src/storage/keys';
import { serializeDocument } from '../src/storage/userDataDocument';
import { TEST_STOCK_API_KEY } from './sampleMarket/sampleStockSource';
import { createSampleUserData } from './sampleUserData';
import { sentNotifications } from './services/devNotifier';
import { devServices, IS_LIVE_MARKET } from './services/devServices';
import { clearStorage } from './services/devStorage';
import { updateSimulation } from './simulation';

/** Outside the app's storage, so that a reset to a fresh install is not seeded again. */
const HAS_SEEDED_KEY = 'dev.hasSeeded';

interface AppInstance {
  id: number;
  stores: Stores;
}

/** The running app; null during a restart. */
export const appInstance = createStore<AppInstance | null>(null);

let currentInstanceId = 0;

/** Stops the app, runs `prepareStorage`, and starts the app with new stores. */
async function restartApp(prepareStorage: () => Promise<void>): Promise<void> {
  const id = ++currentInstanceId;
  appInstance.setState(null);
  updateSimulation({ isWriteFailing: false, priceMoves: [] });
  sentNotifications.setState([]);
  await prepareStorage();

  // Like a killed process, a replaced instance never completes another write.
  const setItem = (key: string, value: string): Promise<void> =>
    id === currentInstanceId
      ? devServices.storage.setItem(key, value)
      : new Promise(() => undefined);
  const stores = createStores({ ...devServices, storage: { ...devServices.storage, setItem } });
  appInstance.setState({ id, stores });
}

async function clearAllStorage(): Promise<void> {
  await clearStorage(devServices.storage);
  await clearStorage(devServices.secureStorage);
}

async function writeSampleData(): Promise<void> {
  await clearAllStorage();
  await devServices.storage.setItem(
    USER_DATA_KEY,
    serializeDocument(createSampleUserData(Date.now())),
  );
  await devServices.secureStorage.setItem(STOCK_API_KEY_KEY, TEST_STOCK_API_KEY);
  await AsyncStorage.setItem(HAS_SEEDED_KEY, 'true');
}

export function startApp(): Promise<void> {
  return restartApp(async () => {
    const isFirstStart = (await AsyncStorage.getItem(HAS_SEEDED_KEY)) === null;
    if (isFirstStart && !IS_LIVE_MARKET) await writeSampleData();
  });
}

export function resetToFreshInstall(): Promise<void> {
  return restartApp(clearAllStorage);
}

export function restoreSampleData(): Promise<void> {
  return restartApp(writeSampleData);
}

export function corruptStoredData(): Promise<void> {
  return restartApp(async () => {
    const document = (await devServices.storage.getItem(USER_DATA_KEY)) ?? '{}';
    await devServices.storage.setItem(USER_DATA_KEY, document.slice(0, -1));
  });
}
