import { setItemAsync } from 'expo-secure-store';
import { expect, test, vi } from 'vitest';

import { secureStorage } from './storage';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: vi.fn(),
}));

test('a secret is saved so that a background check can read it on a locked iPhone', async () => {
  await secureStorage.setItem('apiKey', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('apiKey', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
