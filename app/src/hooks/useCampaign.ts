import type { Job } from '@orada/domain';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { createBranchList } from '../services/jobs/branchList';
import { changeOpenJobs, type ChangeProgress } from '../services/jobs/changeOpenJobs';
import {
  fetchCampaignBranches,
  fetchCampaignCounts,
  fetchOpenCampaignJobs,
  getCampaign,
} from '../services/queries/campaigns';
import { useRefreshJobs } from './useJobMutations';

export function useCampaignCounts(job: Job) {
  const { firestore } = useServices().firebase;
  const campaign = getCampaign(job);
  return useQuery({
    queryKey: ['jobs', 'campaignCounts', campaign],
    queryFn: () => fetchCampaignCounts(firestore, campaign),
  });
}

/** Reads the branches of the job's campaign once per mount. Reads nothing without a job. */
export function useCampaignBranchList(job: Job | null) {
  const { firestore } = useServices().firebase;
  const campaign = job && getCampaign(job);
  return useQuery({
    queryKey: ['jobs', 'campaignBranches', campaign],
    queryFn: campaign ? () => fetchCampaignBranches(firestore, campaign) : skipToken,
    select: createBranchList,
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Changes each open job of the job's campaign. A retry reads them again, and so resumes. */
export function useCampaignChange(job: Job) {
  const { firestore } = useServices().firebase;
  const refreshJobs = useRefreshJobs();
  const [progress, setProgress] = useState<ChangeProgress | null>(null);
  // A new first day moves `job` to another campaign while the rest are still being changed.
  const [campaign] = useState(() => getCampaign(job));
  const mutation = useMutation({
    mutationFn: async (changeJob: (openJob: Job) => Promise<unknown>) =>
      changeOpenJobs(await fetchOpenCampaignJobs(firestore, campaign), changeJob, setProgress),
    onSettled: () => void refreshJobs(),
  });
  return { mutation, progress };
}
