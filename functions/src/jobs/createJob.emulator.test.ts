import { type Admin, DAY_MS, type JobInput, MAX_FEE_MINOR } from '@orada/domain';

import { seedJobInput } from '../../../tests/support/jobs/seedJobInput';
import { expectRefusal, server } from '../../../tests/support/server';

const jobId = 'job-1';
let admin: Admin;
let input: JobInput;

beforeEach(async () => {
  admin = await server.seeder.addAdmin();
  input = await seedJobInput(server.seeder);
});

function createJob(overrides: Partial<JobInput> = {}) {
  return server.call(admin, 'createJob', { jobId, job: { ...input, ...overrides } });
}

test('a new job is open, unsent and in need of action', async () => {
  await createJob();
  expect(await server.readDocument('jobs', jobId)).toMatchObject({
    ...input,
    status: 'open',
    offersExpireAt: null,
    actionDueAt: server.clock.now(),
  });
});

test('a new job copies its company and the summary of its form', async () => {
  await createJob();
  expect(await server.readDocument('jobs', jobId)).toMatchObject({
    companyName: 'Lale Market',
    companyCategory: 'supermarket',
    form: { name: 'Store visit', questionCount: 1 },
  });
});

test('a new job is indexed by title, company and address', async () => {
  await createJob({ title: 'Çarşı', address: 'Işık Sk. 3' });
  const { searchTokens } = await server.readDocument('jobs', jobId);
  expect(searchTokens).toEqual(expect.arrayContaining(['carsi', 'lale', 'isik']));
});

test('the creation is audited', async () => {
  await createJob();
  expect(await server.readCollection('auditEntries')).toMatchObject([
    { action: 'job_created', actorId: admin.id, subjectId: jobId },
  ]);
});

test('a replay changes nothing, even after the window', async () => {
  await createJob();
  const storedJobs = await server.readCollection('jobs');
  server.clock.advanceTime(DAY_MS);

  expect(await createJob({ feeMinor: 1 })).toEqual({ isReplay: true });
  expect(await server.readCollection('jobs')).toEqual(storedJobs);
});

test.each([
  ['a blank title', { title: ' ' }, 'invalid_input'],
  ['a fee above the limit', { feeMinor: MAX_FEE_MINOR + 1 }, 'invalid_input'],
  ['a radius below the limit', { radiusM: 49 }, 'invalid_input'],
  ['a window that ends at its start', { windowStart: 2, windowEnd: 2 }, 'window_reversed'],
  ['a past window', { windowStart: 1, windowEnd: 2 }, 'window_in_past'],
  ['required expertise without tags', { tags: [], requiresExpertise: true }, 'tags_required'],
  ['an unknown company', { companyId: 'unknown' }, 'not_found'],
  ['an unpublished template version', { templateVersion: 2 }, 'not_found'],
])('%s is refused', async (_description, overrides, reason) => {
  await expectRefusal(createJob(overrides), reason);
});
