import { readBuildVariables } from './readBuildVariables';

const REQUIRED_VARIABLES = {
  AGENCY_EMAIL: 'office@example.com',
  FIREBASE_API_KEY: 'firebase-key',
  FIREBASE_PROJECT_ID: 'orada',
  FIREBASE_APP_ID: 'app-id',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  BUGSNAG_API_KEY: 'bugsnag-key',
};
const STORE_ENVIRONMENT = { ...REQUIRED_VARIABLES, BUILD_PROFILE: 'store' };

it('requires no variable outside a store build', () => {
  expect(readBuildVariables({})).toEqual({});
});

it('returns only the documented variables', () => {
  const environment = { ...STORE_ENVIRONMENT, SMTP_URL: 'smtp://secret' };

  expect(readBuildVariables(environment)).toEqual(REQUIRED_VARIABLES);
});

it('names every variable that is missing or blank in a store build', () => {
  const environment = { ...STORE_ENVIRONMENT, FIREBASE_APP_ID: undefined, BUGSNAG_API_KEY: ' ' };

  expect(() => readBuildVariables(environment)).toThrow('FIREBASE_APP_ID, BUGSNAG_API_KEY');
});
