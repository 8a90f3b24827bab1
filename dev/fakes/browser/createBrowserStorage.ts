import type { KeyValueStorage } from '../../../app/src/types/adapters';
import { FakeKeyValueStorage } from '../FakeKeyValueStorage';
import { deviceSettingsStore, requireDiskSpace } from './deviceSettingsStore';

const KEY_PREFIX = 'app/';

/** Returns a storage with Android's limits, mirrored to localStorage so that it survives a reload. */
export function createBrowserStorage(): KeyValueStorage {
  const storage = new FakeKeyValueStorage();
  const rowsRestored = Promise.all(
    Object.entries<string>(localStorage)
      .filter(([key]) => key.startsWith(KEY_PREFIX))
      .map(([key, value]) => storage.setItem(key.slice(KEY_PREFIX.length), value)),
  );

  async function beginRead(): Promise<void> {
    await rowsRestored;
    if (!deviceSettingsStore.getState().isStorageReadable) throw new Error('storage is unreadable');
  }

  return {
    getItem: (key) => beginRead().then(() => storage.getItem(key)),
    getAllKeys: () => beginRead().then(() => storage.getAllKeys()),

    async setItem(key, value) {
      await rowsRestored;
      requireDiskSpace();
      await storage.setItem(key, value);
      localStorage.setItem(KEY_PREFIX + key, value);
    },

    async removeItem(key) {
      await rowsRestored;
      await storage.removeItem(key);
      localStorage.removeItem(KEY_PREFIX + key);
    },
  };
}
