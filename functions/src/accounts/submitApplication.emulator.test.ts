import { CONSENT_VERSION, HOUR_MS } from '@orada/domain';

import { buildApplication, IBAN, OTHER_IBAN } from '../../../tests/support/accounts/application';
import { expectRefusal, server } from '../../../tests/support/server';
import { readIbans } from './ibanStore';

async function createCaller() {
  return { id: (await server.auth.createUser({ email: 'deniz@example.com' })).uid };
}

async function submitApplication(caller, overrides = {}) {
  await server.call(caller, 'submitApplication', buildApplication(overrides));
  return server.readDocument('users', caller.id);
}

async function readIban({ id }) {
  return (await readIbans(server.context, [id])).get(id);
}

describe('a first application', () => {
  test('creates a pending inspector who matches no job', async () => {
    const caller = await createCaller();
    expect(await submitApplication(caller)).toMatchObject({
      id: caller.id,
      authSubject: caller.id,
      email: 'deniz@example.com',
      role: 'inspector',
      status: 'pending',
      matchKeys: [],
    });
  });

  test('normalizes typed input', async () => {
    const inspector = await submitApplication(await createCaller(), {
      fullName: ' Deniz  Aydın ',
      phone: '0532 123 45 67',
      types: ['mystery', 'mystery'],
      iban: 'tr33 0006 1005 1978 6457 8413 26',
    });
    expect(inspector).toMatchObject({
      fullName: 'Deniz Aydın',
      phone: '+905321234567',
      types: ['mystery'],
      ibanLast4: '1326',
    });
  });

  test('stores an IBAN that the server can decrypt', async () => {
    expect(await readIban(await submitApplication(await createCaller()))).toBe(IBAN);
  });

  test('stores the version and time of each consent', async () => {
    const consent = { version: CONSENT_VERSION, acceptedAt: server.clock.now() };
    const { consents } = await submitApplication(await createCaller());
    expect(consents).toEqual({ location: consent, payment: consent });
  });

  test('cannot choose its role or status', async () => {
    const inspector = await submitApplication(await createCaller(), {
      role: 'admin',
      status: 'approved',
    });
    expect(inspector).toMatchObject({ role: 'inspector', status: 'pending' });
  });

  test('changes nothing when it is repeated', async () => {
    const inspector = await submitApplication(await createCaller());
    expect(await submitApplication(inspector)).toEqual(inspector);
    expect(server.mailer.messages).toEqual([]);
  });

  test.each([
    { iban: 'TR00 1234' },
    { iban: null },
    { phone: '12345' },
    { fullName: 'Deniz' },
    { city: 'Berlin' },
    { types: [] },
    { radiusKm: 4 },
    { radiusKm: 101 },
    { home: { lat: 91, lng: 29 } },
    { consentVersions: { location: CONSENT_VERSION } },
  ])('is refused with %j', async (overrides) => {
    await expectRefusal(submitApplication(await createCaller(), overrides), 'invalid_input');
  });

  test('is refused for the ID token of a deleted account', async () => {
    const caller = await createCaller();
    await server.auth.deleteUser(caller.id);
    await expectRefusal(submitApplication(caller), 'account_missing');
  });
});

describe('a later application', () => {
  test('returns a rejected applicant to the end of the queue', async () => {
    const applicant = await server.seeder.addInspector({
      status: 'rejected',
      rejectionReason: 'The phone number is wrong.',
    });
    expect(await submitApplication(applicant, { phone: '0533 765 43 21' })).toMatchObject({
      status: 'pending',
      rejectionReason: null,
      phone: '+905337654321',
      appliedAt: server.clock.now(),
    });
  });

  test('keeps the queue position and consent times of a pending applicant', async () => {
    const applicant = await submitApplication(await createCaller());
    server.clock.advanceTime(HOUR_MS);
    const { appliedAt, consents } = applicant;
    expect(await submitApplication(applicant, { radiusKm: 50 })).toMatchObject({
      radiusKm: 50,
      appliedAt,
      consents,
    });
  });

  test('keeps the stored IBAN when it has none', async () => {
    const applicant = await submitApplication(await createCaller());
    expect(await readIban(await submitApplication(applicant, { iban: null }))).toBe(IBAN);
  });

  test('reports a different IBAN by e-mail', async () => {
    await submitApplication(await submitApplication(await createCaller()), { iban: OTHER_IBAN });
    expect(server.mailer.messages).toMatchObject([{ subject: 'Your IBAN on Orada was changed' }]);
  });
});
