import type { DocumentData, Query, Transaction } from 'firebase-admin/firestore';

export async function readInTransaction<Data extends DocumentData>(
  transaction: Transaction,
  query: Query<Data, Data>,
): Promise<Data[]> {
  const snapshot = await transaction.get(query);
  return snapshot.docs.map((document) => document.data());
}
