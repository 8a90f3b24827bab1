import {
  type Earning,
  hasIbanChangedSincePayout,
  type PayoutBatch,
  type PayoutBatchResult,
  splitIntoPayoutBatches,
} from '@orada/domain';
import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { useServices, useUserServices } from '../contexts/ServicesContext';
import type { ApiClient } from '../services/api/ApiClient';
import { fetchEarningTotals } from '../services/queries/earnings';
import { fetchInspectorsById } from '../services/queries/inspectors';
import {
  fetchEarningGroupPage,
  fetchPaidEarningPage,
  fetchPayoutExports,
  fetchUnpaidCount,
  type UnpaidScope,
} from '../services/queries/payouts';
import { usePagedQuery } from './usePagedQuery';

const SHARE_MUTATION_KEY = ['sharePayoutExport'];

/** Returns a function that refetches every list and count of earnings. */
export function useRefreshPayouts() {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: ['earnings'] }),
    [queryClient],
  );
}

export function useEarningGroups(scope: UnpaidScope) {
  const { firestore } = useServices().firebase;
  return usePagedQuery({
    queryKey: ['earnings', 'unpaid', scope],
    fetchPage: (cursor) => fetchEarningGroupPage(firestore, scope, cursor),
  });
}

export function useUnexportedCount(inspectorId: string | undefined): number | undefined {
  const { firestore } = useServices().firebase;
  return useQuery({
    queryKey: ['earnings', 'unexportedCount', inspectorId],
    queryFn: () => fetchUnpaidCount(firestore, { exportId: null, inspectorId }),
  }).data;
}

export function useInspectorTotals(inspectorId: string) {
  const { firestore } = useServices().firebase;
  return useQuery({
    queryKey: ['earnings', 'totals', inspectorId],
    queryFn: () => fetchEarningTotals(firestore, inspectorId),
  });
}

/** Reads the inspectors of `earnings` whose IBAN has changed since their last payout. */
export function useChangedIbanOwners(earnings: Earning[]) {
  const { firestore } = useServices().firebase;
  const inspectorIds = [...new Set(earnings.map((earning) => earning.inspectorId))];
  return useQuery({
    queryKey: ['users', 'changedIbanOwners', inspectorIds],
    queryFn: async () => {
      const inspectorsById = await fetchInspectorsById(firestore, inspectorIds);
      return Object.values(inspectorsById).flatMap((inspector) =>
        inspector && hasIbanChangedSincePayout(inspector) ? [inspector] : [],
      );
    },
    // The administrator confirms a transfer against this list, so each sheet reads it again.
    gcTime: 0,
  });
}

export function usePaidEarnings(inspectorId: string | undefined) {
  const { firestore } = useServices().firebase;
  return usePagedQuery({
    queryKey: ['earnings', 'paid', inspectorId],
    fetchPage: (cursor) => fetchPaidEarningPage(firestore, inspectorId, cursor),
  });
}

export function usePayoutExports() {
  const { firestore } = useServices().firebase;
  return useQuery({
    queryKey: ['earnings', 'exports'],
    queryFn: () => fetchPayoutExports(firestore),
  });
}

/**
 * A mutation that sends `earnings` batch by batch, and resolves to the number that changed.
 * A retry repeats the batch ids, so the server applies only the batches that it has not seen.
 */
export function usePayoutBatches<Variables>(
  earnings: Earning[],
  sendBatch: (
    api: ApiClient,
    batch: PayoutBatch,
    variables: Variables,
  ) => Promise<PayoutBatchResult>,
) {
  const { crypto } = useServices();
  const { api } = useUserServices();
  const refreshPayouts = useRefreshPayouts();
  const [operationId] = useState(() => crypto.createId());
  const [doneCount, setDoneCount] = useState(0);

  const mutation = useMutation({
    mutationFn: async (variables: Variables) => {
      let changedCount = 0;
      setDoneCount(0);
      for (const [index, earningIds] of splitIntoPayoutBatches(earnings).entries()) {
        const batch = { batchId: `${operationId}_${index}`, earningIds };
        changedCount += (await sendBatch(api, batch, variables)).changedCount;
        setDoneCount((count) => count + earningIds.length);
      }
      return changedCount;
    },
    onSettled: () => void refreshPayouts(),
  });
  return { mutation, doneCount };
}

export function useSharePayoutExport() {
  const { fileSharer } = useServices();
  const { api } = useUserServices();
  return useMutation({
    mutationKey: SHARE_MUTATION_KEY,
    mutationFn: async (exportId: string) => {
      const { fileName, content } = await api.call('downloadPayoutExport', { exportId });
      await fileSharer.shareCsv(fileName, content);
    },
  });
}

/** Returns whether any component is still downloading or sharing an export. */
export function useIsSharingPayoutExport(): boolean {
  return useIsMutating({ mutationKey: SHARE_MUTATION_KEY }) > 0;
}

export function useUndoPayoutExport(exportId: string) {
  const { api } = useUserServices();
  const refreshPayouts = useRefreshPayouts();
  return useMutation({
    mutationFn: async (reason: string) => {
      let remainingCount: number;
      do {
        ({ remainingCount } = await api.call('undoPayoutExport', { exportId, reason }));
      } while (remainingCount > 0);
    },
    onSettled: () => void refreshPayouts(),
  });
}
