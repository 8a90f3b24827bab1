import { createHash } from 'node:crypto';

import type { Branch, JobSettings } from '@orada/domain';

import { defineCallable } from '../core/defineFunction';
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

export const importJobs = defineCallable(
  'importJobs',
  { callers: ['admin'] },
  (context, { settings, branches }, admin) =>
    context.firestore.runTransaction(async (transaction) => {
      const { jobs } = context.collections;
      const branchesByJobId = new Map(
        branches.map((branch) => [getImportedJobId(settings, branch), branch]),
      );
      const snapshots = await transaction.getAll(
        ...[...branchesByJobId.keys()].map((jobId) => jobs.doc(jobId)),
      );
      const existingJobs = snapshots.flatMap((snapshot) => snapshot.data() ?? []);
      for (const job of existingJobs) branchesByJobId.delete(job.id);

      if (branchesByJobId.size > 0) {
        const resolvedSettings = await resolveJobSettings(context, transaction, settings);
        const now = context.clock.now();
        for (const [jobId, branch] of branchesByJobId) {
          const job = createJobDocument(jobId, { ...resolvedSettings, ...branch }, now);
          transaction.create(jobs.doc(jobId), job);
        }
        writeAuditEntry(context, transaction, {
          action: 'jobs_imported',
          actorId: admin.id,
          subjectId: settings.companyId,
          details: { jobCount: branchesByJobId.size, feeMinor: settings.feeMinor },
        });
      }

      const unsentJobs = existingJobs.filter((job) => job.status === 'open' && job.sendCount === 0);
      return {
        createdCount: branchesByJobId.size,
        unsentJobIds: [...unsentJobs.map((job) => job.id), ...branchesByJobId.keys()],
      };
    }),
);
