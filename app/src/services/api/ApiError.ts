import { REFUSAL_REASONS, type RefusalParameters, type RefusalReason } from '@orada/domain';
import { z } from 'zod/v3';

import { TimeoutError } from '../withTimeout';

/** Failures without an answer from the server. The request may or may not have taken effect. */
const TRANSPORT_FAILURES = ['timeout', 'unreachable', 'signed_out'] as const;
type TransportFailure = (typeof TRANSPORT_FAILURES)[number];

export class ApiError extends Error {
  /** Whether the same request can succeed later. */
  readonly isRetryable: boolean;

  constructor(
    readonly reason: RefusalReason | TransportFailure,
    readonly parameters: RefusalParameters = {},
    options?: ErrorOptions,
  ) {
    super(`request failed with reason ${reason}`, options);
    this.isRetryable = TRANSPORT_FAILURES.some((failure) => failure === reason);
  }
}

export const refusalSchema = z.object({
  // A newer server or an older stored entry can have a reason that this release does not know.
  reason: z.string().pipe(z.enum(REFUSAL_REASONS).catch('invalid_input')),
  parameters: z.record(z.union([z.string(), z.number()])).catch({}),
});

const refusalErrorSchema = z.object({ details: refusalSchema });

/** Reads only `details.reason`, because Firebase's code `unavailable` also means HTTP 503. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof TimeoutError) return new ApiError('timeout');
  const refusal = refusalErrorSchema.safeParse(error).data?.details;
  return new ApiError(refusal?.reason ?? 'unreachable', refusal?.parameters, { cause: error });
}
