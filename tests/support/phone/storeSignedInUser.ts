import type { User } from '@orada/domain';
import { signInWithCustomToken } from 'firebase/auth';
import { z } from 'zod/v3';

import { getDeviceKey, getUserDocumentKey } from '../../../app/src/services/storage/storageKeys';
import { StoredValue } from '../../../app/src/services/storage/StoredValue';
import { createCustomToken } from './answerAuthRequest';
import type { FakeAdapters } from './createFakeAdapters';

/** A signed-in account that has no user document yet. */
export type UnregisteredUser = Pick<User, 'id' | 'email'>;

/** Leaves `adapters`, which must be online, as an earlier sign-in of `user` would. */
export async function storeSignedInUser(
  { firebase, storage }: FakeAdapters,
  user: User | UnregisteredUser,
): Promise<void> {
  const writeValue = (key: string, value: unknown) =>
    new StoredValue(storage, key, z.unknown()).write(value);
  await signInWithCustomToken(firebase.auth, createCustomToken(user));
  await writeValue(getDeviceKey('session'), { userId: user.id, email: user.email });
  await writeValue(getUserDocumentKey(user.id), 'role' in user ? user : null);
}
