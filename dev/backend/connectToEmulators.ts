import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID, EMULATOR_VARIABLES } from '../environment';

/** Returns admin clients of the development project. */
export function connectToEmulators() {
  Object.assign(process.env, EMULATOR_VARIABLES);
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  return {
    firestore,
    auth: getAuth(app),
    disconnect: async () => {
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}

export type EmulatorConnection = ReturnType<typeof connectToEmulators>;
