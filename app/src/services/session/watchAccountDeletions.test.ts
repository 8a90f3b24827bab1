import { SECOND_MS } from '@orada/domain';
import { signOut } from 'firebase/auth';

import { buildInspector } from '../../../../dev/seed/builders';
import { createFakeAdapters } from '../../../../tests/support/phone/createFakeAdapters';
import { storeSignedInUser } from '../../../../tests/support/phone/storeSignedInUser';
import { createServices } from '../createServices';

const EXAMPLE_KEY = 'deniz/example';

let adapters;

beforeEach(async () => {
  jest.useFakeTimers();
  adapters = createFakeAdapters();
  await storeSignedInUser(adapters, buildInspector({ id: 'deniz' }));
  await adapters.storage.setItem(EXAMPLE_KEY, 'kept');
});

function waitForCheck() {
  return jest.advanceTimersByTimeAsync(SECOND_MS);
}

async function launchApp() {
  const services = createServices(adapters);
  await services.restore();
  await waitForCheck();
  return services.session;
}

async function loseAuthSession() {
  await signOut(adapters.firebase.auth);
  await waitForCheck();
}

describe('an account that was deleted on another phone', () => {
  beforeEach(() => {
    adapters.backend.handleCalls('getDeletionStatus', ({ userId }) => ({
      isDeleted: userId === 'deniz',
    }));
  });

  test('is erased when its auth session is lost', async () => {
    await launchApp();
    await loseAuthSession();
    expect(await adapters.storage.getItem(EXAMPLE_KEY)).toBeNull();
  });

  test('is signed out at a launch without an auth session', async () => {
    await loseAuthSession();
    const session = await launchApp();
    expect(session.store.getState().userServices).toBeNull();
  });

  test('is erased when the connection returns', async () => {
    await loseAuthSession();
    adapters.network.setOnline(false);
    await launchApp();
    adapters.network.setOnline(true);
    await waitForCheck();
    expect(await adapters.storage.getItem(EXAMPLE_KEY)).toBeNull();
  });

  test('is erased on a return to the foreground after a failed request', async () => {
    adapters.backend.failCalls('getDeletionStatus');
    await launchApp();
    await loseAuthSession();
    adapters.backend.handleCalls('getDeletionStatus', () => ({ isDeleted: true }));
    adapters.lifecycle.setForeground(true);
    await waitForCheck();
    expect(await adapters.storage.getItem(EXAMPLE_KEY)).toBeNull();
  });

  test('is erased at the next check if a removal fails', async () => {
    await storeSignedInUser(adapters, buildInspector({ id: 'mert' }));
    adapters.storage.faults.failNextCall('removeItem');
    await launchApp();
    await loseAuthSession();
    expect(await adapters.storage.getItem(EXAMPLE_KEY)).toBeNull();
  });

  test('is erased while another user is signed in', async () => {
    await storeSignedInUser(adapters, buildInspector({ id: 'mert' }));
    await launchApp();
    expect(await adapters.storage.getItem(EXAMPLE_KEY)).toBeNull();
  });

  test('does not sign out another user', async () => {
    await storeSignedInUser(adapters, buildInspector({ id: 'mert' }));
    const session = await launchApp();
    expect(session.store.getState().userServices.userId).toBe('mert');
  });
});

describe('an account without an auth session keeps its data', () => {
  test('if it is not deleted', async () => {
    adapters.backend.handleCalls('getDeletionStatus', () => ({ isDeleted: false }));
    await launchApp();
    await loseAuthSession();
    expect(await adapters.storage.getItem(EXAMPLE_KEY)).toBe('kept');
  });

  test('if the server fails', async () => {
    adapters.backend.failCalls('getDeletionStatus');
    await launchApp();
    await loseAuthSession();
    expect(await adapters.storage.getItem(EXAMPLE_KEY)).toBe('kept');
  });
});

test('an account with an auth session needs no request', async () => {
  await launchApp();
  expect(adapters.backend.getInputs('getDeletionStatus')).toEqual([]);
});
