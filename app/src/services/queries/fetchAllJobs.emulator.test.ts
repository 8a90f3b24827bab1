import { buildJob } from '../../../../dev/seed/builders';
import { getFirestoreAs, seedDocument } from '../../../../tests/rules/rulesEnvironment';
import { getCollection } from '../firestore/documents';
import { fetchAllJobs, JOB_BATCH_SIZE } from './fetchAllJobs';

test('each job is read once, beyond one batch', async () => {
  const jobs = Array.from({ length: JOB_BATCH_SIZE + 1 }, () => buildJob());
  await Promise.all(jobs.map((job) => seedDocument(`jobs/${job.id}`, job)));

  const fetchedJobs = await fetchAllJobs(getCollection(getFirestoreAs('admin'), 'jobs'));

  expect(fetchedJobs.map(({ id }) => id)).toEqual(jobs.map(({ id }) => id).sort());
});
