import { createHash } from 'node:crypto';

import {
  ASSIGNMENT_STATUSES,
  EARNING_STATUSES,
  getJobStage,
  isMatch,
  isOfferOpen,
  validateLocationProof,
} from '@orada/domain';

import { TestServer } from '../../../tests/support/server/TestServer';
import { buildTemplate } from '../builders';
import { TEST_LOGINS } from '../testLogins';
import { INSPECTORS } from './inspectors';
import { seedAgency } from './seedAgency';

const SEED_TIMEOUT_MS = 120_000;

// The tests only read, so they share one seeded project.
const server = new TestServer();
const extraTemplate = { name: 'Roof survey', sections: buildTemplate().sections };

beforeAll(() => seedAgency(server.context, extraTemplate), SEED_TIMEOUT_MS);
afterAll(() => server.close());

test.each([
  ['assignments', ASSIGNMENT_STATUSES],
  ['earnings', EARNING_STATUSES],
] as const)('there are %s in every status', async (collectionName, expectedStatuses) => {
  const documents = await server.readCollection(collectionName);

  expect(new Set(documents.map(({ status }) => status))).toEqual(new Set(expectedStatuses));
});

test('there are jobs in every stage', async () => {
  const jobs = await server.readCollection('jobs');

  expect(new Set(jobs.map((job) => getJobStage(job, Date.now())))).toEqual(
    new Set([
      'not_sent',
      'offered',
      'unmatched',
      'no_active_offers',
      'reopened',
      'window_ended',
      'assigned',
      'overdue',
      'in_review',
      'completed',
      'cancelled',
    ]),
  );
});

test('the jobs shown as offered are those with open offers', async () => {
  const jobs = await server.readCollection('jobs');
  const offers = await server.readCollection('offers');

  const offeredJobs = jobs.filter((job) => getJobStage(job, Date.now()) === 'offered');
  const openOffers = offers.filter((offer) => isOfferOpen(offer, Date.now()));

  expect(new Set(offeredJobs.map(({ id }) => id))).toEqual(
    new Set(openOffers.map(({ jobId }) => jobId)),
  );
});

test('every test login has an account', async () => {
  const identifiers = Object.values(TEST_LOGINS).map(({ email }) => ({ email }));

  expect((await server.auth.getUsers(identifiers)).notFound).toEqual([]);
});

test('the test inspector has seven open offers', async () => {
  const offers = await server.readCollection('offers');
  const ownOffers = offers.filter(({ inspectorId }) => inspectorId === INSPECTORS.deniz.id);

  expect(ownOffers.filter((offer) => isOfferOpen(offer, Date.now()))).toHaveLength(7);
});

test('the test inspector has a job on the extra template', async () => {
  const assignments = await server.readCollection('assignments');

  expect(assignments.find(({ job }) => job.form.name === extraTemplate.name)).toMatchObject({
    inspectorId: INSPECTORS.deniz.id,
    status: 'assigned',
  });
});

test('every assignment belongs to an inspector who covers its site and type', async () => {
  const assignments = await server.readCollection('assignments');

  const mismatches = assignments.filter(({ job, inspectorId }) => {
    const inspector = Object.values(INSPECTORS).find(({ id }) => id === inspectorId)!;
    return !isMatch({ ...job, requiresExpertise: false }, { ...inspector, status: 'approved' });
  });

  expect(mismatches).toEqual([]);
});

test('every submission passes the location rule', async () => {
  const jobs = await server.readCollection('jobs');
  const submissions = await server.readCollection('submissions');

  const failures = submissions.flatMap((submission) => {
    const job = jobs.find(({ id }) => id === submission.jobId)!;
    return validateLocationProof({ ...submission, isMocked: false }, job);
  });

  expect(failures).toEqual([]);
});

test('every submitted photo is stored with its checksum', async () => {
  const submittedPhotos = (await server.readCollection('submissions')).flatMap(
    ({ photos }) => photos,
  );

  const storedChecksums = (await server.readCollection('photos')).map(({ id, storageKey }) => {
    const bytes = server.mediaStore.files.get(storageKey)!;
    return [id, createHash('sha256').update(bytes).digest('hex')] as const;
  });

  expect(submittedPhotos).not.toEqual([]);
  expect(new Map(storedChecksums)).toEqual(
    new Map(submittedPhotos.map(({ id, sha256 }) => [id, sha256])),
  );
});
