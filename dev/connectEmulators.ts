import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClients } from '../app/src/types/adapters';
import { DEV_PORTS, DEV_PROJECT_ID } from './environment';

/** The emulators accept any API key. */
export const EMULATOR_FIREBASE_OPTIONS = { projectId: DEV_PROJECT_ID, apiKey: 'emulator' };

/** Call it directly after creating the clients, before Auth sends its first request. */
export function connectEmulators(
  { auth, firestore, functions }: FirebaseClients,
  host: string,
): void {
  connectAuthEmulator(auth, `http://${host}:${DEV_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, DEV_PORTS.firestore);
  connectFunctionsEmulator(functions, host, DEV_PORTS.functions);
}
