import {
  type Earning,
  type PayoutBatch,
  type PayoutBatchResult,
  splitIntoPayoutBatches,
} from '@orada/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices, useUserServices } from '../contexts/ServicesContext';
import type { ApiClient } from '../services/api/ApiClient';
import {
  fetchEarningGroupPage,
  fetchPaidEarningPage,
  fetchPayoutExports,
  fetchUnexportedCount,
} from '../services/queries/payouts';
import { usePagedQuery } from './usePagedQuery';

/** Returns a function that refetches every list and count of earnings. */
export function useRefreshPayouts() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['earnings'] });
}

export function useEarningGroups(exportId: string | null) {
  const { firestore } = useServices().firebase;
  return usePagedQuery({
    queryKey: ['earnings', 'unpaid', exportId],
    fetchPage: (cursor) => fetchEarningGroupPage(firestore, exportId, cursor),
  });
}

export function useUnexportedCount(): number | undefined {
  const { firestore } = useServices().firebase;
  return useQuery({
    queryKey: ['earnings', 'unexportedCount'],
    queryFn: () => fetchUnexportedCount(firestore),
  }).data;
}

export function usePaidEarnings() {
  const { firestore } = useServices().firebase;
  return usePagedQuery({
    queryKey: ['earnings', 'paid'],
    fetchPage: (cursor) => fetchPaidEarningPage(firestore, cursor),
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
    mutationFn: async (exportId: string) => {
      const { fileName, content } = await api.call('downloadPayoutExport', { exportId });
      await fileSharer.shareCsv(fileName, content);
    },
  });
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
