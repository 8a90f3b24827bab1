import type { KeyValueStorage } from '../../types/adapters';
import { getUserDocumentKey } from './storageKeys';

/** Lists every user whose data is on this phone, signed in or not. */
export async function listStoredUserIds(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).flatMap((key) => {
    const [userId] = key.split('/');
    return userId && key === getUserDocumentKey(userId) ? [userId] : [];
  });
}
