import type { PayoutExport } from '@orada/domain';

import { decryptIban } from '../accounts/ibanCipher';
import type { ServerContext } from '../core/context';
import { createCsv } from '../core/createCsv';
import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { requireDocument } from '../core/requireDocument';
import { writeAuditEntry } from '../core/writeAuditEntry';
import { getPayoutRows } from './payoutRows';

const HEADER_ROWS = {
  en: ['Name', 'IBAN', 'Amount', 'Reference'],
  tr: ['Ad Soyad', 'IBAN', 'Tutar', 'Açıklama'],
};

/** `1250,50`. */
function formatAmount(amountMinor: number): string {
  return `${Math.floor(amountMinor / 100)},${String(amountMinor % 100).padStart(2, '0')}`;
}

function recordDownload(
  context: ServerContext,
  exportId: string,
  actorId: string,
): Promise<PayoutExport> {
  const reference = context.collections.payoutExports.doc(exportId);
  return context.runTransaction(async (transaction) => {
    const payoutExport = requireDocument(await transaction.get(reference));
    if (payoutExport.undoneAt !== null) {
      throw new RefusalError('export_closed', `export ${exportId} is undone`);
    }
    transaction.update(reference, {
      downloadedAt: payoutExport.downloadedAt ?? context.clock.now(),
    });
    writeAuditEntry(context, transaction, {
      action: 'export_downloaded',
      actorId,
      subjectId: exportId,
    });
    return payoutExport;
  });
}

export const downloadPayoutExport = defineCallable(
  'downloadPayoutExport',
  { callers: ['admin'], secrets: ['IBAN_KEYS'] },
  async (context, { exportId }, admin) => {
    const { reference, language } = await recordDownload(context, exportId, admin.id);
    const snapshot = await getPayoutRows(context.firestore).where('exportId', '==', exportId).get();
    const rows = snapshot.docs
      .map((document) => document.data())
      .sort((left, right) => left.fullName.localeCompare(right.fullName, 'tr'))
      .map(({ fullName, encryptedIban, inspectorId, amountMinor }) => [
        fullName,
        decryptIban(encryptedIban, inspectorId, context.getSecret('IBAN_KEYS')),
        formatAmount(amountMinor),
        reference,
      ]);
    return { fileName: `${reference}.csv`, content: createCsv([HEADER_ROWS[language], ...rows]) };
  },
);
