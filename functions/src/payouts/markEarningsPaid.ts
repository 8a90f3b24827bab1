import { toTurkiyeDate } from '@orada/domain';

import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { writeAuditEntry } from '../core/writeAuditEntry';
import { notifyUser, type UserMessage } from '../notifications/notifyUser';
import { readExports } from './readExports';
import { describePayee, runPayoutBatch } from './runPayoutBatch';

const PAID_MESSAGE: UserMessage = {
  push: {
    en: { title: 'Your payment was sent', body: 'Open Earnings to see the details.' },
    tr: { title: 'Ödemeniz yapıldı', body: 'Ayrıntılar için Kazançlar’ı açın.' },
  },
  target: { screen: 'earnings' },
};

export const markEarningsPaid = defineCallable(
  'markEarningsPaid',
  { callers: ['admin'] },
  async (context, { paidAt, ...batch }, admin) => {
    const { earnings, payoutExports, users } = context.collections;
    const now = context.clock.now();
    if (paidAt > toTurkiyeDate(now)) {
      throw new RefusalError(
        'paid_date_in_future',
        `paidAt must be ${toTurkiyeDate(now)} or earlier, received ${paidAt}`,
      );
    }

    const { changedCount, payees: paidPayees } = await runPayoutBatch(context, batch, {
      isEligible: (earning) => earning.status === 'approved',
      async applyChange(transaction, payees) {
        const affectedExports = await readExports(context, transaction, payees);
        for (const { id, unpaidCount, affectedCount } of affectedExports) {
          transaction.update(payoutExports.doc(id), { unpaidCount: unpaidCount - affectedCount });
        }
        for (const payee of payees) {
          for (const { id } of payee.earnings) {
            transaction.update(earnings.doc(id), {
              status: 'paid',
              paidAt,
              updatedAt: now,
              // A paid earning outlives the account, so it must not hold the name.
              payeeSortKey: payee.inspector.id,
            });
          }
          // The money went to the IBAN in the export, so a later change stays flagged.
          const payoutTimes = payee.earnings.map(
            ({ exportId }) => affectedExports.find(({ id }) => id === exportId)?.createdAt ?? now,
          );
          const lastPayoutAt = Math.max(payee.inspector.lastPayoutAt ?? 0, ...payoutTimes);
          transaction.update(users.doc(payee.inspector.id), { lastPayoutAt });
          writeAuditEntry(context, transaction, {
            ...describePayee(payee),
            action: 'earnings_paid',
            actorId: admin.id,
          });
        }
      },
    });
    await Promise.all(
      paidPayees.map(({ inspector }) => notifyUser(context, inspector, PAID_MESSAGE)),
    );
    return { changedCount };
  },
);
