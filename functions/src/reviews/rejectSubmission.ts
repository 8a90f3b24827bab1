import { cancelAssignment } from '../assignments/cancelAssignment';
import { defineCallable } from '../core/defineFunction';
import { commitDecision } from './commitDecision';

export const rejectSubmission = defineCallable(
  'rejectSubmission',
  { callers: ['admin'], secrets: ['SMTP_URL'] },
  async (context, input, admin) => {
    await commitDecision(
      context,
      { ...input, decision: 'reject', adminId: admin.id },
      (transaction, assignment) =>
        cancelAssignment(context, transaction, assignment, {
          actorId: admin.id,
          cancelReason: 'rejected',
          cancelNote: input.reason,
        }),
    );
    return null;
  },
);
