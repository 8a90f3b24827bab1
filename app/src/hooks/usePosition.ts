import { type Coordinates, MINUTE_MS } from '@orada/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { readPosition, requestPosition } from '../services/location/readPosition';

const POSITION_QUERY_KEY = ['position'];
const POSITION_STALE_TIME_MS = 2 * MINUTE_MS;

/**
 * The reading that all screens share. It never prompts: `data` is null without the permission or
 * a fix, and undefined during the first read. A stale one is renewed on mount and on foreground.
 */
export function useCurrentPosition() {
  const services = useServices();
  return useQuery<Coordinates | null>({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => readPosition(services).catch(() => null),
    staleTime: (query) => (query.state.data ? POSITION_STALE_TIME_MS : 0),
  });
}

/** Reads the position at the user's request, and prompts for the permission if necessary. */
export function useRequestPosition() {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => requestPosition(services),
    onSuccess: (position) => queryClient.setQueryData(POSITION_QUERY_KEY, position),
  });
}
