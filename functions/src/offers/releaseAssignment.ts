import { UNSUBMITTED_STATUSES } from '@orada/domain';

import { cancelAssignment } from '../assignments/cancelAssignment';
import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { requireOwnDocument } from '../core/requireDocument';

export const releaseAssignment = defineCallable(
  'releaseAssignment',
  { callers: ['approved'] },
  (context, { assignmentId, reason }, inspector) =>
    context.runTransaction(async (transaction) => {
      const reference = context.collections.assignments.doc(assignmentId);
      const assignment = requireOwnDocument(await transaction.get(reference), inspector.id);
      if (assignment.status === 'cancelled') return null;
      if (!UNSUBMITTED_STATUSES.includes(assignment.status)) {
        throw new RefusalError(
          'release_after_submission',
          `assignment ${assignmentId} must be unsubmitted, received status ${assignment.status}`,
        );
      }
      cancelAssignment(context, transaction, assignment, {
        actorId: inspector.id,
        cancelReason: 'released',
        releaseReason: reason,
      });
      return null;
    }),
);
