import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '../../functions/src/createFunctions';
import { createSmtpMailer } from '../../functions/src/mail/createSmtpMailer';
import { FirestorePushGateway } from '../../functions/src/notifications/FirestorePushGateway';
import { FakeMediaStore } from '../fakes/FakeMediaStore';
import { FakePushGateway } from '../fakes/FakePushGateway';

const app = initializeApp();
const firestore = getFirestore(app);
const mediaStore = new FakeMediaStore();

export = createFunctions({
  firestore,
  auth: getAuth(app),
  clock: Date,
  pushGateway: new FakePushGateway(new FirestorePushGateway(firestore, Date)),
  createMailer: (getSecret) => createSmtpMailer(getSecret, 'no-reply@example.com'),
  createMediaStore: () => mediaStore,
});
