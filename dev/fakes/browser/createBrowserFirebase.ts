import { FUNCTIONS_REGION } from '@orada/domain';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { FirebaseClients } from '../../../app/src/types/adapters';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../../environment';

export function createBrowserFirebase(): FirebaseClients {
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' });
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${DEV_HOST}:${DEV_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, DEV_HOST, DEV_PORTS.firestore);
  connectFunctionsEmulator(functions, DEV_HOST, DEV_PORTS.functions);
  return { auth, firestore, functions };
}
