import { cancelAssignment } from '../assignments/cancelAssignment';
import { defineCallable } from '../core/defineFunction';
import { requireDocument } from '../core/requireDocument';
import { notifyUserById } from '../notifications/notifyUser';
import { createCancellationMessage } from './jobMessages';
import { assertUnsubmitted } from './statusAssertions';

export const unassignJob = defineCallable(
  'unassignJob',
  { callers: ['admin'], secrets: ['SMTP_URL'] },
  async (context, { assignmentId, note }, admin) => {
    const reference = context.collections.assignments.doc(assignmentId);

    const cancelledAssignment = await context.runTransaction(async (transaction) => {
      const assignment = requireDocument(await transaction.get(reference));
      if (assignment.status === 'cancelled') return null;
      assertUnsubmitted(assignment);
      cancelAssignment(context, transaction, assignment, {
        actorId: admin.id,
        cancelReason: 'unassigned',
        cancelNote: note,
      });
      return assignment;
    });

    if (cancelledAssignment) {
      const message = createCancellationMessage(cancelledAssignment, 'unassigned');
      await notifyUserById(context, cancelledAssignment.inspectorId, message);
    }
    return null;
  },
);
