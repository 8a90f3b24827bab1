import { createPayeeSortKey, listMissingPhotoIds } from '@orada/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineFunction';
import { readDocuments } from '../core/readDocuments';
import { RefusalError } from '../core/RefusalError';
import { requireDocument } from '../core/requireDocument';
import { commitDecision } from './commitDecision';

async function assertPhotosArrived(
  { collections }: ServerContext,
  transaction: Transaction,
  submissionId: string,
): Promise<void> {
  const snapshot = await transaction.get(collections.submissions.doc(submissionId));
  const { assignmentId, photos } = requireDocument(snapshot);
  const photoIds = photos.map(({ id }) => id);
  const storedPhotos = await readDocuments(transaction, collections.photos, photoIds);
  const ownPhotos = storedPhotos.filter((photo) => photo.assignmentId === assignmentId);
  const missingIds = listMissingPhotoIds(photos, ownPhotos);
  if (missingIds.length === 0) return;
  throw new RefusalError('photos_pending', `photos ${missingIds.join(', ')} have not arrived`, {
    arrivedCount: photos.length - missingIds.length,
    photoCount: photos.length,
  });
}

export const approveSubmission = defineCallable(
  'approveSubmission',
  { callers: ['admin'] },
  async (context, target, admin) => {
    const { assignments, earnings, jobs, users } = context.collections;
    await commitDecision(
      context,
      { ...target, decision: 'approve', adminId: admin.id, reason: null },
      async (transaction, { id, jobId, inspectorId }) => {
        await assertPhotosArrived(context, transaction, target.submissionId);
        const user = (await transaction.get(users.doc(inspectorId))).data();
        const payeeSortKey = user?.role === 'inspector' ? createPayeeSortKey(user) : inspectorId;
        const now = context.clock.now();
        const approval = { status: 'approved', updatedAt: now } as const;
        transaction.update(assignments.doc(id), { ...approval, reviewedAt: now });
        transaction.update(earnings.doc(id), { ...approval, approvedAt: now, payeeSortKey });
        transaction.update(jobs.doc(jobId), { status: 'completed', actionDueAt: null });
      },
    );
    return null;
  },
);
