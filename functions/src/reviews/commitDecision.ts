import {
  type Assignment,
  findReviewConflict,
  REVIEW_AUDIT_ACTIONS,
  type ReviewDecision,
  type ReviewTarget,
} from '@orada/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { RefusalError } from '../core/RefusalError';
import { requireDocument } from '../core/requireDocument';
import { writeAuditEntry } from '../core/writeAuditEntry';
import { notifyUserById } from '../notifications/notifyUser';
import { DECISION_MESSAGES } from './decisionMessages';

interface DecisionRequest extends ReviewTarget {
  decision: ReviewDecision;
  adminId: string;
  /** The note of a return, or the reason for a rejection. */
  reason: string | null;
}

/** The assignment moves on after a return, so only the audit log can identify a replay. */
async function isReplay(
  { collections }: ServerContext,
  { assignmentId, submissionId, decision, adminId, reason }: DecisionRequest,
): Promise<boolean> {
  const { docs } = await collections.auditEntries
    .where('subjectId', '==', assignmentId)
    .where('action', '==', REVIEW_AUDIT_ACTIONS[decision])
    .where('actorId', '==', adminId)
    .get();
  return docs
    .map((document) => document.data())
    .some((entry) => entry.details.submissionId === submissionId && entry.reason === reason);
}

/**
 * Runs `applyDecision` in a transaction, audits it and notifies the inspector. A replay changes
 * nothing. If another decision came first, the refusal names its outcome.
 */
export async function commitDecision(
  context: ServerContext,
  request: DecisionRequest,
  applyDecision: (transaction: Transaction, assignment: Assignment) => Promise<void> | void,
): Promise<void> {
  const { assignmentId, submissionId, decision, adminId, reason } = request;
  const reference = context.collections.assignments.doc(assignmentId);

  const decidedAssignment = await context.runTransaction(async (transaction) => {
    const assignment = requireDocument(await transaction.get(reference));
    const conflict = findReviewConflict(assignment, submissionId, decision);
    if (conflict) {
      // A decision conflicts with itself, and its audit entry was committed with it.
      if (await isReplay(context, request)) return null;
      throw new RefusalError(
        conflict,
        `cannot ${decision} submission ${submissionId}: ${conflict}`,
      );
    }

    await applyDecision(transaction, assignment);
    writeAuditEntry(context, transaction, {
      action: REVIEW_AUDIT_ACTIONS[decision],
      actorId: adminId,
      subjectId: assignmentId,
      inspectorId: assignment.inspectorId,
      reason,
      details: { submissionId, feeMinor: assignment.job.feeMinor },
    });
    return assignment;
  });

  if (!decidedAssignment) return;
  await notifyUserById(context, decidedAssignment.inspectorId, {
    ...DECISION_MESSAGES[decision],
    target: { screen: 'job', assignmentId },
  });
}
