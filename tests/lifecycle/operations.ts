import { EDITABLE_STATUSES, toTurkiyeDate, UNSUBMITTED_STATUSES } from '@orada/domain';

import { acceptOffer, releaseAssignment } from '../support/offers/serverActions';
import { server } from '../support/server';
import { buildForm } from '../support/server/fieldworkCalls';
import type { AgencyState } from './agencyState';

export const ADMIN = { id: 'admin', role: 'admin' } as const;

export interface Operation {
  /** The relative frequency. Operations that move a job forward outweigh those that undo work. */
  weight: number;
  /** The list from which the target is picked. */
  collection: keyof AgencyState;
  /** Whether the operation is likely to succeed on `target`. */
  isEligible: (target) => boolean;
  /** `stepId` is unique within a sequence. */
  run: (target, stepId: string, state: AgencyState) => Promise<unknown>;
}

function hasStatus(...statuses: string[]) {
  return ({ status }) => statuses.includes(status);
}

function createDecisionCall(name) {
  return ({ id, latestSubmissionId }) =>
    server.call(ADMIN, name, {
      assignmentId: id,
      submissionId: latestSubmissionId ?? 'unknown',
      note: 'Retake the photo.',
      reason: 'Wrong shop.',
    });
}

/** The call selects every earning of the target's inspector, whatever its status. */
function createPayoutCall(name) {
  return ({ inspectorId }, stepId: string, { earnings }: AgencyState) =>
    server.call(ADMIN, name, {
      batchId: stepId,
      exportId: stepId,
      earningIds: earnings
        .filter((earning) => earning.inspectorId === inspectorId)
        .map(({ id }) => id),
      paidAt: toTurkiyeDate(server.clock.now()),
      reason: 'The bank returned it.',
    });
}

export const OPERATIONS: Record<string, Operation> = {
  send: {
    weight: 6,
    collection: 'jobs',
    isEligible: hasStatus('open'),
    run: ({ id }, sendId) => server.call(ADMIN, 'sendOffers', { sendId, jobIds: [id] }),
  },
  accept: {
    weight: 20,
    collection: 'offers',
    isEligible: hasStatus('sent'),
    run: acceptOffer,
  },
  release: {
    weight: 4,
    collection: 'assignments',
    isEligible: hasStatus(...UNSUBMITTED_STATUSES),
    run: releaseAssignment,
  },
  submit: {
    weight: 12,
    collection: 'assignments',
    isEligible: hasStatus(...EDITABLE_STATUSES),
    run: (assignment, submissionId) =>
      server.call(
        { id: assignment.inspectorId },
        'submitForm',
        buildForm(assignment, { submissionId }),
      ),
  },
  return: {
    weight: 5,
    collection: 'assignments',
    isEligible: hasStatus('submitted'),
    run: createDecisionCall('returnSubmission'),
  },
  approve: {
    weight: 8,
    collection: 'assignments',
    isEligible: hasStatus('submitted'),
    run: createDecisionCall('approveSubmission'),
  },
  reject: {
    weight: 3,
    collection: 'assignments',
    isEligible: hasStatus('submitted', 'returned'),
    run: createDecisionCall('rejectSubmission'),
  },
  export: {
    weight: 5,
    collection: 'earnings',
    isEligible: ({ status, exportId }) => status === 'approved' && exportId === null,
    run: createPayoutCall('exportEarnings'),
  },
  pay: {
    weight: 3,
    collection: 'earnings',
    isEligible: hasStatus('approved'),
    run: createPayoutCall('markEarningsPaid'),
  },
  undoExport: {
    weight: 2,
    collection: 'payoutExports',
    isEligible: ({ undoneAt }) => undoneAt === null,
    run: ({ id }) =>
      server.call(ADMIN, 'undoPayoutExport', { exportId: id, reason: 'Wrong file.' }),
  },
  undoPayment: {
    weight: 2,
    collection: 'earnings',
    isEligible: hasStatus('paid'),
    run: createPayoutCall('undoEarningPayments'),
  },
  suspend: {
    weight: 1,
    collection: 'inspectors',
    isEligible: hasStatus('approved'),
    run: ({ id }) =>
      server.call(ADMIN, 'suspendInspector', { inspectorId: id, reason: 'No show.' }),
  },
  reinstate: {
    weight: 6,
    collection: 'inspectors',
    isEligible: hasStatus('suspended'),
    run: ({ id }) => server.call(ADMIN, 'reinstateInspector', { inspectorId: id }),
  },
  delete: {
    weight: 1,
    collection: 'inspectors',
    isEligible: () => true,
    run: (inspector) => server.call(inspector, 'deleteAccount', {}),
  },
};
