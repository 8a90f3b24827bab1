import { FUNCTIONS_REGION } from '@orada/domain';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClients } from '../types/adapters';

export function createFirebaseClients(
  options: FirebaseOptions,
  authStorage: ReactNativeAsyncStorage,
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(authStorage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
