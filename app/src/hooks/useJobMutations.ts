import type { Branch, CallableInput, JobSettings } from '@orada/domain';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useServices, useUserServices } from '../contexts/ServicesContext';
import { JobImport } from '../services/jobs/JobImport';
import { OfferSend } from '../services/jobs/OfferSend';
import { useCallable } from './useCallable';
import { REVIEW_QUERY_KEY } from './useReviews';

const JOB_QUERY_KEYS = [
  ['jobs'],
  ['offers'],
  ['assignments', 'ofJob'],
  [...REVIEW_QUERY_KEY, 'finishedCounts'],
  ['companies', 'hasDocuments'],
  ['templates', 'hasDocuments'],
];
const SEND_MUTATION_KEY = ['sendOffers'];

/** Returns a function that refetches what the Jobs tab and Job detail show. */
export function useRefreshJobs() {
  const queryClient = useQueryClient();
  return useCallback(
    () =>
      Promise.all(JOB_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
    [queryClient],
  );
}

export function useJobCallable<Name extends 'updateJob' | 'amendJob' | 'unassignJob' | 'cancelJob'>(
  name: Name,
) {
  return useCallable(name, { invalidates: JOB_QUERY_KEYS });
}

export function useCreateJob() {
  const { api } = useUserServices();
  const refreshJobs = useRefreshJobs();
  return useMutation({
    mutationFn: async (input: CallableInput<'createJob'>) => {
      const { isReplay } = await api.call('createJob', input);
      // The form may have been edited after the attempt whose response was lost.
      if (isReplay) await api.call('updateJob', input);
    },
    onSettled: () => void refreshJobs(),
  });
}

/** Sends the offers of one job. */
export function useSendOffers() {
  const { crypto } = useServices();
  const { api } = useUserServices();
  const refreshJobs = useRefreshJobs();
  return useMutation({
    mutationKey: SEND_MUTATION_KEY,
    mutationFn: (jobId: string) =>
      new OfferSend(api, crypto.createId(), [jobId]).sendRemainingJobs(),
    onSettled: () => void refreshJobs(),
  });
}

export function useIsSendingOffers(jobId: string): boolean {
  const sendCount = useIsMutating({
    mutationKey: SEND_MUTATION_KEY,
    predicate: ({ state }) => state.variables === jobId,
  });
  return sendCount > 0;
}

/** A mutation that runs a batched task. The task's signal aborts when the component unmounts. */
function useBatchMutation() {
  const refreshJobs = useRefreshJobs();
  const [controller, setController] = useState<AbortController | null>(null);
  useEffect(() => () => controller?.abort(), [controller]);
  return useMutation({
    mutationFn: (runTask: (signal: AbortSignal) => Promise<unknown>) => {
      const taskController = new AbortController();
      setController(taskController);
      return runTask(taskController.signal);
    },
    onSettled: () => void refreshJobs(),
  });
}

/** Sends the offers of many jobs. After a failure, `startOrResume` continues the same send. */
export function useBulkSend(listJobIds: () => string[] | Promise<string[]>) {
  const { crypto } = useServices();
  const { api } = useUserServices();
  const mutation = useBatchMutation();
  const [offerSend, setOfferSend] = useState<OfferSend | null>(null);

  async function sendOffers(signal: AbortSignal) {
    const currentSend = offerSend ?? new OfferSend(api, crypto.createId(), await listJobIds());
    setOfferSend(currentSend);
    await currentSend.sendRemainingJobs(signal);
  }
  return { offerSend, mutation, startOrResume: () => mutation.mutate(sendOffers) };
}

/** Creates the jobs of a branch list. After a failure, `resumeImport` continues the same import. */
export function useJobImport(onCreated: () => void) {
  const { api } = useUserServices();
  const creation = useBatchMutation();
  const [jobImport, setJobImport] = useState<JobImport | null>(null);

  function runImport(currentImport: JobImport) {
    setJobImport(currentImport);
    creation.mutate((signal) => currentImport.createRemainingJobs(signal), {
      onSuccess: onCreated,
    });
  }
  return {
    jobImport,
    creation,
    startImport: (settings: JobSettings, branches: Branch[]) =>
      runImport(new JobImport(api, settings, branches)),
    resumeImport: () => jobImport && runImport(jobImport),
    discardImport: () => setJobImport(null),
  };
}
