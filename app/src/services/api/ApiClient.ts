import {
  CALLABLE_CONTRACTS,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@orada/domain';
import { httpsCallable } from 'firebase/functions';

import type { FirebaseClients } from '../../types/adapters';
import { withTimeout } from '../withTimeout';
import { ApiError, toApiError } from './ApiError';
import { callWithAbortSignal } from './callWithAbortSignal';

const DEFAULT_TIMEOUT_MS = 25_000;

export interface CallOptions {
  timeoutMs?: number;
  /**
   * Otherwise the request stays open, because a phone's `fetch` has no timeout. Only for a result
   * without users' text: the SDK cannot parse a streamed result that contains U+2028.
   */
  abortsOnTimeout?: boolean;
}

export interface ApiClient {
  /** Rejects only with `ApiError`. */
  call<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
    options?: CallOptions,
  ): Promise<CallableOutput<Name>>;
}

/** A client with a `userId` calls only as that user. One without calls public functions. */
export function createApiClient(
  { auth, functions }: FirebaseClients,
  userId: string | null,
): ApiClient {
  function isAuthSessionMissing(): boolean {
    return userId !== null && auth.currentUser?.uid !== userId;
  }

  async function sendRequest(
    name: CallableName,
    input: unknown,
    timeoutMs: number,
    signal?: AbortSignal,
  ) {
    if (userId !== null) {
      await auth.authStateReady();
      // If this refresh failed inside the SDK, it would send the request without a token.
      await auth.currentUser?.getIdToken();
      if (isAuthSessionMissing()) throw new ApiError('signed_out');
    }
    const callable = httpsCallable(functions, name, { timeout: timeoutMs });
    const result = signal
      ? await callWithAbortSignal(callable, input, signal)
      : (await callable(input)).data;
    return CALLABLE_CONTRACTS[name].output.parse(result);
  }

  return {
    async call(name, input, { timeoutMs = DEFAULT_TIMEOUT_MS, abortsOnTimeout = false } = {}) {
      const abortController = abortsOnTimeout ? new AbortController() : undefined;
      try {
        const request = sendRequest(name, input, timeoutMs, abortController?.signal);
        // The SDK's own timeout starts only after it has a token.
        return await withTimeout(request, timeoutMs);
      } catch (error) {
        const apiError = toApiError(error);
        if (apiError.reason === 'timeout') abortController?.abort();
        // After an account switch in mid-request, a refusal may concern the other account.
        throw !apiError.isRetryable && isAuthSessionMissing()
          ? new ApiError('signed_out')
          : apiError;
      }
    },
  };
}
