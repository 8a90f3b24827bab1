import Bugsnag from '@bugsnag/expo';
import * as SecureStore from 'expo-secure-store';

import { FakeNetworkStatus } from '../../../dev/fakes/FakeNetworkStatus';
import { createCrashReporter } from './crashReporter';

const API_KEY = 'a'.repeat(32);
const mockPayloads: string[] = [];

jest.mock('expo-secure-store');
jest.mock('@bugsnag/delivery-expo', () => (client: { _config: { redactedKeys: string[] } }) => ({
  sendEvent(payload: object) {
    const serializer = jest.requireActual('@bugsnag/core/lib/json-payload');
    mockPayloads.push(serializer.event(payload, client._config.redactedKeys));
  },
}));

async function reportError(error: unknown, { apiKey = API_KEY, isOnline = true } = {}) {
  createCrashReporter(apiKey, new FakeNetworkStatus(isOnline)).reportError(error);
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  mockPayloads.length = 0;
  // `start` would keep the client of the first test.
  jest
    .spyOn(Bugsnag, 'start')
    .mockImplementation((options) => Bugsnag.createClient(options as never));
});

it('sends the redacted messages of an error and its cause', async () => {
  const cause = new Error('fix at 40.98412');

  await reportError(new Error('no account for deniz@example.com', { cause }));

  expect(JSON.parse(mockPayloads[0]!).events[0].exceptions).toMatchObject([
    { message: 'no account for [email]' },
    { message: 'fix at [coordinate]' },
  ]);
});

it('omits a cause that is not an Error', async () => {
  await reportError(new Error('request failed', { cause: { email: 'deniz@example.com' } }));

  expect(mockPayloads).toEqual([expect.not.stringContaining('deniz')]);
});

it('omits the device identifier', async () => {
  await reportError(new Error('request failed'));

  const [, deviceId] = jest.mocked(SecureStore.setItem).mock.lastCall!;
  expect(mockPayloads).toEqual([expect.not.stringContaining(deviceId)]);
});

it('drops a report while offline', async () => {
  await reportError(new Error('request failed'), { isOnline: false });

  expect(mockPayloads).toEqual([]);
});

it('drops a report when the build has no key', async () => {
  await reportError(new Error('request failed'), { apiKey: '' });

  expect(mockPayloads).toEqual([]);
});

it('does not throw when Bugsnag cannot read the keychain', async () => {
  jest.mocked(SecureStore.getItem).mockImplementationOnce(() => {
    throw new Error('user interaction is not allowed');
  });

  await expect(reportError(new Error('request failed'))).resolves.toBeUndefined();
});
