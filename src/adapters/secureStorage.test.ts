import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

it('returns a stored value', async () => {
  await secureStorage.setItem('wagdesk.deviceToken', 'token');

  expect(await secureStorage.getItem('wagdesk.deviceToken')).toBe('token');
});

it('returns null for a removed key', async () => {
  await secureStorage.setItem('wagdesk.deviceToken', 'token');
  await secureStorage.removeItem('wagdesk.deviceToken');

  expect(await secureStorage.getItem('wagdesk.deviceToken')).toBeNull();
});

it('stores values for this device only', async () => {
  await secureStorage.setItem('wagdesk.deviceToken', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('wagdesk.deviceToken', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
