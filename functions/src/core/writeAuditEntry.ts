import type { AuditEntry } from '@orada/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from './context';

type AuditFields = Pick<AuditEntry, 'action' | 'actorId' | 'subjectId'> &
  Partial<Pick<AuditEntry, 'inspectorId' | 'reason' | 'details'>>;

/** Records a change in the transaction that makes it. */
export function writeAuditEntry(
  context: Pick<ServerContext, 'collections' | 'clock'>,
  transaction: Transaction,
  { inspectorId = null, reason = null, details = {}, ...fields }: AuditFields,
): void {
  const reference = context.collections.auditEntries.doc();
  transaction.create(reference, {
    ...fields,
    id: reference.id,
    inspectorId,
    reason,
    details,
    createdAt: context.clock.now(),
  });
}
