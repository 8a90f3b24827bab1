import { COLLECTION_NAMES } from '@orada/domain';
import { deleteDoc, deleteField, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { expectDenied, getFirestoreAs, seedDocument } from './rulesEnvironment';

function getReference(userId, path) {
  return doc(getFirestoreAs(userId), path);
}

describe('users', () => {
  test.each([{ language: 'tr' }, { notifyEnabled: false }])(
    'the owner writes %j',
    async (change) => {
      const reference = getReference('pending', 'users/pending');
      await updateDoc(reference, change);
      expect((await getDoc(reference)).data()).toMatchObject(change);
    },
  );

  test.each([
    { role: 'admin' },
    { status: 'approved' },
    { language: 'en', status: 'approved' },
    { radiusKm: 100 },
    { matchKeys: ['mystery:163:116'] },
    { email: 'other@example.com' },
    { ibanLast4: '0000' },
    { language: 'de' },
    { notifyEnabled: 'yes' },
  ])('the owner cannot write %j', async (change) => {
    await expectDenied(updateDoc(getReference('pending', 'users/pending'), change));
  });

  test('the owner cannot remove a preference', async () => {
    const reference = getReference('pending', 'users/pending');
    await expectDenied(updateDoc(reference, { language: deleteField() }));
  });

  test('the owner cannot delete their document', async () => {
    await expectDenied(deleteDoc(getReference('pending', 'users/pending')));
  });

  test('an unregistered user cannot create their document', async () => {
    const reference = getReference('unregistered', 'users/unregistered');
    await expectDenied(setDoc(reference, { language: 'en', notifyEnabled: true }));
  });

  test.each(['approved', 'admin', 'signedOut'])(
    '%s cannot write the preferences of another',
    async (userId) => {
      await expectDenied(updateDoc(getReference(userId, 'users/pending'), { language: 'en' }));
    },
  );
});

describe('notifications', () => {
  const path = 'notifications/first';
  beforeEach(() => seedDocument(path, { userId: 'approved', title: 'New offer', isRead: false }));

  test('the recipient marks one as read', async () => {
    const reference = getReference('approved', path);
    await updateDoc(reference, { isRead: true });
    expect((await getDoc(reference)).data()).toMatchObject({ isRead: true });
  });

  test('the recipient cannot pass one to another user', async () => {
    const change = { isRead: true, userId: 'otherApproved' };
    await expectDenied(updateDoc(getReference('approved', path), change));
  });

  test.each(['otherApproved', 'admin'])('%s cannot mark that of another', async (userId) => {
    await expectDenied(updateDoc(getReference(userId, path), { isRead: true }));
  });
});

describe.each([...COLLECTION_NAMES, 'ibans', 'signInCodes', 'mediaChunks'])('%s', (name) => {
  const ownership = { inspectorId: 'approved', userId: 'approved' };
  beforeAll(() => seedDocument(`${name}/existing`, ownership));

  describe.each(['approved', 'admin'])('%s', (userId) => {
    test('cannot create one', async () => {
      await expectDenied(setDoc(getReference(userId, `${name}/new`), ownership));
    });

    test('cannot change a status or an amount', async () => {
      const change = { status: 'approved', amountMinor: 1 };
      await expectDenied(updateDoc(getReference(userId, `${name}/existing`), change));
    });

    test('cannot delete one', async () => {
      await expectDenied(deleteDoc(getReference(userId, `${name}/existing`)));
    });
  });
});
