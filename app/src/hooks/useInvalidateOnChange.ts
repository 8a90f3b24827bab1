import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/** Refetches the queries under `queryKey` when `revision` changes from a known value. */
export function useInvalidateOnChange(queryKey: QueryKey, revision: unknown): void {
  const queryClient = useQueryClient();
  const previousRevision = useRef(revision);
  useEffect(() => {
    if (previousRevision.current !== undefined && previousRevision.current !== revision) {
      void queryClient.invalidateQueries({ queryKey });
    }
    previousRevision.current = revision;
  }, [queryClient, queryKey, revision]);
}
