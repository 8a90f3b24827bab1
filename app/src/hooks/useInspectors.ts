import { MINUTE_MS } from '@orada/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { watchDocument } from '../services/firestore/listeners';
import {
  fetchApplicationCount,
  fetchFinishedAssignmentCounts,
  fetchInspectorPage,
  type InspectorFilter,
  watchUnfinishedAssignments,
} from '../services/queries/inspectors';
import { useCallable } from './useCallable';
import { useLiveQuery } from './useLiveQuery';
import { usePagedQuery } from './usePagedQuery';
import { REVIEW_QUERY_KEY } from './useReviews';

const LIST_QUERY_KEY = ['users', 'list'];
/** A decision also updates offers and sends an e-mail, for up to 50 inspectors. */
const DECISION_TIMEOUT_MS = 2 * MINUTE_MS;

/** Returns the number of pending applications, or 0 while it is unknown. */
export function useApplicationCount(): number {
  const { firestore } = useServices().firebase;
  const { data: applicationCount = 0 } = useQuery({
    queryKey: [...LIST_QUERY_KEY, 'applicationCount'],
    queryFn: () => fetchApplicationCount(firestore),
    // A count query cannot have a listener.
    refetchInterval: MINUTE_MS,
  });
  return applicationCount;
}

export function useInspectorList(filter: InspectorFilter) {
  const { firestore } = useServices().firebase;
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filter],
    fetchPage: (cursor) => fetchInspectorPage(firestore, filter, cursor),
  });
}

/** Returns a function that refetches the lists together with the application count. */
export function useRefreshInspectors(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY }),
    [queryClient],
  );
}

/** Its data is null for a deleted account. */
export function useUserById(userId: string) {
  const { firestore } = useServices().firebase;
  return useLiveQuery({
    queryKey: ['users', 'detail', userId],
    subscribe: watchDocument(firestore, 'users', userId),
  });
}

export function useUnfinishedAssignments(inspectorId: string) {
  const { firestore } = useServices().firebase;
  return useLiveQuery({
    queryKey: ['assignments', 'unfinished', inspectorId],
    subscribe: watchUnfinishedAssignments(firestore, inspectorId),
  });
}

export function useFinishedAssignmentCounts(inspectorId: string) {
  const { firestore } = useServices().firebase;
  return useQuery({
    queryKey: [...REVIEW_QUERY_KEY, 'finishedCounts', inspectorId],
    queryFn: () => fetchFinishedAssignmentCounts(firestore, inspectorId),
  });
}

export function useInspectorDecision<
  Name extends
    'approveApplication' | 'rejectApplication' | 'suspendInspector' | 'reinstateInspector',
>(name: Name) {
  return useCallable(name, {
    invalidates: [LIST_QUERY_KEY, ['jobs'], ['offers']],
    timeoutMs: DECISION_TIMEOUT_MS,
  });
}
