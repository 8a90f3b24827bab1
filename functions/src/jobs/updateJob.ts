import { createSearchTokens, jobInputSchema, listJobSearchTexts } from '@orada/domain';
import { isEqual } from 'es-toolkit';

import { defineCallable } from '../core/defineFunction';
import { requireDocument } from '../core/requireDocument';
import { writeAuditEntry } from '../core/writeAuditEntry';
import { withdrawOutdatedOffers } from '../offers/closeOffers';
import { resolveJobSettings } from './jobDocuments';
import { assertOpen } from './statusAssertions';

export const updateJob = defineCallable(
  'updateJob',
  { callers: ['admin'] },
  async (context, { jobId, job: input }, admin) => {
    const reference = context.collections.jobs.doc(jobId);

    await context.runTransaction(async (transaction) => {
      const job = requireDocument(await transaction.get(reference));
      if (isEqual(jobInputSchema.safeParse(job).data, input)) return;
      assertOpen(job);

      const fields = { ...input, ...(await resolveJobSettings(context, transaction, input)) };
      const now = context.clock.now();
      transaction.set(reference, {
        ...job,
        ...fields,
        offerRound: job.offerRound + 1,
        offersExpireAt: null,
        actionDueAt: now,
        searchTokens: createSearchTokens(...listJobSearchTexts(fields)),
        editedAt: now,
      });
      writeAuditEntry(context, transaction, {
        action: 'job_edited',
        actorId: admin.id,
        subjectId: jobId,
        details: { previousFeeMinor: job.feeMinor, feeMinor: input.feeMinor },
      });
    });

    await withdrawOutdatedOffers(context, jobId);
    return null;
  },
);
