import type { Auth, UserIdentifier, UserRecord } from 'firebase-admin/auth';

/** Resolves to undefined for a missing user, where `getUser` would reject. */
export async function findAuthUser(
  auth: Auth,
  identifier: UserIdentifier,
): Promise<UserRecord | undefined> {
  return (await auth.getUsers([identifier])).users[0];
}
