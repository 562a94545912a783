import * as indexedDb from 'idb-keyval';
import type { KeyValueStorage, TokenStore } from '@/services/device/types';

const TOKEN_KEY = 'tokens';

export function createKeyValueStorage(
  store: indexedDb.UseStore,
): KeyValueStorage {
  return {
    getAllKeys: () => indexedDb.keys<string>(store),
    async getMany(keys) {
      const values = await indexedDb.getMany<string | undefined>(keys, store);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => indexedDb.setMany(Object.entries(entries), store),
    removeMany: keys => indexedDb.delMany(keys, store),
  };
}

export function createTokenStore(store: indexedDb.UseStore): TokenStore {
  return {
    read: async () => (await indexedDb.get<string>(TOKEN_KEY, store)) ?? null,
    write: value => indexedDb.set(TOKEN_KEY, value, store),
    clear: () => indexedDb.del(TOKEN_KEY, store),
  };
}
