import type { Adapters } from '../../types/adapters';
import { getUserDirectory, getUserKey } from './storageKeys';

export async function eraseUserData(
  { storage, documentFiles }: Pick<Adapters, 'storage' | 'documentFiles'>,
  userId: string,
): Promise<void> {
  await documentFiles.deletePath(getUserDirectory(userId));
  const userKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(getUserKey(userId)));
  await Promise.all(userKeys.map((key) => storage.removeItem(key)));
}
