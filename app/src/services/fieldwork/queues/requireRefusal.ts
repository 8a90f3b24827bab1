import type { Refusal } from '../../../types/fieldwork';
import { ApiError } from '../../api/ApiError';

/** Returns the refusal that `error` carries. Any other error is rethrown, for a retry. */
export function requireRefusal(error: unknown): Refusal {
  if (!(error instanceof ApiError) || error.isRetryable) throw error;
  return { reason: error.reason as Refusal['reason'], parameters: error.parameters };
}
