import { delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage, TokenStorage } from '../../src/platform/storage';

const CREDENTIALS_KEY = 'credentials';

/** IndexedDB is asynchronous and transactional, as the phone's storage is. */
export const indexedDbStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async getMany(storageKeys) {
    const values = await getMany<string | undefined>(storageKeys);
    return Object.fromEntries(storageKeys.map((key, index) => [key, values[index] ?? null]));
  },
  setMany: entries => setMany(Object.entries(entries)),
  removeMany: storageKeys => delMany(storageKeys),
};

export const localTokenStorage: TokenStorage = {
  loadCredentials: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null'),
  saveCredentials: async credentials =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clearCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
};
