import {
  calculateDistanceM,
  findWindowFailure,
  type JobSnapshot,
  type LocationFailure,
  type Progress,
  validateLocationProof,
} from '@orada/domain';

import type { AccessFailure } from './findAccessFailure';
import { getKnownAccuracyM } from './fixQuality';
import type { TrackerState } from './PositionTracker';

export type SubmitCheckStatus =
  | AccessFailure
  | 'incomplete_form'
  | 'wrong_clock'
  | 'window_not_started'
  | 'window_ended'
  | 'searching'
  | 'timed_out'
  | 'mocked'
  | 'too_far'
  | 'inaccurate'
  | 'preparing_photos'
  | 'passed';

interface SubmitCheckInput extends TrackerState {
  job: JobSnapshot;
  progress: Progress;
  isPreparingPhotos: boolean;
  now: number;
}

export interface SubmitCheck extends SubmitCheckInput {
  /** The one problem to solve first. */
  status: SubmitCheckStatus;
  /** Empty while there is no fix. */
  failures: LocationFailure[];
}

function selectStatus(input: SubmitCheckInput, failures: LocationFailure[]): SubmitCheckStatus {
  const { job, progress, now, fix, accessFailure, hasTimedOut, isClockWrong } = input;
  if (progress.issueCount > 0) return 'incomplete_form';
  // With a wrong clock, the result for the window would be wrong too.
  if (isClockWrong) return 'wrong_clock';
  const blockingFailure = findWindowFailure(job, now) ?? accessFailure;
  if (blockingFailure) return blockingFailure;
  if (!fix || failures.includes('stale_fix')) return hasTimedOut ? 'timed_out' : 'searching';
  if (failures.includes('mocked_fix')) return 'mocked';
  if (failures.includes('low_accuracy')) {
    const excessDistanceM = calculateDistanceM(fix, job) - job.radiusM;
    // Waiting for a better fix helps only if the error could explain the distance.
    return excessDistanceM > (getKnownAccuracyM(fix) ?? Infinity) ? 'too_far' : 'inaccurate';
  }
  if (failures.length > 0) return 'too_far';
  return input.isPreparingPhotos ? 'preparing_photos' : 'passed';
}

/** Applies the location rule as if Submit were pressed at `now`. */
export function evaluateSubmitCheck(input: SubmitCheckInput): SubmitCheck {
  const { fix, job, now } = input;
  const failures = fix ? validateLocationProof({ ...fix, submittedAt: now }, job) : [];
  return { ...input, failures, status: selectStatus(input, failures) };
}
