import {
  CLOCK_TOLERANCE_MS,
  type CollectionName,
  type Job,
  type JobStatus,
  listJobSearchTexts,
} from '@orada/domain';
import { type Firestore, limit, query, where } from 'firebase/firestore';

import { fetchCount, getCollection } from '../firestore/documents';
import { fetchSearchPage, type Page, type PageCursor } from '../firestore/pages';
import { fetchAllJobs } from './fetchAllJobs';

export type JobFilter = 'all' | 'needs_action' | JobStatus;

function createFilterQuery(firestore: Firestore, filter: JobFilter, now: number) {
  const jobs = getCollection(firestore, 'jobs');
  if (filter === 'all') return jobs;
  // The server's clock sets `actionDueAt`, so a phone that is behind would miss a new job.
  return filter === 'needs_action'
    ? query(jobs, where('actionDueAt', '<=', now + CLOCK_TOLERANCE_MS))
    : query(jobs, where('status', '==', filter));
}

export function fetchJobPage(
  firestore: Firestore,
  { filter, searchText, now }: { filter: JobFilter; searchText: string; now: number },
  cursor: PageCursor | null,
): Promise<Page<Job>> {
  return fetchSearchPage(createFilterQuery(firestore, filter, now), {
    searchText,
    getSearchTexts: listJobSearchTexts,
    sortField: filter === 'needs_action' ? 'actionDueAt' : 'createdAt',
    direction: 'desc',
    cursor,
  });
}

export function fetchNeedsActionCount(firestore: Firestore, now: number): Promise<number> {
  return fetchCount(createFilterQuery(firestore, 'needs_action', now));
}

/**
 * Selects the open jobs that have no active offers and can still be visited. A job with a cancelled
 * assignment is left out, because the cause, such as a wrong pin, may need an edit first.
 */
function createSendableQuery(firestore: Firestore, now: number) {
  return query(
    createFilterQuery(firestore, 'needs_action', now),
    where('status', '==', 'open'),
    where('cancelledAssignmentId', '==', null),
    where('windowEnd', '>', now),
  );
}

export function fetchSendableJobCount(firestore: Firestore, now: number): Promise<number> {
  return fetchCount(createSendableQuery(firestore, now));
}

export async function fetchSendableJobIds(firestore: Firestore, now: number): Promise<string[]> {
  const jobs = await fetchAllJobs(createSendableQuery(firestore, now));
  return jobs.map((job) => job.id);
}

export async function fetchHasDocuments(
  firestore: Firestore,
  name: CollectionName,
): Promise<boolean> {
  return (await fetchCount(query(getCollection(firestore, name), limit(1)))) > 0;
}
