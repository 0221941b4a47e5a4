import type { KeyValueStorage, TokenStore } from '../../src/types/dependencies';

const KEY = 'fakeTokenStore';

/** Keeps the token unencrypted in `storage`. */
export function createFakeTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    read: () => storage.getItem(KEY),
    write: (value) => storage.setItem(KEY, value),
    clear: () => storage.removeItem(KEY),
  };
}
