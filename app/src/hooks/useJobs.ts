import type { Job, JobCriteria } from '@orada/domain';
import { type InfiniteData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices, useUserServices } from '../contexts/ServicesContext';
import { fetchDocument } from '../services/firestore/documents';
import { watchDocument } from '../services/firestore/listeners';
import type { Page } from '../services/firestore/pages';
import {
  fetchHasDocuments,
  fetchJobPage,
  fetchNeedsActionCount,
  fetchSendableJobCount,
  type JobFilter,
} from '../services/queries/jobs';
import { useLiveQuery } from './useLiveQuery';
import { usePagedQuery } from './usePagedQuery';

export function useJobs(filter: JobFilter, searchText: string) {
  const { firebase, clock } = useServices();
  return usePagedQuery({
    queryKey: ['jobs', 'list', filter, searchText],
    fetchPage: (cursor) =>
      fetchJobPage(firebase.firestore, { filter, searchText, now: clock.now() }, cursor),
    isPersisted: searchText === '',
  });
}

export function useJobCounts() {
  const { firebase, clock } = useServices();
  return useQuery({
    queryKey: ['jobs', 'counts'],
    queryFn: async () => {
      const [needsActionCount, sendableCount] = await Promise.all([
        fetchNeedsActionCount(firebase.firestore, clock.now()),
        fetchSendableJobCount(firebase.firestore, clock.now()),
      ]);
      return { needsActionCount, sendableCount };
    },
  });
}

export function useJob(jobId: string) {
  const { firestore } = useServices().firebase;
  return useLiveQuery({
    queryKey: ['jobs', 'detail', jobId],
    subscribe: watchDocument(firestore, 'jobs', jobId),
  });
}

/** Returns the newest copy of the job in the cached lists, which are readable offline. */
export function useListedJob(jobId: string): Job | undefined {
  return useQueryClient()
    .getQueryCache()
    .findAll({ queryKey: ['jobs', 'list'] })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Page<Job>> | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((job) => job.id === jobId);
}

/** Reads the job once per mount, so that a form starts from current values and then keeps them. */
export function useJobSnapshot(jobId: string | undefined) {
  const { firestore } = useServices().firebase;
  return useQuery({
    queryKey: ['jobs', 'snapshot', jobId],
    queryFn: jobId ? () => fetchDocument(firestore, 'jobs', jobId) : skipToken,
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Reads the job's current assignment, or else the cancelled one that reopened or ended it. */
export function useJobAssignment(job: Job | null) {
  const { firestore } = useServices().firebase;
  const assignmentId = job?.assignmentId ?? job?.cancelledAssignmentId;
  return useQuery({
    // A submission, a review and a cancellation each change one of these two fields of the job.
    queryKey: ['assignments', 'ofJob', assignmentId, job?.status, job?.actionDueAt],
    queryFn: assignmentId ? () => fetchDocument(firestore, 'assignments', assignmentId) : skipToken,
  });
}

export function useHasDocuments(name: 'companies' | 'templates' | 'jobs') {
  const { firestore } = useServices().firebase;
  return useQuery({
    queryKey: [name, 'hasDocuments'],
    queryFn: () => fetchHasDocuments(firestore, name),
  });
}

export function useMatchingInspectorCount(criteria: JobCriteria | null) {
  const { api } = useUserServices();
  return useQuery({
    queryKey: ['users', 'matchCount', criteria],
    queryFn: criteria ? () => api.call('countMatchingInspectors', criteria) : skipToken,
    select: ({ inspectorCount }) => inspectorCount,
  });
}
