import { MINUTE_MS } from '@orada/domain';
import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices, useUserServices } from '../contexts/ServicesContext';

const SUMMARY_QUERY_KEY = ['deletionSummary'];
const DELETION_MUTATION_KEY = ['deleteAccount'];
const DELETION_TIMEOUT_MS = 2 * MINUTE_MS;

export function useDeletionSummary() {
  const { api } = useUserServices();
  return useQuery({
    queryKey: SUMMARY_QUERY_KEY,
    queryFn: () => api.call('getDeletionSummary', {}),
    // The user confirms these figures, so a cached copy is never shown.
    staleTime: 0,
    gcTime: 0,
  });
}

/** `onDeleted` is called even though the deletion has unmounted the calling screen by then. */
export function useDeleteAccount(onDeleted: () => void) {
  const { session } = useServices();
  const { api, userId } = useUserServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: DELETION_MUTATION_KEY,
    mutationFn: async () => {
      await api.call('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS });
      await session.eraseAccount(userId);
    },
    onSuccess: onDeleted,
    onError: () => void queryClient.invalidateQueries({ queryKey: SUMMARY_QUERY_KEY }),
  });
}

/** Returns whether a call from any screen is still deleting the account. */
export function useIsDeletingAccount(): boolean {
  return useIsMutating({ mutationKey: DELETION_MUTATION_KEY }) > 0;
}
