import type { Assignment } from '@orada/domain';
import { chunk } from 'es-toolkit';
import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { deleteAssignmentPhotos } from '../media/assignmentPhotos';
import { withdrawInspectorOffers } from '../offers/closeOffers';
import { getPayoutRows } from '../payouts/payoutRows';
import { getEmailRecordReference } from '../signIn/signInRecords';
import { findAuthUser } from './findAuthUser';
import { getIbanReference } from './ibanStore';

const CONCURRENT_DOCUMENT_COUNT = 20;

async function forEachDocument<Data extends DocumentData>(
  query: Query<Data, Data>,
  handleDocument: (document: QueryDocumentSnapshot<Data, Data>) => Promise<unknown>,
): Promise<void> {
  for (const documents of chunk((await query.get()).docs, CONCURRENT_DOCUMENT_COUNT)) {
    await Promise.all(documents.map(handleDocument));
  }
}

/** Keeps only the approved submission, if any, and its photos. Notes are free text, so they go. */
async function eraseUnapprovedContent(
  context: ServerContext,
  assignment: Assignment,
): Promise<void> {
  const { assignments, submissions } = context.collections;
  const keptSubmissionId = assignment.status === 'approved' ? assignment.latestSubmissionId : null;
  const { docs } = await submissions.where('assignmentId', '==', assignment.id).get();
  const keptPhotos = docs.find(({ id }) => id === keptSubmissionId)?.data().photos ?? [];

  await assignments.doc(assignment.id).update({
    latestSubmissionId: keptSubmissionId,
    reviewNote: null,
    cancelNote: null,
  });
  await deleteAssignmentPhotos(context, assignment.id, new Set(keptPhotos.map(({ id }) => id)));
  await Promise.all(
    docs.filter(({ id }) => id !== keptSubmissionId).map(({ ref }) => ref.delete()),
  );
}

async function eraseSignInData(context: ServerContext, userId: string): Promise<void> {
  const email = (await findAuthUser(context.auth, { uid: userId }))?.email;
  if (!email) return;
  await getEmailRecordReference(context, email).delete();
  await context.auth.deleteUser(userId);
}

/**
 * Erases the personal data of `userId`, which must have no active assignment. Every step can be
 * repeated. The function must declare the secret `SIGN_IN_CODE_KEY`.
 */
export async function eraseAccount(context: ServerContext, userId: string): Promise<void> {
  const { assignments, auditEntries, deviceTokens, notifications, users } = context.collections;
  await withdrawInspectorOffers(context, userId);
  await getIbanReference(context.firestore, userId).delete();
  await forEachDocument(assignments.where('inspectorId', '==', userId), (document) =>
    eraseUnapprovedContent(context, document.data()),
  );
  await forEachDocument(auditEntries.where('inspectorId', '==', userId), async (document) => {
    if (document.data().reason !== null) await document.ref.update({ reason: null });
  });
  await forEachDocument(deviceTokens.where('userId', '==', userId), ({ ref }) => ref.delete());
  await forEachDocument(notifications.where('userId', '==', userId), ({ ref }) => ref.delete());
  const payoutRows = getPayoutRows(context.firestore);
  await forEachDocument(payoutRows.where('inspectorId', '==', userId), ({ ref }) => ref.delete());
  await eraseSignInData(context, userId);
  // The user document goes last, because only it records that the deletion is unfinished.
  await users.doc(userId).delete();
}
