import type { Assignment, CancelReason, ReleaseReason } from '@orada/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { writeAuditEntry } from '../core/writeAuditEntry';

interface Cancellation {
  actorId: string;
  cancelReason: CancelReason;
  cancelNote?: string | null;
  releaseReason?: ReleaseReason | null;
}

/**
 * Cancels an active assignment, removes its pending earning, and reopens or cancels its job.
 * It only writes: the caller must have read `assignment` in `transaction` and checked its status.
 */
export function cancelAssignment(
  context: ServerContext,
  transaction: Transaction,
  assignment: Assignment,
  { actorId, cancelReason, cancelNote = null, releaseReason = null }: Cancellation,
): void {
  const { assignments, earnings, jobs } = context.collections;
  const now = context.clock.now();
  const isJobCancelled = cancelReason === 'job_cancelled';

  transaction.update(assignments.doc(assignment.id), {
    status: 'cancelled',
    cancelReason,
    cancelNote,
    releaseReason,
    reviewedAt: cancelReason === 'rejected' ? now : assignment.reviewedAt,
    updatedAt: now,
  });
  transaction.update(jobs.doc(assignment.jobId), {
    status: isJobCancelled ? 'cancelled' : 'open',
    offerRound: FieldValue.increment(1),
    offersExpireAt: null,
    assignmentId: null,
    cancelledAssignmentId: assignment.id,
    actionDueAt: isJobCancelled ? null : now,
  });
  transaction.delete(earnings.doc(assignment.id));
  writeAuditEntry(context, transaction, {
    action: 'assignment_cancelled',
    actorId,
    subjectId: assignment.id,
    inspectorId: assignment.inspectorId,
    reason: cancelNote,
    details: {
      cancelReason,
      releaseReason,
      removedEarningMinor: assignment.submissionCount > 0 ? assignment.job.feeMinor : 0,
    },
  });
}
