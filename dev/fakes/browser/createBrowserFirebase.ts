import { FUNCTIONS_REGION } from '@orada/domain';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseClients } from '../../../app/src/types/adapters';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '../../connectEmulators';
import { DEV_HOST } from '../../environment';
import type { DeviceSettings } from './deviceSettings';
import { deviceSettingsStore } from './deviceSettingsStore';

/** Firestore logs every attempt to reconnect, and Metro copies each line to the terminal. */
function updateLogLevel({ network }: DeviceSettings): void {
  setLogLevel(network === 'online' ? 'warn' : 'silent');
}

export function createBrowserFirebase(): FirebaseClients {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS);
  const clients = {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  connectEmulators(clients, DEV_HOST);
  updateLogLevel(deviceSettingsStore.getState());
  deviceSettingsStore.subscribe(updateLogLevel);
  return clients;
}
