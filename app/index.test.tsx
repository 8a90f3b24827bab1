import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { defineTask } from 'expo-task-manager';

import './index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => {} }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-constants', () => {
  const extra = {
    FIREBASE_API_KEY: 'test-key',
    FIREBASE_PROJECT_ID: 'demo-test',
    FIREBASE_APP_ID: 'test-app',
    AGENCY_EMAIL: 'office@example.com',
    hasMapsKey: { android: false, ios: false },
  };
  return { __esModule: true, default: { expoConfig: { extra } } };
});

it('opens a new installation on Welcome', async () => {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall!;

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
});

it('defines the background task when the module loads', () => {
  expect(defineTask).toHaveBeenCalledTimes(1);
});

it('handles background notification events when the module loads', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});
