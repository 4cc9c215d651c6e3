import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../../src/services';
import { simulation } from '../simulation';

/** AsyncStorage under a key prefix, with writes that the dev panel can fail. */
export function createDevStorage(prefix: string): KeyValueStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: async (key, value) => {
      if (simulation.getState().isWriteFailing)
        throw new Error(`Simulated write failure for key=${key}`);
      await AsyncStorage.setItem(prefix + key, value);
    },
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    getAllKeys: async () => {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.map(storage.removeItem));
}
