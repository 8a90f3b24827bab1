import { getJobMatchKey, HOUR_MS } from '@orada/domain';

import { expectRefusal, server } from '../../../tests/support/server';

const ANKARA = { lat: 39.92, lng: 32.85 };
/** About 40 km from the default home. */
const GEBZE = { lat: 40.8, lng: 29.43 };

async function updateProfile(inspector, changes) {
  await server.call(inspector, 'updateProfile', changes);
  return server.readDocument('users', inspector.id);
}

test('absent fields keep their values', async () => {
  const inspector = await server.seeder.addInspector();
  expect(await updateProfile(inspector, { expertise: [], phone: null })).toEqual({
    ...inspector,
    expertise: [],
  });
});

test('a new name replaces the old one in the search index', async () => {
  const { searchTokens } = await updateProfile(await server.seeder.addInspector(), {
    fullName: 'Deniz Çağrı',
  });
  expect(searchTokens).toContain('cagri');
  expect(searchTokens).not.toContain('aydin');
});

test('a new home is stored with its time', async () => {
  expect(await updateProfile(await server.seeder.addInspector(), { home: ANKARA })).toMatchObject({
    homeLat: ANKARA.lat,
    homeLng: ANKARA.lng,
    locationUpdatedAt: server.clock.now(),
  });
});

test('a new home replaces the old one in the match index', async () => {
  const inspector = await server.seeder.addInspector();
  const { matchKeys } = await updateProfile(inspector, { home: ANKARA });
  expect(matchKeys).toContain(getJobMatchKey({ type: 'mystery', ...ANKARA }));
  expect(matchKeys).not.toContain(inspector.matchKeys[0]);
});

test.each([
  [{ home: ANKARA }, ANKARA],
  [{ radiusKm: 50 }, GEBZE],
  [{ types: ['technical'] }, { type: 'technical' }],
  [{ expertise: ['lifts'] }, { tags: ['lifts'], requiresExpertise: true }],
])('the change %j brings the offer of a job that now matches', async (changes, jobOverrides) => {
  const inspector = await server.seeder.addInspector({ types: ['mystery'] });
  const offersExpireAt = server.clock.now() + HOUR_MS;
  const job = await server.seeder.addJob({ sendCount: 1, offersExpireAt, ...jobOverrides });

  await updateProfile(inspector, changes);

  expect(await server.readCollection('offers')).toMatchObject([{ jobId: job.id, status: 'sent' }]);
});

test('a radius outside the limits is refused', async () => {
  await expectRefusal(
    updateProfile(await server.seeder.addInspector(), { radiusKm: 140 }),
    'invalid_input',
  );
});
