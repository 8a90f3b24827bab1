import { listQuestions } from '../formSummary';
import type {
  Answers,
  Assignment,
  JobTerms,
  PhotoMetadata,
  Question,
  Site,
  Submission,
} from '../model';
import type { FormSections } from '../submissions';
import { HOUR_MS } from '../time';

const MIN_CORRECTION_PERIOD_MS = 72 * HOUR_MS;

/** The entry's subject is the assignment, and `details.submissionId` names the attempt. */
export const REVIEW_AUDIT_ACTIONS = {
  approve: 'submission_approved',
  return: 'submission_returned',
  reject: 'submission_rejected',
} as const;

export type ReviewDecision = keyof typeof REVIEW_AUDIT_ACTIONS;

/** Returns what has happened to `submissionId` that rules out `decision`, or null. */
export function findReviewConflict(
  assignment: Pick<Assignment, 'status' | 'cancelReason' | 'latestSubmissionId'>,
  submissionId: string,
  decision: ReviewDecision,
) {
  const { status, cancelReason, latestSubmissionId } = assignment;
  if (status === 'approved') return 'already_approved';
  if (cancelReason === 'rejected') return 'already_rejected';
  if (status === 'cancelled') return 'submission_withdrawn';
  if (latestSubmissionId !== submissionId) return 'submission_superseded';
  // Rejection is the only way to end an assignment whose correction never arrives.
  return status === 'returned' && decision !== 'reject' ? 'already_returned' : null;
}

/** Returns the `windowEnd` of a job whose submission is returned at `returnedAt`. */
export function calculateCorrectionDeadline(
  job: Pick<JobTerms, 'windowEnd'>,
  returnedAt: number,
): number {
  return Math.max(job.windowEnd, returnedAt + MIN_CORRECTION_PERIOD_MS);
}

type PhotoChecksum = Pick<PhotoMetadata, 'id' | 'sha256'>;

/** Returns the ids of the listed photos that are not stored with the listed checksum. */
export function listMissingPhotoIds(
  listedPhotos: PhotoChecksum[],
  storedPhotos: PhotoChecksum[],
): string[] {
  const storedChecksums = new Map(storedPhotos.map(({ id, sha256 }) => [id, sha256]));
  return listedPhotos
    .filter(({ id, sha256 }) => storedChecksums.get(id) !== sha256)
    .map(({ id }) => id);
}

/** Returns the questions whose answer was added, changed or removed between two attempts. */
export function listChangedQuestions(
  template: FormSections,
  previousAnswers: Answers,
  answers: Answers,
): Question[] {
  return listQuestions(template).filter(
    ({ id }) => JSON.stringify(previousAnswers[id]) !== JSON.stringify(answers[id]),
  );
}

/** Returns the pin and radius against which `submission` was checked. */
export function getSubmissionSite(
  assignment: Pick<Assignment, 'sites' | 'job'>,
  submission: Pick<Submission, 'siteVersion'>,
): Site {
  return assignment.sites[submission.siteVersion] ?? assignment.job;
}
