import type { Assignment, ReleaseReason } from '@orada/domain';
import {
  type InfiniteData,
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices, useUserServices } from '../contexts/ServicesContext';
import { fetchDocument } from '../services/firestore/documents';
import type { Page } from '../services/firestore/pages';
import { type JobEntry, listJobRows, needsAction } from '../services/myJobs/jobGroups';
import {
  fetchApprovedAssignmentPage,
  fetchRecentCancellations,
  fetchSubmittedForm,
} from '../services/queries/myJobs';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryCache/UserQueryCache';
import { useActiveJobsRevision, useFieldworkState, useFocusedFieldworkState } from './useFieldwork';
import { useInvalidateOnChange } from './useInvalidateOnChange';
import { usePagedQuery } from './usePagedQuery';

const CLOSED_QUERY_KEY = ['assignments', 'closed'];
const APPROVED_QUERY_KEY = [...CLOSED_QUERY_KEY, 'approved'];
const CANCELLED_QUERY_KEY = [...CLOSED_QUERY_KEY, 'cancelled'];

/** Returns how many jobs can be worked on now, or have a form that has not reached the server. */
export function useActionableJobCount(): number {
  const { clock } = useServices();
  return useFieldworkState(
    ({ workById }) =>
      Object.values(workById).filter((work) => needsAction(work, clock.now())).length,
  );
}

/** The rows of My jobs: the work on this phone, recent cancellations and the approved history. */
export function useMyJobs() {
  const { firebase, clock } = useServices();
  const { userId, fieldwork } = useUserServices();
  const { workById, syncedAt, hasSyncError } = useFocusedFieldworkState((state) => state);
  const approvedQuery = usePagedQuery({
    queryKey: APPROVED_QUERY_KEY,
    fetchPage: (cursor) => fetchApprovedAssignmentPage(firebase.firestore, userId, cursor),
    isPersisted: true,
  });
  const cancelledQuery = useQuery({
    queryKey: CANCELLED_QUERY_KEY,
    queryFn: () => fetchRecentCancellations(firebase.firestore, userId, clock.now()),
    ...PERSISTED_QUERY_OPTIONS,
  });
  useInvalidateOnChange(CLOSED_QUERY_KEY, useActiveJobsRevision());

  const rows = useMemo(
    () => listJobRows(workById, [...(cancelledQuery.data ?? []), ...(approvedQuery.data ?? [])]),
    [workById, cancelledQuery.data, approvedQuery.data],
  );
  const hasContent = rows.length > 0 || approvedQuery.data !== undefined;
  /** The state of the whole list, in the shape of a query. */
  const listQuery = {
    dataUpdatedAt: hasContent ? (syncedAt ?? 0) : 0,
    isError: hasSyncError || approvedQuery.isError,
    refetch: () =>
      Promise.all([
        fieldwork.refreshAssignments(),
        approvedQuery.refetch(),
        cancelledQuery.refetch(),
      ]),
  };
  return { rows, listQuery, approvedQuery };
}

function findClosedAssignment(queryClient: QueryClient, assignmentId: string) {
  const approved = queryClient.getQueryData<InfiniteData<Page<Assignment>>>(APPROVED_QUERY_KEY);
  const cancelled = queryClient.getQueryData<Assignment[]>(CANCELLED_QUERY_KEY) ?? [];
  const assignments = [...cancelled, ...(approved?.pages.flatMap((page) => page.items) ?? [])];
  return assignments.find(({ id }) => id === assignmentId);
}

/** Returns an assignment from this phone or the server. While `entry` is null, `query` says why. */
export function useJobEntry(assignmentId: string) {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const work = useFocusedFieldworkState((state) => state.workById[assignmentId]);
  const query = useQuery({
    queryKey: [...CLOSED_QUERY_KEY, 'byId', assignmentId],
    queryFn: () => fetchDocument(firebase.firestore, 'assignments', assignmentId),
    initialData: () => findClosedAssignment(queryClient, assignmentId),
    enabled: !work,
  });
  const assignment = work?.assignment ?? query.data;
  const entry: JobEntry | null = assignment ? { assignment, work } : null;
  return { entry, query };
}

/** The form as the server received it. */
export function useSubmittedForm(assignment: Assignment) {
  const { firebase } = useServices();
  return useQuery({
    queryKey: ['submissions', 'withTemplate', assignment.latestSubmissionId],
    queryFn: () => fetchSubmittedForm(firebase.firestore, assignment),
    // A submission and a template version are immutable.
    staleTime: Infinity,
  });
}

/** `onReleased` also runs if the release has already unmounted the caller. */
export function useReleaseJob(assignmentId: string, onReleased: () => void) {
  const { crashReporter } = useServices();
  const { api, fieldwork } = useUserServices();
  return useMutation({
    mutationFn: (reason: ReleaseReason) => api.call('releaseAssignment', { assignmentId, reason }),
    onSuccess: () => {
      onReleased();
      // After a failure the draft stays under Cancelled, where it can be discarded.
      fieldwork.discardWork(assignmentId).catch((error) => crashReporter.reportError(error));
    },
  });
}
