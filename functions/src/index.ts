import { FUNCTIONS_REGION } from '@orada/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineString, projectID } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './mail/createSmtpMailer';
import { FirestoreMediaStore } from './media/FirestoreMediaStore';
import { FirestorePushGateway } from './notifications/FirestorePushGateway';

const MAIL_FROM = defineString('MAIL_FROM', {
  description: 'Sender address of the e-mails, such as no-reply@example.com',
});

const app = initializeApp();
const firestore = getFirestore(app);

export = createFunctions({
  firestore,
  auth: getAuth(app),
  clock: Date,
  pushGateway: new FirestorePushGateway(firestore, Date),
  createMailer: (getSecret) => createSmtpMailer(getSecret, MAIL_FROM.value()),
  createMediaStore(getSecret) {
    const functionsUrl = `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net`;
    return new FirestoreMediaStore({ firestore, clock: Date, getSecret, functionsUrl });
  },
});
