import { indexInspector, type Inspector, type InspectorStatus } from '@orada/domain';

import type { ServerContext } from '../core/context';
import { writeAuditEntry } from '../core/writeAuditEntry';
import { notifyUser, type UserMessage } from '../notifications/notifyUser';
import { withdrawInspectorOffers } from '../offers/closeOffers';
import { offerOpenJobs } from '../offers/offerOpenJobs';
import { readInspector } from './readInspector';

interface StatusChange {
  inspectorId: string;
  adminId: string;
  fromStatus: InspectorStatus;
  toStatus: InspectorStatus;
  auditAction: string;
  reason?: string | null;
  message: UserMessage;
}

function writeStatus(
  context: ServerContext,
  { inspectorId, adminId, fromStatus, toStatus, auditAction, reason = null }: StatusChange,
): Promise<{ inspector: Inspector; isReplay: boolean }> {
  return context.runTransaction(async (transaction) => {
    const storedInspector = await readInspector(context, transaction, inspectorId, [
      fromStatus,
      toStatus,
    ]);
    if (storedInspector.status === toStatus) return { inspector: storedInspector, isReplay: true };

    const inspector = indexInspector({
      ...storedInspector,
      status: toStatus,
      rejectionReason: toStatus === 'rejected' ? reason : null,
      suspensionReason: toStatus === 'suspended' ? reason : null,
      suspendedAt: toStatus === 'suspended' ? context.clock.now() : null,
    });
    transaction.set(context.collections.users.doc(inspectorId), inspector);
    writeAuditEntry(context, transaction, {
      action: auditAction,
      actorId: adminId,
      subjectId: inspectorId,
      inspectorId,
      reason,
    });
    return { inspector, isReplay: false };
  });
}

/**
 * Commits an administrator's decision, brings the inspector's offers in line with it, and then
 * sends its one message. A replay repeats only the offer step, which may have been interrupted.
 */
export async function changeStatus(context: ServerContext, change: StatusChange): Promise<void> {
  const { inspector, isReplay } = await writeStatus(context, change);
  try {
    if (inspector.status === 'approved') await offerOpenJobs(context, inspector.id);
    if (inspector.status === 'suspended') await withdrawInspectorOffers(context, inspector.id);
  } finally {
    if (!isReplay) await notifyUser(context, inspector, change.message);
  }
}
