import type { Assignment } from '@orada/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { watchDocument } from '../services/firestore/listeners';
import {
  fetchReviewContent,
  fetchReviewCount,
  fetchReviewPage,
  type ReviewFilter,
  watchLatestReviewChange,
  watchStoredPhotos,
} from '../services/queries/reviews';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryCache/UserQueryCache';
import { useCallable } from './useCallable';
import { useInvalidateOnChange } from './useInvalidateOnChange';
import { useLiveQuery } from './useLiveQuery';
import { usePagedQuery } from './usePagedQuery';

/** The prefix of every query that a submission or a decision makes outdated. */
export const REVIEW_QUERY_KEY = ['assignments', 'review'];

function useQueueLength(): number {
  const { firestore } = useServices().firebase;
  const { data: queueLength = 0 } = useQuery({
    queryKey: [...REVIEW_QUERY_KEY, 'count'],
    queryFn: () => fetchReviewCount(firestore),
    ...PERSISTED_QUERY_OPTIONS,
  });
  return queueLength;
}

/**
 * Returns the number of submissions that await review, or 0 while it is unknown. While it is
 * mounted, it also keeps the review lists current, so one caller is enough.
 */
export function useLiveReviewCount(): number {
  const { firestore } = useServices().firebase;
  const latestChangeQuery = useLiveQuery({
    queryKey: ['assignments', 'latestReviewChange'],
    subscribe: watchLatestReviewChange(firestore),
  });
  useInvalidateOnChange(REVIEW_QUERY_KEY, latestChangeQuery.data);
  return useQueueLength();
}

export function useReviewList(filter: ReviewFilter) {
  const { firestore } = useServices().firebase;
  const queryClient = useQueryClient();
  const query = usePagedQuery({
    queryKey: [...REVIEW_QUERY_KEY, 'list', filter],
    fetchPage: (cursor) => fetchReviewPage(firestore, filter, cursor),
    isPersisted: true,
  });
  return {
    query,
    queueLength: useQueueLength(),
    refreshLists: () => queryClient.invalidateQueries({ queryKey: REVIEW_QUERY_KEY }),
  };
}

/** `index` is -1 outside the loaded queue. After the newest submission, `nextId` is the oldest. */
export function useQueuePosition(assignment: Assignment) {
  const { query, queueLength } = useReviewList('submitted');
  const queuedIds = (query.data ?? []).map(({ id }) => id);
  const index = queuedIds.indexOf(assignment.id);
  return {
    index,
    queueLength: Math.max(queueLength, queuedIds.length),
    nextId: queuedIds[index + 1] ?? queuedIds.find((id) => id !== assignment.id),
  };
}

/** Everything that a review shows, in the shape of a query. `data` is null if there is no form. */
export function useReview(assignmentId: string) {
  const { firestore } = useServices().firebase;
  const assignmentQuery = useLiveQuery({
    queryKey: ['assignments', 'detail', assignmentId],
    subscribe: watchDocument(firestore, 'assignments', assignmentId),
  });
  const photosQuery = useLiveQuery({
    queryKey: ['photos', 'ofAssignment', assignmentId],
    subscribe: watchStoredPhotos(firestore, assignmentId),
  });
  const assignment = assignmentQuery.data;
  const contentQuery = useQuery({
    queryKey: ['submissions', 'ofAssignment', assignmentId, assignment?.latestSubmissionId],
    queryFn: assignment ? () => fetchReviewContent(firestore, assignment) : skipToken,
  });
  const content = contentQuery.data;
  const storedPhotos = photosQuery.data;
  const activeQueries = [assignmentQuery, photosQuery, ...(assignment ? [contentQuery] : [])];
  return {
    data: assignment && content && storedPhotos && { assignment, storedPhotos, ...content },
    dataUpdatedAt: assignmentQuery.dataUpdatedAt,
    isError: activeQueries.some((query) => query.isError),
    refetch: () => Promise.all(activeQueries.map((query) => query.refetch())),
  };
}

export type ReviewQuery = ReturnType<typeof useReview>;
export type Review = NonNullable<ReviewQuery['data']>;

export function useDecisionMutation<
  Name extends 'approveSubmission' | 'returnSubmission' | 'rejectSubmission',
>(name: Name) {
  return useCallable(name, { invalidates: [REVIEW_QUERY_KEY, ['jobs'], ['earnings']] });
}
