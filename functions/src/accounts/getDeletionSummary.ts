import { INSPECTOR_STATUSES } from '@orada/domain';

import { defineCallable } from '../core/defineFunction';
import { readActiveAssignments, readEarningTotal } from './inspectorWork';

/** A callable, because the rules do not let a suspended inspector read these documents. */
export const getDeletionSummary = defineCallable(
  'getDeletionSummary',
  { callers: INSPECTOR_STATUSES },
  (context, _input, { id }) =>
    context.runTransaction(
      async (transaction) => {
        const [unpaidMinor, forfeitedMinor, assignments] = await Promise.all([
          readEarningTotal(context, transaction, id, 'approved'),
          readEarningTotal(context, transaction, id, 'pending'),
          readActiveAssignments(context, transaction, id),
        ]);
        const releasedJobs = assignments.map((assignment) => ({
          assignmentId: assignment.id,
          title: assignment.job.title,
          status: assignment.status,
        }));
        return { unpaidMinor, forfeitedMinor, releasedJobs };
      },
      { readOnly: true },
    ),
);
