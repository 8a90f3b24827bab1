import type { PayoutExport } from '@orada/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/readDocuments';
import type { Payee } from './runPayoutBatch';

/** Reads the exports that contain earnings of `payees`, each with the number of those earnings. */
export async function readExports(
  context: ServerContext,
  transaction: Transaction,
  payees: Payee[],
): Promise<(PayoutExport & { affectedCount: number })[]> {
  const exportIds = payees
    .flatMap((payee) => payee.earnings)
    .flatMap((earning) => earning.exportId ?? []);
  const payoutExports = await readDocuments(
    transaction,
    context.collections.payoutExports,
    exportIds,
  );
  return payoutExports.map((payoutExport) => ({
    ...payoutExport,
    affectedCount: exportIds.filter((id) => id === payoutExport.id).length,
  }));
}
