import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import { buildAdmin, buildInspector } from '../../dev/seed/builders';

/** `revokedAdmin` and `unregistered` have a token and no user document. */
const USERS = [
  buildAdmin({ id: 'admin' }),
  buildAdmin({ id: 'adminWithoutClaim' }),
  buildInspector({ id: 'approved' }),
  buildInspector({ id: 'otherApproved' }),
  buildInspector({ id: 'inspectorWithClaim' }),
  buildInspector({ id: 'pending', status: 'pending' }),
  buildInspector({ id: 'rejected', status: 'rejected' }),
  buildInspector({ id: 'suspended', status: 'suspended' }),
];

const USER_IDS_WITH_ADMIN_CLAIM = ['admin', 'revokedAdmin', 'inspectorWithClaim'];

let environment;

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 18)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  for (const user of USERS) await seedDocument(`users/${user.id}`, user);
});

afterAll(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});

export function seedDocument(path, data) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), data),
  );
}

/** Returns a client with a valid token of `userId`, or with none for `signedOut`. */
export function getFirestoreAs(userId) {
  if (userId === 'signedOut') return environment.unauthenticatedContext().firestore();
  const claims = USER_IDS_WITH_ADMIN_CLAIM.includes(userId) ? { admin: true } : {};
  return environment.authenticatedContext(userId, claims).firestore();
}

export async function expectDenied(request) {
  await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}
