import { randomUUID } from 'node:crypto';

import { type Auth, FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';

export async function getOrCreateAuthUser(auth: Auth, email: string): Promise<UserRecord> {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
    return auth.createUser({ uid: randomUUID(), email, emailVerified: true });
  }
}
