import type { RefusalParameters, RefusalReason } from '@orada/domain';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  not_permitted: 'permission-denied',
  rate_limited: 'resource-exhausted',
};

/** A deliberate refusal. The app shows the text of `reason` and does not retry by itself. */
export class RefusalError extends HttpsError {
  constructor(
    readonly reason: RefusalReason,
    message: string,
    parameters: RefusalParameters = {},
  ) {
    super(ERROR_CODES[reason] ?? 'failed-precondition', message, { reason, parameters });
  }
}
