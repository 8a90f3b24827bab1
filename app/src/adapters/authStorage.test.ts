import * as SecureStore from 'expo-secure-store';
import { deleteApp, getApps } from 'firebase/app';
import { type Auth, connectAuthEmulator, signInWithCustomToken, signOut } from 'firebase/auth';

import { FakeCrashReporter } from '../../../dev/fakes/FakeCrashReporter';
import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import { FakeSecureStore } from '../../../dev/fakes/FakeSecureStore';
import { createCustomToken } from '../../../tests/support/phone/answerAuthRequest';
import { FakeBackend } from '../../../tests/support/phone/FakeBackend';
import { requestHandlers } from '../../../tests/support/phone/interceptFetch';
import { createAuthStorage } from './authStorage';
import { createFirebaseClients } from './firebaseClients';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: (key: string) => mockSecureStore.getItemAsync(key),
  setItemAsync: jest.fn((key: string, value: string) => mockSecureStore.setItemAsync(key, value)),
  deleteItemAsync: (key: string) => mockSecureStore.deleteItemAsync(key),
}));

const CUSTOM_TOKEN = createCustomToken({ id: 'deniz' });
let mockSecureStore: FakeSecureStore;
let storage: FakeKeyValueStorage;
let crashReporter: FakeCrashReporter;
let auth: Auth;

requestHandlers.set('auth.invalid', (url, body) => new FakeBackend().answerRequest(url, body));

/** Starts Firebase Auth as a new process does. */
async function restartAuth(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
  const options = { apiKey: 'test-key', projectId: 'demo-test' };
  auth = createFirebaseClients(options, createAuthStorage(storage, crashReporter)).auth;
  connectAuthEmulator(auth, 'http://auth.invalid', { disableWarnings: true });
  await auth.authStateReady();
}

beforeEach(async () => {
  mockSecureStore = new FakeSecureStore();
  storage = new FakeKeyValueStorage();
  crashReporter = new FakeCrashReporter();
  await restartAuth();
  await signInWithCustomToken(auth, CUSTOM_TOKEN);
});

it('restores the session after a restart', async () => {
  await restartAuth();

  expect(auth.currentUser?.uid).toBe('deniz');
});

it('stores the session so that it is readable while the phone is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    expect.any(String),
    expect.stringContaining('deniz'),
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  );
});

it('deletes the session on sign-out', async () => {
  await signOut(auth);

  expect(mockSecureStore.items.size).toBe(0);
});

it('starts signed out after a reinstallation that kept the keychain', async () => {
  storage = new FakeKeyValueStorage();

  await restartAuth();

  expect(auth.currentUser).toBeNull();
});

it('keeps the session when the installation marker is unreadable', async () => {
  storage.faults.failCalls('getItem');

  await restartAuth();

  expect(auth.currentUser?.uid).toBe('deniz');
});

it('starts signed out when the session cannot be decrypted', async () => {
  mockSecureStore.faults.failCalls('getItemAsync');

  await restartAuth();

  expect(auth.currentUser).toBeNull();
});

it('reports the cause of a failed write', async () => {
  mockSecureStore.faults.failCalls('setItemAsync');

  await expect(signInWithCustomToken(auth, CUSTOM_TOKEN)).rejects.toThrow();

  expect(crashReporter.errors).toEqual([new Error('injected failure of setItemAsync')]);
});
