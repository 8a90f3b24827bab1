import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 10;
const CONTENTION_STATUSES = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
];

function isContentionError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null || !('code' in error)) return false;
  return CONTENTION_STATUSES.some((status) => status === error.code);
}

/** Contention alone is never a refusal: the next attempt reads the job again and decides. */
export async function retryOnContention<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      return await operation();
    } catch (error) {
      if (!isContentionError(error) || attemptNumber === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
