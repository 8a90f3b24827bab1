import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { RefusalError } from './RefusalError';

/** Returns the data of `snapshot`, or refuses with `not_found`. */
export function requireDocument<Data>(snapshot: DocumentSnapshot<Data>): Data {
  const data = snapshot.data();
  if (data === undefined) throw createNotFoundError(snapshot.ref.path);
  return data;
}

/** Refuses another inspector's document as `not_found` too, so that its existence stays private. */
export function requireOwnDocument<Data extends { inspectorId: string }>(
  snapshot: DocumentSnapshot<Data>,
  inspectorId: string,
): Data {
  const data = requireDocument(snapshot);
  if (data.inspectorId !== inspectorId) throw createNotFoundError(snapshot.ref.path);
  return data;
}

function createNotFoundError(path: string): RefusalError {
  return new RefusalError('not_found', `document ${path} does not exist`);
}
