import type { Adapters } from '../../types/adapters';
import { getUserDirectory, getUserDocumentKey, getUserKey } from './storageKeys';

export async function eraseUserData(
  { storage, documentFiles }: Pick<Adapters, 'storage' | 'documentFiles'>,
  userId: string,
): Promise<void> {
  await documentFiles.deletePath(getUserDirectory(userId));
  const documentKey = getUserDocumentKey(userId);
  const otherKeys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(getUserKey(userId)) && key !== documentKey,
  );
  await Promise.all(otherKeys.map((key) => storage.removeItem(key)));
  // Removed last, so that `listStoredUserIds` still finds a partly erased user.
  await storage.removeItem(documentKey);
}
