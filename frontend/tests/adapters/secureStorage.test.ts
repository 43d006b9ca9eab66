import * as SecureStore from 'expo-secure-store';

import { secureStorageAdapter } from '../../src/adapters/expo/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores values so that a locked phone can read them', async () => {
  await secureStorageAdapter.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('does not report a keychain error as an absent key', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Keychain is locked'));

  await expect(secureStorageAdapter.getItem('token')).rejects.toThrow('Keychain is locked');
});
