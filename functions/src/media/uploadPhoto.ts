import { createHash } from 'node:crypto';

import {
  type Assignment,
  findPhotoFileViolation,
  findStoredPhotoViolation,
  findUploadViolation,
  type Inspector,
  type ParsedCallableInput,
} from '@orada/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { requireOwnDocument } from '../core/requireDocument';
import { refuseViolation } from '../submissions/refuseViolation';
import { queryPhotos, readListedPhotos } from './assignmentPhotos';
import { MediaRefusedError } from './MediaStore';
import { getPendingUploads } from './pendingUploads';

/** Resolves to the assignment if it accepts the photo, and to null if the photo is stored. */
async function authorizeUpload(
  context: ServerContext,
  transaction: Transaction,
  { assignmentId, photo }: ParsedCallableInput<'uploadPhoto'>,
  inspector: Inspector,
): Promise<Assignment | null> {
  const { assignments, photos } = context.collections;
  const assignmentSnapshot = await transaction.get(assignments.doc(assignmentId));
  const assignment = requireOwnDocument(assignmentSnapshot, inspector.id);
  const storedPhoto = (await transaction.get(photos.doc(photo.id))).data();
  if (storedPhoto) {
    const violation = findStoredPhotoViolation(photo, assignmentId, storedPhoto);
    return violation ? refuseViolation(violation) : null;
  }

  // A submission changes the assignment, so the lock on the assignment also covers the listing.
  const [listedPhotos, countSnapshot] = await Promise.all([
    readListedPhotos(context, assignment),
    queryPhotos(context, assignmentId).count().get(),
  ]);
  const storedPhotoCount = countSnapshot.data().count;
  const receipt = { assignment, inspector, listedPhotos, storedPhotoCount };
  const violation = findUploadViolation(photo, receipt);
  return violation ? refuseViolation(violation) : assignment;
}

async function storeBytes(context: ServerContext, bytes: Uint8Array, key: string): Promise<string> {
  try {
    return (await context.mediaStore.upload(bytes, key)).storageKey;
  } catch (error) {
    if (error instanceof MediaRefusedError) {
      throw new RefusalError('photo_store_refused', error.message);
    }
    throw error;
  }
}

export const uploadPhoto = defineCallable(
  'uploadPhoto',
  {
    callers: ['approved', 'suspended'],
    // A request holds several copies of a file of up to 3 MB.
    memory: '512MiB',
    concurrency: 20,
    // The largest file takes 1,000 s at 32 kbit/s, the slowest uplink that the app waits for.
    timeoutSeconds: 1_200,
  },
  async (context, input, inspector) => {
    const { assignmentId, photo } = input;
    const bytes = Buffer.from(input.base64, 'base64');
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    const fileViolation = findPhotoFileViolation(photo, { bytes, sha256 });
    if (fileViolation) refuseViolation(fileViolation);

    const authorize = (transaction: Transaction) =>
      authorizeUpload(context, transaction, input, inspector);
    const isReplay = !(await context.runTransaction(authorize, { readOnly: true }));
    if (isReplay) return null;

    // With the checksum in the key, a concurrent request cannot replace the bytes with others.
    const key = `${assignmentId}.${photo.id}.${sha256}`;
    const pendingUpload = getPendingUploads(context).doc(key);
    await pendingUpload.set({ assignmentId });
    const storageKey = await storeBytes(context, bytes, key);

    await context.runTransaction(async (transaction) => {
      // The assignment can change while the bytes are stored.
      const assignment = await authorize(transaction);
      transaction.delete(pendingUpload);
      if (!assignment) return;
      transaction.create(context.collections.photos.doc(photo.id), {
        ...photo,
        assignmentId,
        jobId: assignment.jobId,
        inspectorId: inspector.id,
        storageKey,
        byteCount: bytes.length,
        uploadedAt: context.clock.now(),
      });
    });
    return null;
  },
);
