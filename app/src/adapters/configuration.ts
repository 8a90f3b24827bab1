import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';

import type { AgencyContact, EmbeddedSettings } from '../types/configuration';

export function getEmbeddedSettings(): EmbeddedSettings {
  return Constants.expoConfig?.extra as EmbeddedSettings;
}

function requireVariable(name: Exclude<keyof EmbeddedSettings, 'hasMapsKey'>): string {
  const value = getEmbeddedSettings()[name];
  if (!value) throw new Error(`environment variable ${name} was not set when the app was built`);
  return value;
}

export function getFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireVariable('FIREBASE_API_KEY'),
    projectId: requireVariable('FIREBASE_PROJECT_ID'),
    appId: requireVariable('FIREBASE_APP_ID'),
  };
}

export function getAgencyContact(): AgencyContact {
  return {
    email: requireVariable('AGENCY_EMAIL'),
    phone: getEmbeddedSettings().AGENCY_PHONE ?? null,
  };
}
