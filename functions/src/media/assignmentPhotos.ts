import type { Assignment, PhotoMetadata } from '@orada/domain';
import { chunk } from 'es-toolkit';

import type { ServerContext } from '../core/context';
import { deletePendingUpload, getPendingUploads } from './pendingUploads';

const PARALLEL_DELETION_COUNT = 20;

export function queryPhotos({ collections }: ServerContext, assignmentId: string) {
  return collections.photos.where('assignmentId', '==', assignmentId);
}

/** Resolves to the photos that any submission of the assignment lists. */
export async function readListedPhotos(
  { collections }: ServerContext,
  assignment: Assignment,
): Promise<PhotoMetadata[]> {
  if (assignment.submissionCount === 0) return [];
  const snapshot = await collections.submissions.where('assignmentId', '==', assignment.id).get();
  return snapshot.docs.flatMap((document) => document.data().photos);
}

/** Deletes the documents and bytes of an assignment's photos. It can be repeated after a failure. */
export async function deleteAssignmentPhotos(
  context: ServerContext,
  assignmentId: string,
  keptPhotoIds: ReadonlySet<string> = new Set(),
): Promise<void> {
  const { docs } = await queryPhotos(context, assignmentId).get();
  const deletedDocuments = docs.filter((document) => !keptPhotoIds.has(document.id));
  for (const documents of chunk(deletedDocuments, PARALLEL_DELETION_COUNT)) {
    await Promise.all(
      documents.map(async (document) => {
        // The document goes last, because only it names the bytes.
        await context.mediaStore.delete(document.data().storageKey);
        await document.ref.delete();
      }),
    );
  }

  const pendingUploads = getPendingUploads(context).where('assignmentId', '==', assignmentId);
  for (const { id } of (await pendingUploads.get()).docs) await deletePendingUpload(context, id);
}
