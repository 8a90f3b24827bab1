import { type Job, type JobInput, jobInputSchema } from '@orada/domain';
import { isEqual } from 'es-toolkit';

import { defineCallable } from '../core/defineFunction';
import { writeAuditEntry } from '../core/writeAuditEntry';
import { createJobDocument, resolveJobSettings } from './jobDocuments';
import { readImportTargets } from './readImportTargets';

function isUnsent(job: Job): boolean {
  return job.status === 'open' && job.sendCount === 0;
}

/** Until a job is sent or edited, another import corrects its address, fee and settings. */
function isReplacedByImport(job: Job, input: JobInput): boolean {
  return isUnsent(job) && job.offerRound === 1 && !isEqual(jobInputSchema.parse(job), input);
}

export const importJobs = defineCallable(
  'importJobs',
  { callers: ['admin'] },
  (context, { settings, branches }, admin) =>
    context.runTransaction(async (transaction) => {
      const targets = await readImportTargets(context, transaction, settings, branches);
      const writtenTargets = targets.filter(
        ({ storedJob, branch }) =>
          !storedJob || isReplacedByImport(storedJob, { ...settings, ...branch }),
      );

      if (writtenTargets.length > 0) {
        const resolvedSettings = await resolveJobSettings(context, transaction, settings);
        const now = context.clock.now();
        for (const { jobId, branch } of writtenTargets) {
          const job = createJobDocument(jobId, { ...resolvedSettings, ...branch }, now);
          transaction.set(context.collections.jobs.doc(jobId), job);
        }
        writeAuditEntry(context, transaction, {
          action: 'jobs_imported',
          actorId: admin.id,
          subjectId: settings.companyId,
          details: { jobCount: writtenTargets.length, feeMinor: settings.feeMinor },
        });
      }

      const unsentTargets = targets.filter(({ storedJob }) => !storedJob || isUnsent(storedJob));
      return {
        createdCount: writtenTargets.length,
        unsentJobIds: unsentTargets.map(({ jobId }) => jobId),
      };
    }),
);
