import { SECOND_MS } from '@orada/domain';
import { signOut } from 'firebase/auth';

import { buildInspector } from '../../../../dev/seed/builders';
import { createCustomToken } from '../../../../tests/support/phone/answerAuthRequest';
import { createFakeAdapters } from '../../../../tests/support/phone/createFakeAdapters';
import { storeSignedInUser } from '../../../../tests/support/phone/storeSignedInUser';
import { Account } from './Account';
import { Session } from './Session';

const DENIZ = buildInspector({ id: 'deniz' });

let adapters;

beforeEach(async () => {
  jest.useFakeTimers();
  adapters = createFakeAdapters();
  await storeSignedInUser(adapters, DENIZ);
});

async function restoreSession() {
  const session = new Session(adapters);
  await session.restore();
  return session;
}

function getAccountState(session) {
  return session.store.getState().userServices.account.store.getState();
}

test('a returning user has their cached status without a connection', async () => {
  adapters.network.setOnline(false);
  expect(getAccountState(await restoreSession()).user).toEqual(DENIZ);
});

test('a user whose auth session is lost stays signed in locally', async () => {
  const session = await restoreSession();
  await signOut(adapters.firebase.auth);
  await jest.advanceTimersByTimeAsync(0);
  expect(getAccountState(session)).toEqual({ user: DENIZ, authStatus: 'lost' });
});

test('a failed storage read is not treated as signed out', async () => {
  adapters.storage.faults.failNextCall('getItem');
  expect((await restoreSession()).store.getState().status).toBe('storage_error');
});

test('a restore can be repeated after a failed read', async () => {
  adapters.storage.faults.failNextCall('getItem');
  const session = await restoreSession();
  await session.restore();
  expect(getAccountState(session).user).toEqual(DENIZ);
});

test('nobody is signed in after a sign-out and a restart', async () => {
  await (await restoreSession()).signOut();
  expect((await restoreSession()).store.getState().userServices).toBeNull();
});

test('signing out keeps the data of the user', async () => {
  await adapters.storage.setItem('deniz/example', 'kept');
  await (await restoreSession()).signOut();
  expect(await adapters.storage.getItem('deniz/example')).toBe('kept');
});

test('the next user does not get the status of the previous one', async () => {
  const session = await restoreSession();
  await session.signIn('mert@example.com', createCustomToken({ id: 'mert' }));
  expect(getAccountState(session).user).toBeUndefined();
});

test('erasing an account removes its data and that of no other user', async () => {
  await adapters.storage.setItem('deniz-2/example', 'kept');
  await (await restoreSession()).eraseAccount('deniz');
  const keys = await adapters.storage.getAllKeys();
  expect(keys.filter((key) => key.startsWith('deniz'))).toEqual(['deniz-2/example']);
});

describe('a user document that is missing on the server', () => {
  afterEach(() => jest.restoreAllMocks());

  async function reportMissingUser(deletionStatus) {
    adapters.backend.handleCalls('getDeletionStatus', () => deletionStatus);
    await adapters.storage.setItem('deniz/example', 'kept');
    const startAccount = jest.spyOn(Account.prototype, 'start');
    await restoreSession();
    const [onUserMissing] = startAccount.mock.lastCall;
    onUserMissing();
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }

  test('erases the local data of a deleted account', async () => {
    await reportMissingUser({ isDeleted: true });
    expect(await adapters.storage.getItem('deniz/example')).toBeNull();
  });

  test('keeps the local data of an account that nobody deleted', async () => {
    await reportMissingUser({ isDeleted: false });
    expect(await adapters.storage.getItem('deniz/example')).toBe('kept');
  });
});
