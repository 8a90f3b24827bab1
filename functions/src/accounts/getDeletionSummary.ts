import {
  ACTIVE_STATUSES,
  type Assignment,
  type EarningStatus,
  INSPECTOR_STATUSES,
  sumAmountsMinor,
} from '@orada/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineFunction';
import { readInTransaction } from '../core/readDocuments';

export async function readEarningTotal(
  { collections }: ServerContext,
  transaction: Transaction,
  inspectorId: string,
  status: EarningStatus,
): Promise<number> {
  const earnings = await readInTransaction(
    transaction,
    collections.earnings.where('inspectorId', '==', inspectorId).where('status', '==', status),
  );
  return sumAmountsMinor(earnings);
}

export function readActiveAssignments(
  { collections }: ServerContext,
  transaction: Transaction,
  inspectorId: string,
): Promise<Assignment[]> {
  return readInTransaction(
    transaction,
    collections.assignments
      .where('inspectorId', '==', inspectorId)
      .where('status', 'in', ACTIVE_STATUSES),
  );
}

/** A callable, because the rules do not let a suspended inspector read these documents. */
export const getDeletionSummary = defineCallable(
  'getDeletionSummary',
  { callers: INSPECTOR_STATUSES },
  (context, _input, { id }) =>
    context.firestore.runTransaction(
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
