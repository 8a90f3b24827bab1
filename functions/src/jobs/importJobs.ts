import { createHash } from 'node:crypto';

import { type Branch, type Job, type JobSettings, jobSettingsSchema } from '@orada/domain';
import { isEqual } from 'es-toolkit';

import { defineCallable } from '../core/defineFunction';
import { readDocuments } from '../core/readDocuments';
import { writeAuditEntry } from '../core/writeAuditEntry';
import { createJobDocument, resolveJobSettings } from './jobDocuments';

const JOB_ID_LENGTH = 32;

/**
 * The id derives from the visit, not from the request. Importing a corrected list again, or the
 * same list after a restart, therefore adds only the missing jobs.
 */
function getImportedJobId(settings: JobSettings, { title, address, lat, lng }: Branch): string {
  const { companyId, type, templateId, windowStart, windowEnd } = settings;
  const key = [companyId, type, templateId, windowStart, windowEnd, title, address, lat, lng];
  return createHash('sha256').update(JSON.stringify(key)).digest('hex').slice(0, JOB_ID_LENGTH);
}

/** Until a job is sent, edited or cancelled, another import corrects its fee and other settings. */
function isReplacedByImport(job: Job, settings: JobSettings): boolean {
  const isUnchanged = job.status === 'open' && job.sendCount === 0 && job.offerRound === 1;
  return isUnchanged && !isEqual(jobSettingsSchema.parse(job), settings);
}

export const importJobs = defineCallable(
  'importJobs',
  { callers: ['admin'] },
  (context, { settings, branches }, admin) =>
    context.firestore.runTransaction(async (transaction) => {
      const { jobs } = context.collections;
      const branchesByJobId = new Map(
        branches.map((branch) => [getImportedJobId(settings, branch), branch]),
      );
      const storedJobs = await readDocuments(transaction, jobs, [...branchesByJobId.keys()]);
      const keptJobs = storedJobs.filter((job) => !isReplacedByImport(job, settings));
      for (const job of keptJobs) branchesByJobId.delete(job.id);

      if (branchesByJobId.size > 0) {
        const resolvedSettings = await resolveJobSettings(context, transaction, settings);
        const now = context.clock.now();
        for (const [jobId, branch] of branchesByJobId) {
          const job = createJobDocument(jobId, { ...resolvedSettings, ...branch }, now);
          transaction.set(jobs.doc(jobId), job);
        }
        writeAuditEntry(context, transaction, {
          action: 'jobs_imported',
          actorId: admin.id,
          subjectId: settings.companyId,
          details: { jobCount: branchesByJobId.size, feeMinor: settings.feeMinor },
        });
      }

      const unsentJobs = keptJobs.filter((job) => job.status === 'open' && job.sendCount === 0);
      return {
        createdCount: branchesByJobId.size,
        unsentJobIds: [...unsentJobs.map((job) => job.id), ...branchesByJobId.keys()],
      };
    }),
);
