import { PAYOUT_BATCH_SIZE } from '@orada/domain';

import { defineCallable } from '../core/defineFunction';
import { requireDocument } from '../core/requireDocument';
import { writeAuditEntry } from '../core/writeAuditEntry';

/** Voids an export and makes one batch of its unpaid earnings exportable again. Paid ones stay. */
export const undoPayoutExport = defineCallable(
  'undoPayoutExport',
  { callers: ['admin'] },
  (context, { exportId, reason }, admin) => {
    const { earnings, payoutExports } = context.collections;
    const unpaidQuery = earnings
      .where('exportId', '==', exportId)
      .where('status', '==', 'approved')
      .limit(PAYOUT_BATCH_SIZE);

    return context.runTransaction(async (transaction) => {
      const payoutExport = requireDocument(await transaction.get(payoutExports.doc(exportId)));
      const { docs } = await transaction.get(unpaidQuery);
      const remainingCount =
        docs.length < PAYOUT_BATCH_SIZE ? 0 : payoutExport.unpaidCount - docs.length;

      for (const { ref } of docs) transaction.update(ref, { exportId: null });
      transaction.update(payoutExports.doc(exportId), {
        unpaidCount: remainingCount,
        undoneAt: payoutExport.undoneAt ?? context.clock.now(),
      });
      if (payoutExport.undoneAt === null) {
        writeAuditEntry(context, transaction, {
          action: 'export_undone',
          actorId: admin.id,
          subjectId: exportId,
          reason,
        });
      }
      return { remainingCount };
    });
  },
);
