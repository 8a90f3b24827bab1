import { createPayeeSortKey } from '@orada/domain';

import { defineCallable } from '../core/defineFunction';
import { writeAuditEntry } from '../core/writeAuditEntry';
import { readExports } from './readExports';
import { describePayee, runPayoutBatch } from './runPayoutBatch';

/** Makes paid earnings approved again. Each stays in its export, unless that was undone. */
export const undoEarningPayments = defineCallable(
  'undoEarningPayments',
  { callers: ['admin'] },
  async (context, { reason, ...batch }, admin) => {
    const { earnings, payoutExports, users } = context.collections;
    const { changedCount } = await runPayoutBatch(context, batch, {
      isEligible: (earning) => earning.status === 'paid',
      async applyChange(transaction, payees) {
        const affectedExports = await readExports(context, transaction, payees);
        const activeExports = affectedExports.filter(({ undoneAt }) => undoneAt === null);
        for (const { id, unpaidCount, affectedCount } of activeExports) {
          transaction.update(payoutExports.doc(id), { unpaidCount: unpaidCount + affectedCount });
        }
        for (const payee of payees) {
          for (const earning of payee.earnings) {
            transaction.update(earnings.doc(earning.id), {
              status: 'approved',
              paidAt: null,
              payeeSortKey: createPayeeSortKey(payee.inspector),
              exportId: activeExports.find(({ id }) => id === earning.exportId)?.id ?? null,
              updatedAt: context.clock.now(),
            });
          }
          // This payout no longer counts, so an IBAN change is flagged at the next one.
          transaction.update(users.doc(payee.inspector.id), { lastPayoutAt: null });
          writeAuditEntry(context, transaction, {
            ...describePayee(payee),
            action: 'payment_undone',
            actorId: admin.id,
            reason,
          });
        }
      },
    });
    return { changedCount };
  },
);
