import {
  type Assignment,
  calculateCorrectionDeadline,
  getOverdueTime,
  listQuestions,
} from '@orada/domain';
import { difference, intersection } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { readTemplate } from '../templates/readTemplate';
import { commitDecision } from './commitDecision';

/** Resolves to the distinct ids in form order. Refuses an id that the job's template lacks. */
async function parseFlaggedQuestionIds(
  { collections }: ServerContext,
  { job }: Assignment,
  flaggedIds: string[],
): Promise<string[]> {
  const template = await readTemplate(collections, job);
  const questionIds = listQuestions(template).map(({ id }) => id);
  const unknownIds = difference(flaggedIds, questionIds);
  if (unknownIds.length > 0) {
    throw new RefusalError(
      'invalid_input',
      `flaggedQuestionIds ${unknownIds.join(', ')} are not in template version ${template.version}`,
    );
  }
  return intersection(questionIds, flaggedIds);
}

/** A suspended inspector cannot resubmit, and a returned form can no longer be approved. */
async function assertNotSuspended(
  { collections }: ServerContext,
  transaction: Transaction,
  inspectorId: string,
): Promise<void> {
  const user = (await transaction.get(collections.users.doc(inspectorId))).data();
  if (user?.role === 'inspector' && user.status === 'suspended') {
    throw new RefusalError('return_while_suspended', `inspector ${inspectorId} is suspended`);
  }
}

export const returnSubmission = defineCallable(
  'returnSubmission',
  { callers: ['admin'], secrets: ['SMTP_URL'] },
  async (context, { note, flaggedQuestionIds, ...target }, admin) => {
    const { assignments, jobs } = context.collections;
    await commitDecision(
      context,
      { ...target, decision: 'return', adminId: admin.id, reason: note },
      async (transaction, assignment) => {
        await assertNotSuspended(context, transaction, assignment.inspectorId);
        const ids = await parseFlaggedQuestionIds(context, assignment, flaggedQuestionIds ?? []);
        const now = context.clock.now();
        const windowEnd = calculateCorrectionDeadline(assignment.job, now);
        transaction.update(assignments.doc(assignment.id), {
          status: 'returned',
          job: { ...assignment.job, windowEnd },
          reviewNote: note,
          flaggedQuestionIds: ids,
          reviewedAt: now,
          updatedAt: now,
        });
        transaction.update(jobs.doc(assignment.jobId), {
          windowEnd,
          actionDueAt: getOverdueTime({ windowEnd }),
        });
      },
    );
    return null;
  },
);
