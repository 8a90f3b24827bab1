import Constants from 'expo-constants';

import { getFirebaseOptions } from './configuration';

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
