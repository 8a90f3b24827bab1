import { cancelAssignment } from '../assignments/cancelAssignment';
import { defineCallable } from '../core/defineFunction';
import { requireDocument } from '../core/requireDocument';
import { writeAuditEntry } from '../core/writeAuditEntry';
import { notifyUserById } from '../notifications/notifyUser';
import { withdrawOutdatedOffers } from '../offers/closeOffers';
import { createCancellationMessage } from './jobMessages';
import { assertOpen, assertUnsubmitted } from './statusAssertions';

export const cancelJob = defineCallable(
  'cancelJob',
  { callers: ['admin'], secrets: ['SMTP_URL'] },
  async (context, { jobId, note, isOpenOnly }, admin) => {
    const { assignments, jobs } = context.collections;

    const cancelledAssignment = await context.runTransaction(async (transaction) => {
      const job = requireDocument(await transaction.get(jobs.doc(jobId)));
      if (job.status === 'cancelled') return null;
      if (isOpenOnly) assertOpen(job);

      const assignment = job.assignmentId
        ? requireDocument(await transaction.get(assignments.doc(job.assignmentId)))
        : null;
      if (assignment) {
        assertUnsubmitted(assignment);
        cancelAssignment(context, transaction, assignment, {
          actorId: admin.id,
          cancelReason: 'job_cancelled',
          cancelNote: note,
        });
      } else {
        transaction.update(jobs.doc(jobId), {
          status: 'cancelled',
          offersExpireAt: null,
          actionDueAt: null,
        });
      }
      writeAuditEntry(context, transaction, {
        action: 'job_cancelled',
        actorId: admin.id,
        subjectId: jobId,
      });
      return assignment;
    });

    if (cancelledAssignment) {
      const message = createCancellationMessage(cancelledAssignment, 'job_cancelled');
      await notifyUserById(context, cancelledAssignment.inspectorId, message);
    }
    await withdrawOutdatedOffers(context, jobId);
    return null;
  },
);
