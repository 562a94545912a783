import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';

import { tokenStore } from '@/services/device/native/tokenStore';

const mockKeychain = new Map<string, string>();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-encrypted-storage', () => ({
  getItem: async (key: string) => mockKeychain.get(key),
  setItem: async (key: string, value: string) => mockKeychain.set(key, value),
  async removeItem(key: string) {
    if (!mockKeychain.delete(key)) {
      throw new Error('errSecItemNotFound');
    }
  },
}));

function simulateReinstall() {
  return createAsyncStorage('installation').clear();
}

beforeEach(async () => {
  mockKeychain.clear();
  await simulateReinstall();
});

test('read returns the written value', async () => {
  await tokenStore.write('tokens');

  expect(await tokenStore.read()).toBe('tokens');
});

test('read returns null after clear', async () => {
  await tokenStore.write('tokens');

  await tokenStore.clear();

  expect(await tokenStore.read()).toBeNull();
});

test('clear succeeds when nothing is stored', async () => {
  await expect(tokenStore.clear()).resolves.toBeUndefined();
});

test('read discards the value of an earlier installation', async () => {
  await tokenStore.write('tokens');
  await simulateReinstall();

  expect(await tokenStore.read()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('read rejects while the keychain is locked and keeps the value', async () => {
  await tokenStore.write('tokens');
  jest
    .spyOn(EncryptedStorage, 'getItem')
    .mockImplementationOnce(() =>
      Promise.reject(new Error('errSecInteractionNotAllowed')),
    );

  await expect(tokenStore.read()).rejects.toThrow(
    'errSecInteractionNotAllowed',
  );
  expect(await tokenStore.read()).toBe('tokens');
});
