import type { KeyValueStorage } from '../../types/adapters';
import { getQueryCacheKey } from './storageKeys';

/** Returns a storage that answers a failed write by removing the query cache and writing again. */
export function withCacheEviction(storage: KeyValueStorage, userId: string): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, value) {
      try {
        await storage.setItem(key, value);
      } catch {
        await storage.removeItem(getQueryCacheKey(userId));
        await storage.setItem(key, value);
      }
    },
  };
}
