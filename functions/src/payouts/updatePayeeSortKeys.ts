import { createPayeeSortKey, type Inspector } from '@orada/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';

/** Keeps a renamed inspector's approved earnings together. It reads, so call it before any write. */
export async function updatePayeeSortKeys(
  { collections }: ServerContext,
  transaction: Transaction,
  inspector: Inspector,
): Promise<void> {
  const { docs } = await transaction.get(
    collections.earnings.where('inspectorId', '==', inspector.id).where('status', '==', 'approved'),
  );
  const payeeSortKey = createPayeeSortKey(inspector);
  for (const { ref } of docs) transaction.update(ref, { payeeSortKey });
}
