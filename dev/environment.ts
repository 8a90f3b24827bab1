import { FUNCTIONS_REGION } from '@orada/domain';

import firebaseConfig from '../firebase.dev.json';
import settings from './settings.json';

/** A `demo-` project id makes the Firebase CLI refuse every call to a hosted service. */
export const DEV_PROJECT_ID = settings.projectId;

export const DEV_HOST = '127.0.0.1';

export const DEV_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  preview: settings.previewPort,
  smtp: settings.smtpPort,
  control: settings.controlPort,
};

export const PREVIEW_URL = `http://localhost:${DEV_PORTS.preview}`;
export const FUNCTIONS_URL = `http://${DEV_HOST}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
export const CONTROL_URL = `http://${DEV_HOST}:${DEV_PORTS.control}`;

/** Variables that point firebase-admin at the emulators. */
export const EMULATOR_VARIABLES = {
  FIRESTORE_EMULATOR_HOST: `${DEV_HOST}:${DEV_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${DEV_HOST}:${DEV_PORTS.auth}`,
  GCLOUD_PROJECT: DEV_PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};

/** Public values for the emulators. They protect no real data. */
export const DEV_SECRETS = {
  SMTP_URL: `smtp://${DEV_HOST}:${DEV_PORTS.smtp}`,
  SIGN_IN_CODE_KEY: 'development-sign-in-code-key',
  MEDIA_URL_KEY: 'development-media-url-key',
  IBAN_KEYS: '1:ZGV2ZWxvcG1lbnQtaWJhbi1rZXktMzItYnl0ZXMtLS0=',
};
