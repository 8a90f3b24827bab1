import {
  ACTIVE_STATUSES,
  type Assignment,
  type EarningStatus,
  sumAmountsMinor,
} from '@orada/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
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
