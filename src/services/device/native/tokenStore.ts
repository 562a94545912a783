import EncryptedStorage from 'react-native-encrypted-storage';

import type { TokenStore } from '../types';
import { hasInstallationFlag, setInstallationFlag } from './installationFlags';

const TOKEN_KEY = 'session';

async function removeToken(): Promise<void> {
  // On iOS, removeItem rejects for an absent key.
  if (await EncryptedStorage.getItem(TOKEN_KEY)) {
    await EncryptedStorage.removeItem(TOKEN_KEY);
  }
}

export const tokenStore: TokenStore = {
  async read() {
    // The iOS keychain survives an uninstall, so it can hold a stale session.
    if (!(await hasInstallationFlag('tokenWritten'))) {
      await removeToken();
      return null;
    }
    // iOS resolves to undefined for an absent key, despite the declared type.
    return (await EncryptedStorage.getItem(TOKEN_KEY)) ?? null;
  },

  async write(value) {
    await EncryptedStorage.setItem(TOKEN_KEY, value);
    await setInstallationFlag('tokenWritten');
  },

  clear: removeToken,
};
