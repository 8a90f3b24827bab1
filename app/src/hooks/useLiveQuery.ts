import { type QueryKey, useQuery } from '@tanstack/react-query';

import { useUserServices } from '../contexts/ServicesContext';
import type { Subscribe } from '../services/firestore/listeners';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryCache/UserQueryCache';

interface LiveQueryOptions<Data> {
  /** Starts with the name of the collection. */
  queryKey: QueryKey;
  subscribe: Subscribe<Data>;
  /** Keeps the data for a cold start without a connection. */
  isPersisted?: boolean;
}

/** A query that a Firestore listener keeps current. `refetch` restarts the listener. */
export function useLiveQuery<Data>({ queryKey, subscribe, isPersisted }: LiveQueryOptions<Data>) {
  const { liveQueries } = useUserServices().queryCache;
  // Staleness does not decide this, because it depends on a clock that the user can set back.
  const getRefetchPolicy = () => (liveQueries.isListening(queryKey) ? false : 'always');
  return useQuery({
    queryKey,
    queryFn: () => liveQueries.startListener(queryKey, subscribe),
    refetchOnMount: getRefetchPolicy,
    refetchOnReconnect: getRefetchPolicy,
    refetchOnWindowFocus: getRefetchPolicy,
    ...(isPersisted && PERSISTED_QUERY_OPTIONS),
  });
}
