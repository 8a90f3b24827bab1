import {
  calculateOfferExpiry,
  createOffer,
  findExcludedInspectorIds,
  type Inspector,
  isMatch,
  type Job,
  type SendResult,
} from '@orada/domain';
import { pick } from 'es-toolkit';
import { FieldPath, type Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { readInTransaction } from '../core/readDocuments';
import { requireDocument } from '../core/requireDocument';
import { createCandidateQuery } from './createCandidateQuery';
import {
  createRetentionField,
  getProgressReference,
  type OutboxEntry,
  type SendProgress,
  sendProgressSchema,
  writeOutboxEntry,
} from './sendRecords';

export const CANDIDATE_PAGE_SIZE = 250;

interface PageResult {
  recipients: Inspector[];
  /** Null without recipients. */
  outboxEntry: OutboxEntry | null;
  /** Null while the job has more pages. */
  result: SendResult | null;
}

function createFinalResult(
  job: Job,
  { offerCount, skippedCount }: SendProgress,
  outcome: SendResult['outcome'],
): SendResult {
  return { jobId: job.id, outcome, offerCount, skippedCount };
}

/** Returns the job and the progress as they are at the start of a new send. */
function startSend(job: Job, now: number): { job: Job; progress: SendProgress } {
  const sendNumber = job.sendCount + 1;
  return {
    job: {
      ...job,
      sendCount: sendNumber,
      offersExpireAt: calculateOfferExpiry(now, job),
      cancelledAssignmentId: null,
    },
    progress: {
      sendNumber,
      lastCandidateId: null,
      offerCount: 0,
      skippedCount: 0,
      isComplete: false,
    },
  };
}

/** `matches` must be in id order, so that one range query reads their earlier offers. */
async function removeExcludedInspectors(
  context: ServerContext,
  transaction: Transaction,
  job: Job,
  matches: Inspector[],
): Promise<Inspector[]> {
  const [firstMatch, lastMatch] = [matches.at(0), matches.at(-1)];
  if (!firstMatch || !lastMatch) return [];
  const offerQuery = context.collections.offers
    .where('jobId', '==', job.id)
    .where('inspectorId', '>=', firstMatch.id)
    .where('inspectorId', '<=', lastMatch.id);
  const assignmentQuery = context.collections.assignments.where('jobId', '==', job.id);
  const [offers, assignments] = await Promise.all([
    readInTransaction(transaction, offerQuery),
    readInTransaction(transaction, assignmentQuery),
  ]);
  const excludedIds = findExcludedInspectorIds(job, { offers, assignments }, context.clock.now());
  return matches.filter((inspector) => !excludedIds.has(inspector.id));
}

async function readNextPage(
  context: ServerContext,
  transaction: Transaction,
  job: Job,
  progress: SendProgress,
): Promise<{ recipients: Inspector[]; progress: SendProgress }> {
  const query = createCandidateQuery(context, job)
    .orderBy(FieldPath.documentId())
    .limit(CANDIDATE_PAGE_SIZE);
  const candidates = await readInTransaction(
    transaction,
    progress.lastCandidateId === null ? query : query.startAfter(progress.lastCandidateId),
  );
  const matches = candidates
    .filter((user) => user.role === 'inspector')
    .filter((inspector) => isMatch(job, inspector));
  const recipients = await removeExcludedInspectors(context, transaction, job, matches);
  return {
    recipients,
    progress: {
      sendNumber: progress.sendNumber,
      lastCandidateId: candidates.at(-1)?.id ?? progress.lastCandidateId,
      offerCount: progress.offerCount + recipients.length,
      skippedCount: progress.skippedCount + matches.length - recipients.length,
      isComplete: candidates.length < CANDIDATE_PAGE_SIZE,
    },
  };
}

/**
 * Offers a job to the next page of its candidates. Each page reads the job in its transaction, so
 * no offer is created after an accept, an edit or a cancellation has been committed.
 */
export function sendOfferPage(
  context: ServerContext,
  sendId: string,
  jobId: string,
): Promise<PageResult> {
  const { jobs, offers } = context.collections;
  const progressReference = getProgressReference(context, sendId, jobId);

  return context.runTransaction(async (transaction) => {
    const storedJob = requireDocument(await transaction.get(jobs.doc(jobId)));
    const storedProgress = (await transaction.get(progressReference)).data();
    const now = context.clock.now();
    const { job, progress } = storedProgress
      ? { job: storedJob, progress: sendProgressSchema.parse(storedProgress) }
      : startSend(storedJob, now);
    const expiresAt = job.offersExpireAt;

    function stopSend(outcome: SendResult['outcome']): PageResult {
      return {
        recipients: [],
        outboxEntry: null,
        result: createFinalResult(job, progress, outcome),
      };
    }
    if (progress.isComplete) return stopSend('sent');
    if (job.status !== 'open') return stopSend('job_not_open');
    if (job.windowEnd <= now) return stopSend('window_ended');
    if (job.sendCount !== progress.sendNumber || expiresAt === null || expiresAt <= now) {
      return stopSend('job_changed');
    }

    const page = await readNextPage(context, transaction, job, progress);
    for (const inspector of page.recipients) {
      const offer = createOffer(job, inspector.id, { sentAt: now, expiresAt });
      transaction.set(offers.doc(offer.id), offer);
    }
    transaction.set(progressReference, { ...page.progress, ...createRetentionField(context) });
    // Offers of an earlier send or page keep `actionDueAt` in the future.
    const hasActiveOffers = page.recipients.length > 0 || (job.actionDueAt ?? now) > now;
    transaction.update(jobs.doc(jobId), {
      ...pick(job, ['sendCount', 'offersExpireAt', 'cancelledAssignmentId']),
      actionDueAt: hasActiveOffers ? expiresAt : job.actionDueAt,
    });
    const recipientIds = page.recipients.map((inspector) => inspector.id);
    return {
      recipients: page.recipients,
      outboxEntry:
        recipientIds.length > 0
          ? writeOutboxEntry(context, transaction, sendId, recipientIds)
          : null,
      result: page.progress.isComplete ? createFinalResult(job, page.progress, 'sent') : null,
    };
  });
}
