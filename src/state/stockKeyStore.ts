import pLimit from 'p-limit';

import { UserFacingError } from '../engine/UserFacingError';
import type { SecureStorage } from '../services';
import { STOCK_API_KEY_KEY } from '../storage/keys';
import { createStore, type ReadableStore } from './store';
import type { UserDataStore } from './userDataStore';

const VISIBLE_SUFFIX_LENGTH = 4;
/** The suffix of a shorter key would reveal too much of it. */
const MIN_LENGTH_FOR_SUFFIX = 12;

/** Holds at most the key's last characters, so the key itself never reaches a component. */
export type StockKeyState =
  { status: 'loading' | 'absent' | 'unreadable' } | { status: 'saved'; visibleSuffix: string };

export interface StockKeyStore extends ReadableStore<StockKeyState> {
  /** Resolves to null without a key. After a rejection, the next call reads again. */
  readKey: () => Promise<string | null>;
  saveKey: (apiKey: string) => Promise<void>;
  removeKey: () => Promise<void>;
}

function describeKey(apiKey: string | null): StockKeyState {
  if (apiKey === null) return { status: 'absent' };
  const isLongEnough = apiKey.length >= MIN_LENGTH_FOR_SUFFIX;
  return {
    status: 'saved',
    visibleSuffix: isLongEnough ? apiKey.slice(-VISIBLE_SUFFIX_LENGTH) : '',
  };
}

export function createStockKeyStore(
  secureStorage: SecureStorage,
  userData: UserDataStore,
): StockKeyStore {
  const { getState, setState, subscribe } = createStore<StockKeyState>({ status: 'loading' });
  // Without the queue, a slow read could overwrite the result of a later save or removal.
  const runExclusively = pLimit(1);
  let currentKey: Promise<string | null> | null = null;

  function isFreshInstall(): boolean {
    const state = userData.getState();
    return state.status === 'ready' && state.isFreshInstall;
  }

  function setKey(apiKey: string | null): void {
    currentKey = Promise.resolve(apiKey);
    setState(describeKey(apiKey));
  }

  async function readStoredKey(): Promise<string | null> {
    try {
      // The iOS keychain keeps the key of an uninstalled app.
      if (isFreshInstall()) await secureStorage.removeItem(STOCK_API_KEY_KEY);
      const apiKey = await secureStorage.getItem(STOCK_API_KEY_KEY);
      setKey(apiKey);
      return apiKey;
    } catch (error) {
      currentKey = null;
      if (getState().status !== 'unreadable') setState({ status: 'unreadable' });
      throw error;
    }
  }

  async function writeStoredKey(apiKey: string): Promise<void> {
    // Without a stored document, the next start would count as a fresh install and delete the key.
    if (isFreshInstall()) await userData.updateData((data) => ({ ...data }));
    await secureStorage.setItem(STOCK_API_KEY_KEY, apiKey).catch((cause: unknown) => {
      throw new UserFacingError('Couldn’t save the key on this device. Try again.', { cause });
    });
    setKey(apiKey);
  }

  async function removeStoredKey(): Promise<void> {
    await secureStorage.removeItem(STOCK_API_KEY_KEY).catch((cause: unknown) => {
      throw new UserFacingError('Couldn’t remove the key. Try again.', { cause });
    });
    setKey(null);
  }

  return {
    getState,
    subscribe,
    readKey: () => (currentKey ??= runExclusively(readStoredKey)),
    saveKey: (apiKey) => runExclusively(writeStoredKey, apiKey),
    removeKey: () => runExclusively(removeStoredKey),
  };
}
