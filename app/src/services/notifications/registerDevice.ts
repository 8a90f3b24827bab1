import { z } from 'zod/v3';

import type { Adapters } from '../../types/adapters';
import type { ApiClient } from '../api/ApiClient';
import { getDeviceKey } from '../storage/storageKeys';
import { readReplaceableValue, StoredValue } from '../storage/StoredValue';

const registrationSchema = z.object({ token: z.string(), userId: z.string().nullable() });

/** Registers this installation for `userId`, once. With no push vendor, its token is a random id. */
export async function registerDevice(
  adapters: Pick<Adapters, 'storage' | 'crypto' | 'notificationCenter'>,
  api: ApiClient,
  userId: string,
): Promise<void> {
  const stored = new StoredValue(adapters.storage, getDeviceKey('deviceToken'), registrationSchema);
  const registration = await readReplaceableValue(stored);
  if (registration?.userId === userId) return;
  const token = registration?.token ?? adapters.crypto.createId();
  await stored.write({ token, userId: null });
  await api.call('registerDevice', { token, platform: adapters.notificationCenter.platform });
  await stored.write({ token, userId });
}
