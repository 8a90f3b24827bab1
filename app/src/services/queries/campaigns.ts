import { type Branch, branchSchema, type Job, type JobStatus } from '@orada/domain';
import { type Firestore, query, where } from 'firebase/firestore';

import { fetchCount, getCollection } from '../firestore/documents';
import { fetchAllJobs } from './fetchAllJobs';

/**
 * Identifies the jobs that a client ordered together, usually one import. `windowEnd` is not part
 * of it, so that a job whose deadline is extended stays in its campaign.
 */
export type Campaign = Pick<Job, 'companyId' | 'templateId' | 'windowStart'>;

export type CampaignCounts = Record<Exclude<JobStatus, 'cancelled'>, number>;

export function getCampaign({ companyId, templateId, windowStart }: Job): Campaign {
  return { companyId, templateId, windowStart };
}

function createCampaignQuery(firestore: Firestore, campaign: Campaign, statuses: JobStatus[]) {
  return query(
    getCollection(firestore, 'jobs'),
    where('companyId', '==', campaign.companyId),
    where('templateId', '==', campaign.templateId),
    where('windowStart', '==', campaign.windowStart),
    where('status', 'in', statuses),
  );
}

export async function fetchCampaignCounts(
  firestore: Firestore,
  campaign: Campaign,
): Promise<CampaignCounts> {
  const countJobs = (status: JobStatus) =>
    fetchCount(createCampaignQuery(firestore, campaign, [status]));
  const [open, assigned, completed] = await Promise.all([
    countJobs('open'),
    countJobs('assigned'),
    countJobs('completed'),
  ]);
  return { open, assigned, completed };
}

export function fetchOpenCampaignJobs(firestore: Firestore, campaign: Campaign): Promise<Job[]> {
  return fetchAllJobs(createCampaignQuery(firestore, campaign, ['open']));
}

/** Resolves to the branches whose job is not cancelled, with their current pins, by title. */
export async function fetchCampaignBranches(
  firestore: Firestore,
  campaign: Campaign,
): Promise<Branch[]> {
  const jobs = await fetchAllJobs(
    createCampaignQuery(firestore, campaign, ['open', 'assigned', 'completed']),
  );
  const collator = new Intl.Collator('tr');
  return jobs
    .map((job) => branchSchema.parse(job))
    .sort((left, right) => collator.compare(left.title, right.title));
}
