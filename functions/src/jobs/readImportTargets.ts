import { type Branch, deriveId, type Job, type JobSettings } from '@orada/domain';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { readDocuments, readInTransaction } from '../core/readDocuments';
import { getBranchKey } from './getBranchKey';

const VISIT_FIELD_NAMES = ['companyId', 'type', 'templateId', 'windowStart', 'windowEnd'] as const;

interface ImportTarget {
  jobId: string;
  branch: Branch;
  /** The job that is stored under `jobId`. It is never cancelled. */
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

/** Finds jobs by their current window and pin, which an edit changes and the id does not follow. */
async function readCurrentJobs(
  { collections }: ServerContext,
  transaction: Transaction,
  settings: JobSettings,
  branches: Branch[],
): Promise<Job[]> {
  let query = collections.jobs.where('lat', 'in', uniq(branches.map(({ lat }) => lat)));
  for (const name of VISIT_FIELD_NAMES) query = query.where(name, '==', settings[name]);
  const jobs = await readInTransaction(transaction, query);
  return jobs.filter(({ status }) => status !== 'cancelled');
}

/**
 * A job's id derives from the visit, not from the request. Importing a corrected list again, or the
 * same list after a restart, therefore adds only the missing jobs.
 */
export async function readImportTargets(
  context: ServerContext,
  transaction: Transaction,
  settings: JobSettings,
  branches: Branch[],
): Promise<ImportTarget[]> {
  const visitKey = VISIT_FIELD_NAMES.map((name) => settings[name]);
  const branchesByJobId = keyBy(branches, (branch) =>
    deriveId(['job', ...visitKey, getBranchKey(branch)]),
  );
  const { jobs } = context.collections;
  const storedJobs = await readDocuments(transaction, jobs, Object.keys(branchesByJobId));
  const currentJobs = await readCurrentJobs(context, transaction, settings, branches);
  const storedJobsById = keyBy(storedJobs, (job) => job.id);
  const currentJobsByBranchKey = groupBy(currentJobs, getBranchKey);
  const targets = await Promise.all(
    Object.entries(branchesByJobId).map(([jobId, branch]) =>
      skipCancelledJobs(context, transaction, { jobId, branch, storedJob: storedJobsById[jobId] }),
    ),
  );
  return targets.map((target) => {
    const matchingJobs = currentJobsByBranchKey[getBranchKey(target.branch)] ?? [];
    // The imported job takes precedence over a manually created one for the same visit.
    const job = matchingJobs.find(({ id }) => id === target.jobId) ?? matchingJobs[0];
    return job ? { ...target, jobId: job.id, storedJob: job } : target;
  });
}
