import type { CallableInput, CallableName, CallableOutput } from '@orada/domain';
import { type QueryKey, useMutation, useQueryClient } from '@tanstack/react-query';

import { useUserServices } from '../contexts/ServicesContext';
import type { CallOptions } from '../services/api/ApiClient';
import type { ApiError } from '../services/api/ApiError';

interface CallableOptions extends CallOptions {
  /**
   * Prefixes of the queries that the call changes. They are refetched after a failure too, since a
   * refusal means that they are out of date and a lost response may hide a success.
   */
  invalidates?: QueryKey[];
}

/** A mutation that calls the function `name`. It is never queued or retried. */
export function useCallable<Name extends CallableName>(
  name: Name,
  { invalidates = [], ...callOptions }: CallableOptions = {},
) {
  const { api } = useUserServices();
  const queryClient = useQueryClient();
  return useMutation<CallableOutput<Name>, ApiError, CallableInput<Name>>({
    mutationFn: (input) => api.call(name, input, callOptions),
    onSettled: () => {
      for (const queryKey of invalidates) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
