import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '../../functions/src/createFunctions';
import { createSmtpMailer } from '../../functions/src/mail/createSmtpMailer';
import { FirestoreMediaStore } from '../../functions/src/media/FirestoreMediaStore';
import { FirestorePushGateway } from '../../functions/src/notifications/FirestorePushGateway';
import { createDevMediaStore, readMediaStoreMode } from '../backend/mediaStoreMode';
import { FUNCTIONS_URL } from '../environment';
import { FakePushGateway } from '../fakes/FakePushGateway';

const app = initializeApp();
const firestore = getFirestore(app);
const productionPushGateway = new FirestorePushGateway(firestore, Date);
const fakePushGateway = new FakePushGateway(productionPushGateway);

// The mode is read on each call, so that the preview's panel can change it without a restart.
export = createFunctions({
  firestore,
  auth: getAuth(app),
  clock: Date,
  get pushGateway() {
    return readMediaStoreMode() === 'production' ? productionPushGateway : fakePushGateway;
  },
  createMailer: (getSecret) => createSmtpMailer(getSecret, 'no-reply@example.com'),
  createMediaStore(getSecret) {
    const mode = readMediaStoreMode();
    return mode === 'production'
      ? new FirestoreMediaStore({ firestore, clock: Date, getSecret, functionsUrl: FUNCTIONS_URL })
      : createDevMediaStore(mode);
  },
});
