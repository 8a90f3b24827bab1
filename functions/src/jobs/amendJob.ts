import {
  EDITABLE_STATUSES,
  getOverdueTime,
  jobAmendmentSchema,
  siteSchema,
  validateJobAmendment,
} from '@orada/domain';
import { isEqual } from 'es-toolkit';

import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { requireDocument } from '../core/requireDocument';
import { writeAuditEntry } from '../core/writeAuditEntry';
import { notifyUserById } from '../notifications/notifyUser';
import { createAmendmentMessage } from './jobMessages';

export const amendJob = defineCallable(
  'amendJob',
  { callers: ['admin'] },
  async (context, { jobId, amendment }, admin) => {
    const { assignments, jobs } = context.collections;

    const amendedAssignment = await context.runTransaction(async (transaction) => {
      const job = requireDocument(await transaction.get(jobs.doc(jobId)));
      if (isEqual(jobAmendmentSchema.safeParse(job).data, amendment)) return null;
      if (job.status !== 'assigned' || job.assignmentId === null) {
        throw new RefusalError('job_not_assigned', `job status must be assigned, is ${job.status}`);
      }
      const [failure] = validateJobAmendment(job, amendment);
      if (failure) throw new RefusalError(failure, `amendment is invalid: ${failure}`);

      const assignment = requireDocument(await transaction.get(assignments.doc(job.assignmentId)));
      const site = siteSchema.parse(amendment);
      const isSiteChanged = !isEqual(site, assignment.sites.at(-1));
      const isFormDue = EDITABLE_STATUSES.includes(assignment.status);
      const now = context.clock.now();

      transaction.update(jobs.doc(jobId), {
        ...amendment,
        actionDueAt: isFormDue ? getOverdueTime(amendment) : null,
        editedAt: now,
      });
      transaction.update(assignments.doc(assignment.id), {
        job: { ...assignment.job, ...amendment },
        sites: isSiteChanged ? [...assignment.sites, site] : assignment.sites,
        updatedAt: now,
      });
      writeAuditEntry(context, transaction, {
        action: 'job_amended',
        actorId: admin.id,
        subjectId: jobId,
        inspectorId: assignment.inspectorId,
        details: amendment,
      });
      return assignment;
    });

    if (amendedAssignment) {
      const message = createAmendmentMessage(amendedAssignment);
      await notifyUserById(context, amendedAssignment.inspectorId, message);
    }
    return null;
  },
);
