import Constants from 'expo-constants';

import { getAgencyContact, getFirebaseOptions } from './configuration';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const VARIABLES = { FIREBASE_API_KEY: 'key', FIREBASE_PROJECT_ID: 'orada', FIREBASE_APP_ID: 'app' };

it('reads the Firebase options that the build embedded', () => {
  Constants.expoConfig!.extra = VARIABLES;

  expect(getFirebaseOptions()).toEqual({ apiKey: 'key', projectId: 'orada', appId: 'app' });
});

it.each(Object.keys(VARIABLES))('names %s when the build lacked it', (name) => {
  Constants.expoConfig!.extra = { ...VARIABLES, [name]: undefined };

  expect(getFirebaseOptions).toThrow(name);
});

it('reads an agency contact that has no phone number', () => {
  Constants.expoConfig!.extra = { AGENCY_EMAIL: 'office@example.com' };

  expect(getAgencyContact()).toEqual({ email: 'office@example.com', phone: null });
});

it('names AGENCY_EMAIL when the build lacked it', () => {
  Constants.expoConfig!.extra = VARIABLES;

  expect(getAgencyContact).toThrow('AGENCY_EMAIL');
});
