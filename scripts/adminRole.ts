import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { findAuthUser } from '../functions/src/accounts/findAuthUser';
import { createCollections } from '../functions/src/core/collections';
import { writeAuditEntry } from '../functions/src/core/writeAuditEntry';
import { getOrCreateAuthUser } from '../functions/src/signIn/getOrCreateAuthUser';

/** The `actorId` of a change that the command makes, since no user is signed in. */
const COMMAND_ACTOR_ID = 'grant-admin';

interface Project {
  auth: Auth;
  firestore: Firestore;
}

/** Creates the account if necessary. It can be repeated, and refuses an inspector's address. */
export async function grantAdminRole({ auth, firestore }: Project, email: string): Promise<void> {
  const collections = createCollections(firestore);
  const { uid } = await getOrCreateAuthUser(auth, email);
  const reference = collections.users.doc(uid);
  await firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    if (user?.role === 'inspector') {
      throw new Error(
        `email ${email} belongs to an inspector; an administrator needs another address`,
      );
    }
    // The claim comes first, because an open app refreshes its token once, when it sees the role.
    await auth.setCustomUserClaims(uid, { admin: true });
    if (user) return;
    transaction.create(reference, {
      id: uid,
      authSubject: uid,
      role: 'admin',
      email,
      // The app replaces it with the phone's language at the first sign-in.
      language: 'tr',
      notifyEnabled: true,
      createdAt: Date.now(),
    });
    writeAuditEntry({ collections, clock: Date }, transaction, {
      action: 'admin_granted',
      actorId: COMMAND_ACTOR_ID,
      subjectId: uid,
    });
  });
}

/** Access ends with the user document, before any ID token that has the claim expires. */
export async function revokeAdminRole({ auth, firestore }: Project, email: string): Promise<void> {
  const collections = createCollections(firestore);
  const authUser = await findAuthUser(auth, { email });
  if (!authUser) throw new Error(`email ${email} has no account`);
  const { uid, customClaims } = authUser;
  const reference = collections.users.doc(uid);
  const hadRole = await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).data()?.role !== 'admin') return false;
    transaction.delete(reference);
    writeAuditEntry({ collections, clock: Date }, transaction, {
      action: 'admin_revoked',
      actorId: COMMAND_ACTOR_ID,
      subjectId: uid,
    });
    return true;
  });
  // A claim without the role is left by an interrupted run, which this one completes.
  if (!hadRole && customClaims?.admin !== true) {
    throw new Error(`email ${email} does not belong to an administrator`);
  }
  await auth.setCustomUserClaims(uid, null);
}
