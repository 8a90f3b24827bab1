import {
  type Assignment,
  createAssignment,
  getAssignmentId,
  getOverdueTime,
  isOfferActive,
  type Job,
  type Offer,
} from '@orada/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { requireDocument, requireOwnDocument } from '../core/requireDocument';
import { readTemplate } from '../templates/readTemplate';
import { withdrawOutdatedOffers } from './closeOffers';
import { retryOnContention } from './retryOnContention';

/**
 * Commits only if the job and the offer are unchanged since they were read. Preconditions replace
 * read locks, with which simultaneous callers would deadlock on the job.
 */
function commitAssignment(
  context: ServerContext,
  jobSnapshot: DocumentSnapshot<Job, Job>,
  offerSnapshot: DocumentSnapshot<Offer, Offer>,
): Promise<Assignment> {
  const { assignments, users } = context.collections;
  const job = requireDocument(jobSnapshot);
  const { id: offerId, inspectorId, expiresAt } = requireDocument(offerSnapshot);

  return context.runTransaction(
    async (transaction) => {
      const user = (await transaction.get(users.doc(inspectorId))).data();
      if (user?.role !== 'inspector' || user.status !== 'approved' || user.deletionStartedAt) {
        throw new RefusalError('not_permitted', `inspector ${inspectorId} is no longer approved`);
      }
      const now = context.clock.now();
      if (now >= expiresAt) {
        throw new RefusalError('unavailable', `offer ${offerId} expired at ${expiresAt}`);
      }
      const assignment = createAssignment(job, inspectorId, now);
      transaction.update(
        jobSnapshot.ref,
        { status: 'assigned', assignmentId: assignment.id, actionDueAt: getOverdueTime(job) },
        { lastUpdateTime: jobSnapshot.updateTime },
      );
      transaction.update(
        offerSnapshot.ref,
        { status: 'accepted', closedAt: now },
        { lastUpdateTime: offerSnapshot.updateTime },
      );
      transaction.create(assignments.doc(assignment.id), assignment);
      return assignment;
    },
    { maxAttempts: 1 },
  );
}

/** Reads without locks first, so that a late caller is refused without a transaction. */
async function assignJob(
  context: ServerContext,
  offerId: string,
  inspectorId: string,
): Promise<Assignment> {
  const { assignments, jobs, offers } = context.collections;
  const offerSnapshot = await offers.doc(offerId).get();
  const offer = requireOwnDocument(offerSnapshot, inspectorId);
  const jobSnapshot = await jobs.doc(offer.jobId).get();
  if (isOfferActive(offer, requireDocument(jobSnapshot), context.clock.now())) {
    return commitAssignment(context, jobSnapshot, offerSnapshot);
  }
  const assignmentId = getAssignmentId(offer.jobId, offer.round);
  const assignment = (await assignments.doc(assignmentId).get()).data();
  if (assignment?.inspectorId === inspectorId) return assignment;
  throw new RefusalError('unavailable', `offer ${offerId} can no longer win job ${offer.jobId}`);
}

export const acceptOffer = defineCallable(
  'acceptOffer',
  { callers: ['approved'] },
  async (context, { offerId }, inspector) => {
    const assignment = await retryOnContention(() => assignJob(context, offerId, inspector.id));
    // The job is won even if this fails. `updateOfferStatuses` finishes the withdrawal.
    await withdrawOutdatedOffers(context, assignment.jobId).catch((error: unknown) => {
      logger.error(`offer withdrawal failed for jobId ${assignment.jobId}`, error);
    });
    return { assignment, template: await readTemplate(context.collections, assignment.job) };
  },
);
