import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { CustomProvider, initializeAppCheck } from 'firebase/app-check';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { type Firestore, initializeFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClients } from '../../../app/src/types/adapters';
import type { FakeBackend } from './FakeBackend';
import { requestHandlers } from './interceptFetch';

const APP_OPTIONS = { apiKey: 'test-key', projectId: 'demo-test' };

/**
 * The SDK opens no connection before it has an App Check token, and this one never arrives. As on
 * a stalled network, listeners get no server snapshot and reads reject after 10 s.
 */
function createStalledFirestore(host: string): Firestore {
  const app = initializeApp(APP_OPTIONS, `firestore.${host}`);
  initializeAppCheck(app, {
    provider: new CustomProvider({ getToken: () => new Promise(() => {}) }),
  });
  // The SDK logs an error when it declares itself offline.
  setLogLevel('silent');
  return initializeFirestore(app, { host });
}

/** Returns real SDK instances whose Auth and Functions requests go to `backend`. */
export function createTestFirebase(
  backend: FakeBackend,
  isConnected: () => boolean,
): FirebaseClients {
  const host = `${randomUUID()}.invalid`;
  requestHandlers.set(host, async (url, body, headers) => {
    if (!isConnected()) throw new TypeError('Network request failed');
    return backend.answerRequest(url, body, headers);
  });
  const app = initializeApp(APP_OPTIONS, host);
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  connectAuthEmulator(auth, `http://${host}`, { disableWarnings: true });
  return {
    auth,
    functions: getFunctions(app, `http://${host}`),
    firestore: createStalledFirestore(host),
  };
}
