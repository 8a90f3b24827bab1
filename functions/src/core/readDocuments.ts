import type {
  CollectionReference,
  DocumentData,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

/** Reads each distinct id in one request, and leaves out the documents that do not exist. */
export async function readDocuments<Data extends DocumentData>(
  transaction: Transaction,
  collection: CollectionReference<Data, Data>,
  ids: string[],
): Promise<Data[]> {
  if (ids.length === 0) return [];
  const snapshots = await transaction.getAll(...[...new Set(ids)].map((id) => collection.doc(id)));
  return snapshots.map((snapshot) => snapshot.data()).filter((data) => data !== undefined);
}

export async function readInTransaction<Data extends DocumentData>(
  transaction: Transaction,
  query: Query<Data, Data>,
): Promise<Data[]> {
  const snapshot = await transaction.get(query);
  return snapshot.docs.map((document) => document.data());
}
