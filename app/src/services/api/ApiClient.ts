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

const DEFAULT_TIMEOUT_MS = 25_000;

export interface CallOptions {
  timeoutMs?: number;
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

  async function sendRequest(name: CallableName, input: unknown, timeoutMs: number) {
    if (userId !== null) {
      await auth.authStateReady();
      // If this refresh failed inside the SDK, it would send the request without a token.
      await auth.currentUser?.getIdToken();
      if (isAuthSessionMissing()) throw new ApiError('signed_out');
    }
    const response = await httpsCallable(functions, name, { timeout: timeoutMs })(input);
    return CALLABLE_CONTRACTS[name].output.parse(response.data);
  }

  return {
    async call(name, input, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      try {
        // The SDK's own timeout starts only after it has a token.
        return await withTimeout(sendRequest(name, input, timeoutMs), timeoutMs);
      } catch (error) {
        const apiError = toApiError(error);
        // After an account switch in mid-request, a refusal may concern the other account.
        throw !apiError.isRetryable && isAuthSessionMissing()
          ? new ApiError('signed_out')
          : apiError;
      }
    },
  };
}
