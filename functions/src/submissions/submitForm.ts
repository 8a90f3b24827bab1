import {
  applySubmission,
  type Assignment,
  createPendingEarning,
  evaluateSubmission,
  findStoredPhotoViolation,
  type Submission,
} from '@orada/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineFunction';
import { readDocuments } from '../core/readDocuments';
import { RefusalError } from '../core/RefusalError';
import { requireOwnDocument } from '../core/requireDocument';
import { readTemplate } from '../templates/readTemplate';
import { refuseViolation } from './refuseViolation';

/** Templates and submissions are immutable, so they are read without a lock. */
async function readImmutableInputs({ collections }: ServerContext, assignment: Assignment) {
  const { job, latestSubmissionId } = assignment;
  const [template, previousSnapshot] = await Promise.all([
    readTemplate(collections, job),
    latestSubmissionId ? collections.submissions.doc(latestSubmissionId).get() : null,
  ]);
  return { template, previousFixTime: previousSnapshot?.data()?.fixTime ?? null };
}

/** Checks the photos that arrived before the form. `uploadPhoto` checks the others. */
async function verifyStoredPhotos(
  { collections }: ServerContext,
  transaction: Transaction,
  { assignmentId, photos }: Submission,
): Promise<void> {
  const photoIds = photos.map(({ id }) => id);
  const storedPhotos = await readDocuments(transaction, collections.photos, photoIds);
  for (const photo of photos) {
    const storedPhoto = storedPhotos.find(({ id }) => id === photo.id);
    const violation = storedPhoto && findStoredPhotoViolation(photo, assignmentId, storedPhoto);
    if (violation) refuseViolation(violation);
  }
}

function writeSubmission(
  { collections }: ServerContext,
  transaction: Transaction,
  assignment: Assignment,
  submission: Submission,
): Assignment {
  const submittedAssignment = applySubmission(assignment, submission);
  transaction.create(collections.submissions.doc(submission.id), submission);
  transaction.set(collections.assignments.doc(assignment.id), submittedAssignment);
  transaction.update(collections.jobs.doc(assignment.jobId), { actionDueAt: null });
  if (submission.attemptNumber === 1) {
    const earning = createPendingEarning(assignment, submission.receivedAt);
    transaction.create(collections.earnings.doc(earning.id), earning);
  }
  return submittedAssignment;
}

export const submitForm = defineCallable(
  'submitForm',
  // The largest form takes about 140 s at 32 kbit/s, the slowest uplink that the app waits for.
  { callers: ['approved', 'suspended'], memory: '512MiB', timeoutSeconds: 180 },
  async (context, form, inspector) => {
    const { assignments, submissions } = context.collections;
    // Taken before the transaction, so that waiting for a lock is not mistaken for a slow clock.
    const receivedAt = context.clock.now();
    return context.runTransaction(async (transaction) => {
      const assignmentSnapshot = await transaction.get(assignments.doc(form.assignmentId));
      const assignment = requireOwnDocument(assignmentSnapshot, inspector.id);
      const storedSubmission = (await transaction.get(submissions.doc(form.submissionId))).data();
      const isReplay = storedSubmission?.assignmentId === assignment.id;
      if (isReplay) return { assignment };
      if (storedSubmission) {
        throw new RefusalError('invalid_input', `submissionId ${form.submissionId} is in use`);
      }

      const inputs = await readImmutableInputs(context, assignment);
      const evaluation = evaluateSubmission(form, { ...inputs, assignment, inspector, receivedAt });
      if (!evaluation.ok) refuseViolation(evaluation.violation);
      const { submission } = evaluation;
      await verifyStoredPhotos(context, transaction, submission);
      return { assignment: writeSubmission(context, transaction, assignment, submission) };
    });
  },
);
