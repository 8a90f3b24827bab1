import type { CollectionReference } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';

/**
 * Written before the bytes and deleted with the creation of the photo document. One that remains
 * names bytes that no document does, so that they can still be deleted. Its id is the store's key.
 */
interface PendingUpload {
  assignmentId: string;
}

export function getPendingUploads({ firestore }: ServerContext) {
  return firestore.collection('pendingUploads') as CollectionReference<PendingUpload>;
}

export async function deletePendingUpload(context: ServerContext, key: string): Promise<void> {
  // A duplicate request can leave a record for bytes that the first request completed.
  const photos = await context.collections.photos.where('storageKey', '==', key).limit(1).get();
  if (photos.empty) await context.mediaStore.delete(key);
  await getPendingUploads(context).doc(key).delete();
}
