import type { Job } from '@orada/domain';
import {
  getDocsFromServer,
  limit,
  type Query,
  query,
  type QueryDocumentSnapshot,
  startAfter,
} from 'firebase/firestore';

import { READ_TIMEOUT_MS } from '../firestore/documents';
import { withTimeout } from '../withTimeout';

/** About 1 MB, which a weak connection loads within the read timeout. */
export const JOB_BATCH_SIZE = 200;

/** Reads every result of `jobQuery`, for an action on many jobs. */
export async function fetchAllJobs(jobQuery: Query<Job>): Promise<Job[]> {
  const jobs: Job[] = [];
  let cursor: QueryDocumentSnapshot<Job> | undefined;
  do {
    const remainingJobs: Query<Job> = cursor ? query(jobQuery, startAfter(cursor)) : jobQuery;
    const request = getDocsFromServer(query(remainingJobs, limit(JOB_BATCH_SIZE)));
    const { docs } = await withTimeout(request, READ_TIMEOUT_MS);
    jobs.push(...docs.map((document) => document.data()));
    cursor = docs[JOB_BATCH_SIZE - 1];
  } while (cursor);
  return jobs;
}
