import {
  type CollectionName,
  createConverter,
  type DocumentOf,
  MAX_IN_FILTER_LENGTH,
} from '@orada/domain';
import {
  collection,
  type CollectionReference,
  doc,
  documentId,
  type Firestore,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  type Query,
  query,
  where,
} from 'firebase/firestore';

import { splitIntoChunks } from '../splitIntoChunks';
import { withTimeout } from '../withTimeout';

// Every read here goes to the server. Offline, the SDK's default reads succeed with no documents.

export const READ_TIMEOUT_MS = 20_000;

/** Returns a typed reference whose documents are parsed on read. */
export function getCollection<Name extends CollectionName>(
  firestore: Firestore,
  name: Name,
): CollectionReference<DocumentOf<Name>> {
  return collection(firestore, name).withConverter(createConverter(name));
}

/** Resolves to null if the document does not exist. */
export async function fetchDocument<Name extends CollectionName>(
  firestore: Firestore,
  name: Name,
  id: string,
): Promise<DocumentOf<Name> | null> {
  const reference = doc(getCollection(firestore, name), id);
  return (await withTimeout(getDocFromServer(reference), READ_TIMEOUT_MS)).data() ?? null;
}

export async function fetchDocuments<Data>(documentQuery: Query<Data>): Promise<Data[]> {
  const snapshot = await withTimeout(getDocsFromServer(documentQuery), READ_TIMEOUT_MS);
  return snapshot.docs.map((document) => document.data());
}

/** Resolves to the documents that exist, in no particular order. For administrators only. */
export async function fetchDocumentsById<Name extends CollectionName>(
  firestore: Firestore,
  name: Name,
  ids: string[],
): Promise<DocumentOf<Name>[]> {
  const requests = splitIntoChunks([...new Set(ids)], MAX_IN_FILTER_LENGTH).map((chunk) =>
    fetchDocuments(query(getCollection(firestore, name), where(documentId(), 'in', chunk))),
  );
  return (await Promise.all(requests)).flat();
}

export async function fetchCount<Data>(documentQuery: Query<Data>): Promise<number> {
  return (await withTimeout(getCountFromServer(documentQuery), READ_TIMEOUT_MS)).data().count;
}
