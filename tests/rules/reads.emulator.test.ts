import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import { expectDenied, getFirestoreAs, seedDocument } from './rulesEnvironment';

const INCOMPLETE_ADMINS = ['revokedAdmin', 'adminWithoutClaim', 'inspectorWithClaim'];
const UNAPPROVED_USERS = ['pending', 'rejected', 'suspended', 'unregistered'];

async function readDocument(userId, path) {
  return (await getDoc(doc(getFirestoreAs(userId), path))).data();
}

async function listIds(userId, collectionName, ...filters) {
  const documentQuery = query(collection(getFirestoreAs(userId), collectionName), ...filters);
  return (await getDocs(documentQuery)).docs.map((document) => document.id);
}

describe.each(['offers', 'assignments', 'submissions', 'photos', 'earnings'])('%s', (name) => {
  beforeAll(async () => {
    for (const inspectorId of ['approved', ...UNAPPROVED_USERS]) {
      await seedDocument(`${name}/${inspectorId}`, { inspectorId });
    }
  });

  test('an approved inspector gets their own', async () => {
    expect(await readDocument('approved', `${name}/approved`)).toEqual({ inspectorId: 'approved' });
  });

  test('an approved inspector lists their own', async () => {
    const filter = where('inspectorId', '==', 'approved');
    expect(await listIds('approved', name, filter)).toEqual(['approved']);
  });

  test('an administrator lists all', async () => {
    expect(await listIds('admin', name)).toHaveLength(5);
  });

  test('an inspector cannot list all', async () => {
    await expectDenied(listIds('approved', name));
  });

  test.each(['otherApproved', 'signedOut', ...INCOMPLETE_ADMINS])(
    '%s cannot get that of an inspector',
    async (userId) => {
      await expectDenied(readDocument(userId, `${name}/approved`));
    },
  );

  test.each(UNAPPROVED_USERS)('%s cannot get their own, despite a valid token', async (userId) => {
    await expectDenied(readDocument(userId, `${name}/${userId}`));
  });
});

describe.each(['jobs', 'companies', 'templates', 'payoutExports', 'auditEntries'])('%s', (name) => {
  beforeAll(() => seedDocument(`${name}/first`, { inspectorId: 'approved' }));

  test('an administrator lists them', async () => {
    expect(await listIds('admin', name)).toEqual(['first']);
  });

  test.each(['approved', 'signedOut', ...INCOMPLETE_ADMINS])(
    '%s cannot get one',
    async (userId) => {
      await expectDenied(readDocument(userId, `${name}/first`));
    },
  );
});

describe('templateVersions', () => {
  beforeAll(() => seedDocument('templateVersions/first_1', { version: 1 }));

  test.each(['approved', 'admin'])('%s gets one by id', async (userId) => {
    expect(await readDocument(userId, 'templateVersions/first_1')).toEqual({ version: 1 });
  });

  test('an inspector cannot list them', async () => {
    await expectDenied(listIds('approved', 'templateVersions'));
  });

  test.each(['signedOut', ...UNAPPROVED_USERS])('%s cannot get one', async (userId) => {
    await expectDenied(readDocument(userId, 'templateVersions/first_1'));
  });
});

describe('users', () => {
  test.each(['approved', 'pending', 'suspended'])('%s gets their own', async (userId) => {
    expect(await readDocument(userId, `users/${userId}`)).toMatchObject({ id: userId });
  });

  test('an unregistered user learns that they have no document', async () => {
    expect(await readDocument('unregistered', 'users/unregistered')).toBeUndefined();
  });

  test('an administrator lists them', async () => {
    expect(await listIds('admin', 'users')).toContain('approved');
  });

  test('an inspector cannot list them', async () => {
    await expectDenied(listIds('approved', 'users'));
  });

  test.each(['otherApproved', 'signedOut', ...INCOMPLETE_ADMINS])(
    '%s cannot get another user',
    async (userId) => {
      await expectDenied(readDocument(userId, 'users/approved'));
    },
  );
});

describe('notifications', () => {
  beforeAll(() => seedDocument('notifications/first', { userId: 'rejected' }));

  test('the recipient lists their own, even if not approved', async () => {
    const filter = where('userId', '==', 'rejected');
    expect(await listIds('rejected', 'notifications', filter)).toEqual(['first']);
  });

  test.each(['approved', 'admin', 'signedOut'])('%s cannot get that of another', async (userId) => {
    await expectDenied(readDocument(userId, 'notifications/first'));
  });
});

describe.each([
  'ibans',
  'signInCodes',
  'rateLimits',
  'deviceTokens',
  'mediaChunks',
  'pendingUploads',
  'payoutRows',
  'payoutBatches',
  'offerSends',
  'offerSendOutbox',
  'offerSendRecipients',
])('%s', (name) => {
  beforeAll(() => seedDocument(`${name}/approved`, { userId: 'approved' }));

  test.each(['approved', 'admin', 'signedOut'])('%s cannot get one', async (userId) => {
    await expectDenied(readDocument(userId, `${name}/approved`));
  });
});
