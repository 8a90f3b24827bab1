import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/**
 * Refetches the queries under `queryKey` when `revision` changes. A listener's first snapshot is
 * such a change too, because it can be newer than a result that arrived before it.
 */
export function useInvalidateOnChange(queryKey: QueryKey, revision: unknown): void {
  const queryClient = useQueryClient();
  const previousRevision = useRef(revision);
  useEffect(() => {
    if (previousRevision.current === revision) return;
    previousRevision.current = revision;
    // Invalidation alone does not restart the first fetch of a query.
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }, [queryClient, queryKey, revision]);
}
