import { signOut } from 'firebase/auth';

import { buildInspector } from '../../../../dev/seed/builders';
import { createFakeAdapters } from '../../../../tests/support/phone/createFakeAdapters';
import { createRefusal } from '../../../../tests/support/phone/FakeBackend';
import { storeSignedInUser } from '../../../../tests/support/phone/storeSignedInUser';
import { createApiClient } from './ApiClient';

const INPUT = { token: 'token', platform: 'ios' };

let adapters;

beforeEach(async () => {
  jest.useFakeTimers();
  adapters = createFakeAdapters();
  await storeSignedInUser(adapters, buildInspector({ id: 'deniz' }));
});

function callAs(userId, options?) {
  return createApiClient(adapters.firebase, userId).call('registerDevice', INPUT, options);
}

describe.each([{ abortsOnTimeout: false }, { abortsOnTimeout: true }])('with %j', (options) => {
  test('a call sends its input to the function', async () => {
    adapters.backend.handleCalls('registerDevice', () => null);
    await callAs('deniz', options);
    expect(adapters.backend.getInputs('registerDevice')).toEqual([INPUT]);
  });

  test('a refusal rejects with its reason', async () => {
    adapters.backend.refuseCalls('registerDevice', 'not_permitted');
    await expect(callAs('deniz', options)).rejects.toMatchObject({ reason: 'not_permitted' });
  });

  test('HTTP 503 rejects as unreachable', async () => {
    adapters.backend.failCalls('registerDevice');
    await expect(callAs('deniz', options)).rejects.toMatchObject({ reason: 'unreachable' });
  });

  test('a stalled call times out', async () => {
    adapters.backend.stallCalls('registerDevice');
    const outcome = callAs('deniz', options).catch((error) => error);
    await jest.advanceTimersByTimeAsync(25_000);
    expect(await outcome).toMatchObject({ reason: 'timeout' });
  });

  test('a failed connection rejects as unreachable', async () => {
    adapters.network.setOnline(false);
    await expect(callAs('deniz', options)).rejects.toMatchObject({ reason: 'unreachable' });
  });
});

test('abortsOnTimeout closes the request of a stalled call', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  adapters.backend.stallCalls('registerDevice');
  void Promise.allSettled([callAs('deniz', { abortsOnTimeout: true })]);
  await jest.advanceTimersByTimeAsync(25_000);
  const [, { signal }] = fetchSpy.mock.lastCall;
  expect(signal.aborted).toBe(true);
});

test('a client sends nothing while another user is signed in', async () => {
  await expect(callAs('mert')).rejects.toMatchObject({ reason: 'signed_out' });
  expect(adapters.backend.calls).toEqual([]);
});

test('a refusal that arrives after a sign-out is retryable', async () => {
  adapters.backend.handleCalls('registerDevice', async () => {
    await signOut(adapters.firebase.auth);
    throw createRefusal('not_found');
  });
  await expect(callAs('deniz')).rejects.toMatchObject({ isRetryable: true });
});
