import { type Language, type PayoutExport, sumAmountsMinor, toTurkiyeDate } from '@orada/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { encryptIban } from '../accounts/ibanCipher';
import { readIbans } from '../accounts/ibanStore';
import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { writeAuditEntry } from '../core/writeAuditEntry';
import { getPayoutRows } from './payoutRows';
import { describePayee, runPayoutBatch } from './runPayoutBatch';

function createEmptyExport(id: string, language: Language, createdAt: number): PayoutExport {
  const compactDate = toTurkiyeDate(createdAt).replaceAll('-', '');
  return {
    id,
    reference: `ORADA-${compactDate}-${id.slice(0, 4).toUpperCase()}`,
    language,
    earningCount: 0,
    totalMinor: 0,
    unpaidCount: 0,
    createdAt,
    downloadedAt: null,
    undoneAt: null,
  };
}

/** Adds approved earnings that are in no export to the export `exportId`. */
export const exportEarnings = defineCallable(
  'exportEarnings',
  { callers: ['admin'], secrets: ['IBAN_KEYS'] },
  async (context, { exportId, ...batch }, admin) => {
    const { collections, firestore } = context;
    const exportReference = collections.payoutExports.doc(exportId);

    const { changedCount } = await runPayoutBatch(context, batch, {
      isEligible: (earning) => earning.status === 'approved' && earning.exportId === null,
      async applyChange(transaction, payees) {
        const payoutExport =
          (await transaction.get(exportReference)).data() ??
          createEmptyExport(exportId, admin.language, context.clock.now());
        if (payoutExport.downloadedAt !== null || payoutExport.undoneAt !== null) {
          throw new RefusalError('export_closed', `export ${exportId} is downloaded or undone`);
        }
        const inspectorIds = payees.map(({ inspector }) => inspector.id);
        const ibans = await readIbans(context, inspectorIds, transaction);

        for (const payee of payees) {
          const { id: inspectorId, fullName } = payee.inspector;
          const iban = ibans.get(inspectorId);
          if (!iban) throw new Error(`inspector ${inspectorId} has no stored IBAN`);
          transaction.set(
            getPayoutRows(firestore).doc(`${exportId}_${inspectorId}`),
            {
              exportId,
              inspectorId,
              fullName,
              encryptedIban: encryptIban(iban, inspectorId, context.getSecret('IBAN_KEYS')),
              amountMinor: FieldValue.increment(sumAmountsMinor(payee.earnings)),
            },
            { merge: true },
          );
          writeAuditEntry(context, transaction, {
            ...describePayee(payee),
            action: 'earnings_exported',
            actorId: admin.id,
            subjectId: exportId,
          });
        }

        const earnings = payees.flatMap((payee) => payee.earnings);
        for (const { id } of earnings)
          transaction.update(collections.earnings.doc(id), { exportId });
        transaction.set(exportReference, {
          ...payoutExport,
          earningCount: payoutExport.earningCount + earnings.length,
          unpaidCount: payoutExport.unpaidCount + earnings.length,
          totalMinor: payoutExport.totalMinor + sumAmountsMinor(earnings),
        });
      },
    });
    return { changedCount };
  },
);
