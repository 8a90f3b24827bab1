import {
  createOffer,
  EARTH_RADIUS_M,
  findExcludedInspectorIds,
  type Inspector,
  isMatch,
  MAX_IN_FILTER_LENGTH,
  toDegrees,
} from '@orada/domain';
import { chunk } from 'es-toolkit';

import type { ServerContext } from '../core/context';
import { readDocuments, readInTransaction } from '../core/readDocuments';

async function findMatchingJobIds(context: ServerContext, inspector: Inspector): Promise<string[]> {
  // The extra metre absorbs floating-point error for a job due north or south.
  const latSpan = toDegrees((inspector.radiusKm * 1000 + 1) / EARTH_RADIUS_M);
  const candidates = await context.collections.jobs
    .where('status', '==', 'open')
    .where('lat', '>=', inspector.homeLat - latSpan)
    .where('lat', '<=', inspector.homeLat + latSpan)
    .where('offersExpireAt', '>', context.clock.now())
    .get();
  return candidates.docs.filter((job) => isMatch(job.data(), inspector)).map((job) => job.id);
}

function offerJobs(context: ServerContext, inspectorId: string, jobIds: string[]): Promise<number> {
  const { assignments, jobs, offers, users } = context.collections;
  return context.runTransaction(async (transaction) => {
    const inspector = (await transaction.get(users.doc(inspectorId))).data();
    if (inspector?.role !== 'inspector') return 0;
    const currentJobs = await readDocuments(transaction, jobs, jobIds);
    const history = {
      offers: await readInTransaction(
        transaction,
        offers.where('inspectorId', '==', inspectorId).where('jobId', 'in', jobIds),
      ),
      assignments: await readInTransaction(
        transaction,
        assignments.where('inspectorId', '==', inspectorId).where('jobId', 'in', jobIds),
      ),
    };

    const now = context.clock.now();
    let offerCount = 0;
    for (const job of currentJobs) {
      const expiresAt = job.offersExpireAt;
      if (job.status !== 'open' || expiresAt === null || expiresAt <= now) continue;
      if (!isMatch(job, inspector)) continue;
      if (findExcludedInspectorIds(job, history, now).has(inspectorId)) continue;
      const offer = createOffer(job, inspectorId, { sentAt: now, expiresAt });
      // Replaces the offer of the same send if a suspension withdrew it.
      transaction.set(offers.doc(offer.id), offer);
      if (job.actionDueAt !== expiresAt) {
        transaction.update(jobs.doc(job.id), { actionDueAt: expiresAt });
      }
      offerCount++;
    }
    return offerCount;
  });
}

/**
 * Adds an inspector to the unexpired latest send of each open job that they match, and returns the
 * number of new offers. Call it after a change to the user document is committed. It is repeatable.
 */
export async function offerOpenJobs(context: ServerContext, inspectorId: string): Promise<number> {
  const inspector = (await context.collections.users.doc(inspectorId).get()).data();
  if (inspector?.role !== 'inspector' || inspector.status !== 'approved') return 0;
  let offerCount = 0;
  for (const jobIds of chunk(await findMatchingJobIds(context, inspector), MAX_IN_FILTER_LENGTH)) {
    offerCount += await offerJobs(context, inspectorId, jobIds);
  }
  return offerCount;
}
