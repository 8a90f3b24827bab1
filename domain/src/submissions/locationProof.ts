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

/** Returns every failed condition. Each condition is stated positively, so that NaN fails it. */
export function validateLocationProof(
  proof: LocationProof,
  job: Site & Pick<JobTerms, 'windowStart' | 'windowEnd'>,
): LocationFailure[] {
  const { accuracyM, fixTime, submittedAt, isMocked } = proof;
  const conditions: [failure: LocationFailure, isMet: boolean][] = [
    ['outside_radius', calculateDistanceM(proof, job) <= job.radiusM],
    ['low_accuracy', accuracyM !== null && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M],
    // The GPS clock can be ahead of the device clock.
    ['stale_fix', Math.abs(submittedAt - fixTime) <= MAX_FIX_AGE_MS],
    ['mocked_fix', !isMocked],
    ['window_not_started', submittedAt >= job.windowStart],
    ['window_ended', submittedAt <= job.windowEnd],
  ];
  return conditions.filter(([, isMet]) => !isMet).map(([failure]) => failure);
}

/** Returns the last instant at which the server accepts a proof made at `submittedAt`. */
export function getProofExpiry(submittedAt: number): number {
  return submittedAt + DAY_MS;
}
