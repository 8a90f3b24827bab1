import type { Assignment } from '@orada/domain';

import type { Attempt, Draft } from './schemas';

/** Returns the attempt that is the assignment's latest submission, if this phone made it. */
export function findReceivedAttempt(
  assignment: Assignment,
  attempts: Attempt[],
): Attempt | undefined {
  return attempts.find(({ form }) => form.submissionId === assignment.latestSubmissionId);
}

/** Returns the attempt whose progress the inspector follows. A return ends the previous one. */
export function findCurrentAttempt(
  assignment: Assignment,
  attempts: Attempt[],
): Attempt | undefined {
  const receivedAttempt = findReceivedAttempt(assignment, attempts);
  if (assignment.status === 'submitted') {
    return receivedAttempt && { ...receivedAttempt, status: 'sent', refusal: null };
  }
  const attempt = attempts.at(-1);
  if (!attempt || attempt === receivedAttempt || attempt.status === 'withdrawn') return undefined;
  const isSuperseded = attempt.priorSubmissionCount < assignment.submissionCount;
  return attempt.status === 'queued' || !isSuperseded ? attempt : undefined;
}

/** Whether the form was returned and no draft on this phone descends from what was submitted. */
export function isRebuildNeeded(
  assignment: Assignment,
  draft: Draft | undefined,
  attempts: Attempt[],
): boolean {
  if (assignment.status !== 'returned' || assignment.latestSubmissionId === null) return false;
  if (!draft) return true;
  return (
    draft.baseSubmissionId !== assignment.latestSubmissionId &&
    !findReceivedAttempt(assignment, attempts)
  );
}
