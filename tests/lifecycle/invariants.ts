import { EARNING_STATUSES } from '@orada/domain';
import { isEqual, sumBy, uniq, xorWith } from 'es-toolkit';
import { AggregateField } from 'firebase-admin/firestore';

import { server } from '../support/server';
import type { AgencyState } from './agencyState';

/** Derives the earnings from the assignments. Only the payment date comes from the stored ones. */
function listExpectedEarnings({ assignments, earnings }: AgencyState) {
  return assignments
    .filter(({ status }) => ['submitted', 'returned', 'approved'].includes(status))
    .map(({ id, inspectorId, job, status }) => {
      const isPaid = earnings.some((earning) => earning.id === id && earning.paidAt !== null);
      const reviewedStatus = isPaid ? 'paid' : 'approved';
      return {
        assignmentId: id,
        inspectorId,
        amountMinor: job.feeMinor,
        status: status === 'approved' ? reviewedStatus : 'pending',
      };
    });
}

export function expectOneAssignmentPerJob({ jobs, assignments }: AgencyState) {
  for (const job of jobs) {
    const assignmentIds = assignments
      .filter(({ jobId, status }) => jobId === job.id && status !== 'cancelled')
      .map(({ id }) => id);
    expect(assignmentIds).toEqual(job.status === 'open' ? [] : [job.assignmentId]);
  }
}

export function expectOneEarningOfFeePerAssignment(state: AgencyState) {
  expect(state.earnings).toMatchObject(listExpectedEarnings(state));
}

/** Runs the aggregation of the Earnings tab for each inspector whose earnings have changed. */
export async function expectTotalsEqualSums(previousState: AgencyState, state: AgencyState) {
  const changedEarnings = xorWith(previousState.earnings, state.earnings, isEqual);
  for (const inspectorId of uniq(changedEarnings.map((earning) => earning.inspectorId))) {
    for (const status of EARNING_STATUSES) {
      const snapshot = await server.collections.earnings
        .where('inspectorId', '==', inspectorId)
        .where('status', '==', status)
        .aggregate({ totalMinor: AggregateField.sum('amountMinor') })
        .get();
      const expectedEarnings = listExpectedEarnings(state).filter(
        (earning) => earning.inspectorId === inspectorId && earning.status === status,
      );
      expect(snapshot.data().totalMinor).toBe(
        sumBy(expectedEarnings, (earning) => earning.amountMinor),
      );
    }
  }
}

/** An earning names only its current export, so the earlier ones come from `history`. */
export function expectNoDoubleExport(history: AgencyState[]) {
  const activeExports = history.at(-1).payoutExports.filter(({ undoneAt }) => undoneAt === null);
  const earningVersions = history.flatMap(({ earnings }) => earnings);
  const exportedIds = activeExports.flatMap((payoutExport) =>
    uniq(
      earningVersions.filter(({ exportId }) => exportId === payoutExport.id).map(({ id }) => id),
    ),
  );
  expect(exportedIds).toEqual(uniq(exportedIds));
  expect(exportedIds).toHaveLength(sumBy(activeExports, ({ earningCount }) => earningCount));
}
