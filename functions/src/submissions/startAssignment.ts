import { defineCallable } from '../core/defineFunction';
import { requireOwnDocument } from '../core/requireDocument';

export const startAssignment = defineCallable(
  'startAssignment',
  { callers: ['approved'] },
  (context, { assignmentId }, inspector) =>
    context.runTransaction(async (transaction) => {
      const reference = context.collections.assignments.doc(assignmentId);
      const assignment = requireOwnDocument(await transaction.get(reference), inspector.id);
      if (assignment.status !== 'assigned') return { assignment };
      const changes = { status: 'in_progress', updatedAt: context.clock.now() } as const;
      transaction.update(reference, changes);
      return { assignment: { ...assignment, ...changes } };
    }),
);
