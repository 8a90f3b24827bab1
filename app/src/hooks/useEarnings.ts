import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices, useUserServices } from '../contexts/ServicesContext';
import {
  type EarningFilter,
  fetchEarningPage,
  fetchEarningTotals,
  fetchLatestChangedEarning,
  watchLatestChangedEarning,
} from '../services/queries/earnings';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryCache/UserQueryCache';
import { useActiveJobsRevision } from './useFieldwork';
import { useInvalidateOnChange } from './useInvalidateOnChange';
import { useLiveQuery } from './useLiveQuery';
import { usePagedQuery } from './usePagedQuery';

const OWN_EARNINGS_QUERY_KEY = ['earnings', 'own'];
const LATEST_CHANGE_QUERY_KEY = ['earnings', 'latestChange'];

/** The signed-in inspector's totals and earnings, which follow changes on the server. */
export function useEarnings(filter: EarningFilter) {
  const { firestore } = useServices().firebase;
  const { userId } = useUserServices();
  const queryClient = useQueryClient();

  /**
   * Data that is read after the latest change is known needs no refetch on the listener's first
   * snapshot. This fetches the change, because offline a listener would wait instead of failing.
   */
  async function ensureLatestChange() {
    if (queryClient.getQueryData(LATEST_CHANGE_QUERY_KEY)) return;
    const latestChange = await fetchLatestChangedEarning(firestore, userId);
    queryClient.setQueryData(LATEST_CHANGE_QUERY_KEY, (cached) => cached ?? latestChange);
  }

  const totalsQuery = useQuery({
    queryKey: [...OWN_EARNINGS_QUERY_KEY, 'totals'],
    queryFn: () => ensureLatestChange().then(() => fetchEarningTotals(firestore, userId)),
    ...PERSISTED_QUERY_OPTIONS,
  });
  const listQuery = usePagedQuery({
    queryKey: [...OWN_EARNINGS_QUERY_KEY, 'list', filter],
    fetchPage: (cursor) =>
      ensureLatestChange().then(() => fetchEarningPage(firestore, userId, filter, cursor)),
    isPersisted: true,
  });

  // Aggregations cannot be listened to, so a listener on one document triggers their refetch.
  const latestChangeQuery = useLiveQuery({
    queryKey: LATEST_CHANGE_QUERY_KEY,
    subscribe: watchLatestChangedEarning(firestore, userId),
    isPersisted: true,
  });
  useInvalidateOnChange(OWN_EARNINGS_QUERY_KEY, latestChangeQuery.data, {
    skipsFirstRevision: true,
  });
  // That listener misses a removed earning, whose assignment is cancelled at the same time.
  useInvalidateOnChange(OWN_EARNINGS_QUERY_KEY, useActiveJobsRevision());

  /** The state of the whole screen, in the shape of a query. */
  const screenQuery = {
    dataUpdatedAt: totalsQuery.dataUpdatedAt || listQuery.dataUpdatedAt,
    isError: totalsQuery.isError || listQuery.isError,
    refetch: () => Promise.all([totalsQuery.refetch(), listQuery.refetch()]),
  };
  return { totalsQuery, listQuery, screenQuery };
}
