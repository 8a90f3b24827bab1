import { type Branch, deriveId, type Job, type JobSettings } from '@orada/domain';
import { keyBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { readDocuments } from '../core/readDocuments';
import { getBranchKey } from './getBranchKey';

interface ImportTarget {
  jobId: string;
  branch: Branch;
  /** The job that an earlier import stored under `jobId`. It is never cancelled. */
  storedJob?: Job;
}

/** A cancelled job keeps its history, so its branch moves on to an id derived from that job's. */
async function skipCancelledJobs(
  context: ServerContext,
  transaction: Transaction,
  target: ImportTarget,
): Promise<ImportTarget> {
  let { jobId, storedJob } = target;
  while (storedJob?.status === 'cancelled') {
    jobId = deriveId(['job', jobId]);
    storedJob = (await transaction.get(context.collections.jobs.doc(jobId))).data();
  }
  return { jobId, branch: target.branch, storedJob };
}

/**
 * A job's id derives from the visit, not from the request. Importing a corrected list again, or the
 * same list after a restart, therefore adds only the missing jobs.
 */
export async function readImportTargets(
  context: ServerContext,
  transaction: Transaction,
  { companyId, type, templateId, windowStart, windowEnd }: JobSettings,
  branches: Branch[],
): Promise<ImportTarget[]> {
  const visitKey = [companyId, type, templateId, windowStart, windowEnd];
  const branchesByJobId = keyBy(branches, (branch) =>
    deriveId(['job', ...visitKey, getBranchKey(branch)]),
  );
  const { jobs } = context.collections;
  const storedJobs = await readDocuments(transaction, jobs, Object.keys(branchesByJobId));
  const targets = Object.entries(branchesByJobId).map(([jobId, branch]) => ({
    jobId,
    branch,
    storedJob: storedJobs.find((job) => job.id === jobId),
  }));
  return Promise.all(targets.map((target) => skipCancelledJobs(context, transaction, target)));
}
