import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

interface InvalidationOptions {
  /** Only for queries that wait for a first `revision` before they read their own data. */
  skipsFirstRevision?: boolean;
}

/**
 * Refetches the queries under `queryKey` when `revision` changes. The step from undefined to a
 * listener's first snapshot counts too, because it can be newer than a result that came before it.
 */
export function useInvalidateOnChange(
  queryKey: QueryKey,
  revision: unknown,
  { skipsFirstRevision = false }: InvalidationOptions = {},
): void {
  const queryClient = useQueryClient();
  const previousRevision = useRef(revision);
  useEffect(() => {
    if (previousRevision.current === revision) return;
    const isFirstRevision = previousRevision.current === undefined;
    previousRevision.current = revision;
    if (isFirstRevision && skipsFirstRevision) return;
    // Invalidation alone does not restart the first fetch of a query.
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }, [queryClient, queryKey, revision, skipsFirstRevision]);
}
