import type { CrashReporter } from '../types/adapters';
import { ApiError } from './api/ApiError';
import { TimeoutError } from './withTimeout';

/** Reports the failure of background work, unless a weak connection explains it. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  const isOutage =
    error instanceof TimeoutError || (error instanceof ApiError && error.isRetryable);
  if (!isOutage) crashReporter.reportError(error);
}
