import { createApiClient } from '../../../app/src/services/api/ApiClient';
import { fetchDocument } from '../../../app/src/services/firestore/documents';
import { buildInspector } from '../../../dev/seed/builders';
import { createFakeAdapters, type FakeAdapters } from './createFakeAdapters';
import { restartFakeAdapters } from './restartFakeAdapters';
import { storeSignedInUser } from './storeSignedInUser';

const inspector = buildInspector();
const input = { email: 'deniz@example.com', code: '407218', attemptId: inspector.id };
let adapters: FakeAdapters;

function callAsInspector({ firebase }: FakeAdapters) {
  return createApiClient(firebase, inspector.id).call('verifySignInCode', input);
}

beforeEach(async () => {
  jest.useFakeTimers();
  adapters = createFakeAdapters();
  adapters.backend.handleCalls('verifySignInCode', () => ({ customToken: 'token' }));
  await storeSignedInUser(adapters, inspector);
});

describe('the Firebase clients', () => {
  it('receive the output of a scripted callable', async () => {
    await expect(callAsInspector(adapters)).resolves.toEqual({ customToken: 'token' });
  });

  it('receive a scripted refusal', async () => {
    adapters.backend.refuseCalls('verifySignInCode', 'not_permitted');

    await expect(callAsInspector(adapters)).rejects.toMatchObject({ reason: 'not_permitted' });
  });

  it('cannot reach the backend while offline', async () => {
    adapters.network.setOnline(false);

    await expect(callAsInspector(adapters)).rejects.toMatchObject({ reason: 'unreachable' });
  });

  it('get no answer from Firestore', async () => {
    const read = fetchDocument(adapters.firebase.firestore, 'users', inspector.id);
    const failure = read.catch((error: unknown) => error);

    await jest.advanceTimersByTimeAsync(11_000);

    expect(await failure).toMatchObject({ code: 'unavailable' });
  });
});

describe('a restart', () => {
  it('keeps the auth session', async () => {
    const restartedAdapters = await restartFakeAdapters(adapters);

    await expect(callAsInspector(restartedAdapters)).resolves.toEqual({ customToken: 'token' });
  });

  it('discards later writes of the killed process', async () => {
    await adapters.storage.setItem('draft', 'before');
    const restartedAdapters = await restartFakeAdapters(adapters);

    await adapters.storage.setItem('draft', 'after');

    expect(await restartedAdapters.storage.getItem('draft')).toBe('before');
  });
});
