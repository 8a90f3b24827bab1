import * as SecureStore from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';

import { getDeviceKey } from '../services/storage/storageKeys';
import type { CrashReporter, KeyValueStorage } from '../types/adapters';

const INSTALLATION_MARKER_KEY = getDeviceKey('installation');

/** By default an item is unreadable while the phone is locked, as it is in a background task. */
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Firebase's keys contain colons and brackets, which the secure store refuses. */
function encodeKey(key: string): string {
  return key.replace(/[^\w-]/g, (character) => `.${character.charCodeAt(0).toString(16)}`);
}

/** Returns the storage of Firebase Auth, which reads one key: that of its session. */
export function createAuthStorage(
  storage: KeyValueStorage,
  crashReporter: CrashReporter,
): ReactNativeAsyncStorage {
  function reportError(error: unknown): null {
    crashReporter.reportError(error);
    return null;
  }

  /** The iOS keychain survives a reinstallation. `storage`, and the marker in it, does not. */
  async function deleteItemOfPreviousInstallation(key: string): Promise<void> {
    if ((await storage.getItem(INSTALLATION_MARKER_KEY)) !== null) return;
    await SecureStore.deleteItemAsync(encodeKey(key), STORE_OPTIONS);
    await storage.setItem(INSTALLATION_MARKER_KEY, 'true');
  }

  return {
    async getItem(key) {
      await deleteItemOfPreviousInstallation(key).catch(reportError);
      // An item that cannot be decrypted means signed out. A rejection would stop Auth's startup.
      return SecureStore.getItemAsync(encodeKey(key), STORE_OPTIONS).catch(reportError);
    },

    async setItem(key, value) {
      try {
        await SecureStore.setItemAsync(encodeKey(key), value, STORE_OPTIONS);
      } catch (error) {
        // Firebase replaces this error with `auth/internal-error`, which hides the cause.
        reportError(error);
        throw error;
      }
    },

    removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key), STORE_OPTIONS),
  };
}
