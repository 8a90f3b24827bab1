import { HOUR_MS, type Job } from '@orada/domain';

import { buildJob } from '../../../../dev/seed/builders';
import { getFirestoreAs, seedDocument } from '../../../../tests/rules/rulesEnvironment';
import { fetchSendableJobCount, fetchSendableJobIds } from './jobs';

const NOW = Date.now();

/** Replaces the only job in the database. */
async function querySendableJobs(overrides: Partial<Job>) {
  await seedDocument('jobs/job', buildJob({ id: 'job', ...overrides }));
  const firestore = getFirestoreAs('admin');
  return {
    count: await fetchSendableJobCount(firestore, NOW),
    ids: await fetchSendableJobIds(firestore, NOW),
  };
}

function buildSend(expiresAt: number): Partial<Job> {
  return { sendCount: 1, offersExpireAt: expiresAt, actionDueAt: expiresAt };
}

test.each([
  ['that was never sent', {}],
  ['whose offers have expired', buildSend(NOW - HOUR_MS)],
])('Send all includes a job %s', async (_description, overrides) => {
  expect(await querySendableJobs(overrides)).toEqual({ count: 1, ids: ['job'] });
});

test.each<[string, Partial<Job>]>([
  ['with active offers', buildSend(NOW + HOUR_MS)],
  ['whose window has ended', { windowEnd: NOW }],
  ['that an inspector released', { cancelledAssignmentId: 'assignment' }],
  ['that is assigned', { status: 'assigned' }],
])('Send all leaves out a job %s', async (_description, overrides) => {
  expect(await querySendableJobs(overrides)).toEqual({ count: 0, ids: [] });
});
