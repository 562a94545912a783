import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types';

/** SQLite on Android 11 and older binds at most 999 variables per statement. */
const MAX_KEYS_PER_STATEMENT = 900;

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_STATEMENT) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_STATEMENT));
  }
  return batches;
}

export function createKeyValueStorage(): KeyValueStorage {
  // Unlike the default export, a named storage runs setMany in one transaction.
  const storage = createAsyncStorage('plantroom');

  return {
    getAllKeys: () => storage.getAllKeys(),
    setMany: entries => storage.setMany(entries),

    async getMany(keys) {
      const entries: Record<string, string | null> = {};
      for (const batch of splitIntoBatches(keys)) {
        Object.assign(entries, await storage.getMany(batch));
      }
      return entries;
    },

    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await storage.removeMany(batch);
      }
    },
  };
}
