import { calculateDistanceM, type Coordinates } from '../geometry';
import type { JobTerms, Site } from '../model';
import { DAY_MS, MINUTE_MS } from '../time';

export const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
export const MAX_ACCURACY_M = 100;
/** Two clocks that differ by at most this are considered to agree. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

export type LocationFailure =
  | 'outside_radius'
  | 'low_accuracy'
  | 'stale_fix'
  | 'mocked_fix'
  | 'window_not_started'
  | 'window_ended';

export interface LocationProof extends Coordinates {
  accuracyM: number | null;
  fixTime: number;
  /** Time of the Submit tap. */
  submittedAt: number;
  isMocked: boolean;
}

type VisitWindow = Pick<JobTerms, 'windowStart' | 'windowEnd'>;

/** Platforms report an unknown accuracy as null, zero or a negative value. */
export function isAccuracyAcceptable(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
}

export function findWindowFailure(job: VisitWindow, instant: number) {
  if (instant < job.windowStart) return 'window_not_started';
  return instant <= job.windowEnd ? null : 'window_ended';
}

/** Returns every failed condition. Each condition is stated positively, so that NaN fails it. */
export function validateLocationProof(
  proof: LocationProof,
  job: Site & VisitWindow,
): LocationFailure[] {
  const { accuracyM, fixTime, submittedAt, isMocked } = proof;
  const results: (LocationFailure | null)[] = [
    calculateDistanceM(proof, job) <= job.radiusM ? null : 'outside_radius',
    isAccuracyAcceptable(accuracyM) ? null : 'low_accuracy',
    // The GPS clock can be ahead of the device clock.
    Math.abs(submittedAt - fixTime) <= MAX_FIX_AGE_MS ? null : 'stale_fix',
    isMocked ? 'mocked_fix' : null,
    findWindowFailure(job, submittedAt),
  ];
  return results.filter((failure) => failure !== null);
}

/** Returns the last instant at which the server accepts a proof made at `submittedAt`. */
export function getProofExpiry(submittedAt: number): number {
  return submittedAt + DAY_MS;
}
