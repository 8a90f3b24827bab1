import { getAssignmentId, getFirstValidRound, type Offer } from '@orada/domain';
import type { Query } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { readInTransaction } from '../core/readDocuments';
import { requireDocument } from '../core/requireDocument';
import { updateActionDueTime } from './updateActionDueTime';

const BATCH_SIZE = 400;

/**
 * Gives `status` to every offer of `query` that is still `sent`, and returns the ids of their jobs.
 * Each batch is a transaction, so it cannot overwrite a simultaneous accept or decline.
 */
async function closeOffers(
  context: ServerContext,
  query: Query<Offer, Offer>,
  status: 'expired' | 'withdrawn',
  isLost: (offer: Offer) => boolean = () => false,
): Promise<Set<string>> {
  const batchQuery = query.where('status', '==', 'sent').limit(BATCH_SIZE);
  const jobIds = new Set<string>();
  let batch: Offer[];
  do {
    batch = await context.runTransaction(async (transaction) => {
      const offers = await readInTransaction(transaction, batchQuery);
      const closedAt = context.clock.now();
      for (const offer of offers) {
        const lostAt = isLost(offer) ? closedAt : null;
        transaction.update(context.collections.offers.doc(offer.id), { status, closedAt, lostAt });
      }
      return offers;
    });
    for (const offer of batch) jobIds.add(offer.jobId);
  } while (batch.length === BATCH_SIZE);
  return jobIds;
}

/**
 * Withdraws the offers of earlier rounds, and all offers of a job that is not open. Call it after
 * the change to the job is committed. It is repeatable and never touches a newer round.
 */
export async function withdrawOutdatedOffers(context: ServerContext, jobId: string): Promise<void> {
  const { jobs, offers } = context.collections;
  const job = requireDocument(await jobs.doc(jobId).get());
  await closeOffers(
    context,
    offers.where('jobId', '==', jobId).where('round', '<', getFirstValidRound(job)),
    'withdrawn',
    (offer) => job.assignmentId === getAssignmentId(jobId, offer.round),
  );
}

/** Call it after the suspension or the start of the deletion is committed. It is repeatable. */
export async function withdrawInspectorOffers(
  context: ServerContext,
  inspectorId: string,
): Promise<void> {
  const query = context.collections.offers.where('inspectorId', '==', inspectorId);
  for (const jobId of await closeOffers(context, query, 'withdrawn')) {
    await updateActionDueTime(context, jobId);
  }
}

export async function expireOffers(context: ServerContext): Promise<void> {
  const query = context.collections.offers.where('expiresAt', '<=', context.clock.now());
  for (const jobId of await closeOffers(context, query, 'expired')) {
    await updateActionDueTime(context, jobId);
  }
}
