import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { writeAuditEntry } from '../core/writeAuditEntry';

export function createDeletionEntryQuery(context: ServerContext, userId: string) {
  return context.collections.auditEntries
    .where('inspectorId', '==', userId)
    .where('action', '==', 'account_deleted')
    .limit(1);
}

/** Call it only when the deletion is irreversible: the entry makes phones erase the user's data. */
export function writeDeletionEntry(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): void {
  writeAuditEntry(context, transaction, {
    action: 'account_deleted',
    actorId: userId,
    subjectId: userId,
    inspectorId: userId,
  });
}
