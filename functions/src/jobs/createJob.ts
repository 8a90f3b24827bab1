import { defineCallable } from '../core/defineFunction';
import { writeAuditEntry } from '../core/writeAuditEntry';
import { createJobDocument, resolveJobSettings } from './jobDocuments';

export const createJob = defineCallable(
  'createJob',
  { callers: ['admin'] },
  (context, { jobId, job: input }, admin) =>
    context.runTransaction(async (transaction) => {
      const reference = context.collections.jobs.doc(jobId);
      if ((await transaction.get(reference)).exists) return { isReplay: true };

      const fields = { ...input, ...(await resolveJobSettings(context, transaction, input)) };
      transaction.create(reference, createJobDocument(jobId, fields, context.clock.now()));
      writeAuditEntry(context, transaction, {
        action: 'job_created',
        actorId: admin.id,
        subjectId: jobId,
        details: { feeMinor: input.feeMinor },
      });
      return { isReplay: false };
    }),
);
