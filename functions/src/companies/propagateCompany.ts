import {
  ACTIVE_STATUSES,
  type Company,
  createSearchTokens,
  type JobSnapshot,
  listJobSearchTexts,
  MAX_IN_FILTER_LENGTH,
} from '@orada/domain';
import { chunk } from 'es-toolkit';
import { FieldPath, type Query } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { requireDocument } from '../core/requireDocument';

const PAGE_SIZE = 100;

function isOutdated(job: JobSnapshot, company: Company): boolean {
  return job.companyName !== company.name || job.companyCategory !== company.category;
}

function applyCompany<Job extends JobSnapshot>(job: Job, company: Company): Job {
  return { ...job, companyName: company.name, companyCategory: company.category };
}

/**
 * Replaces each document of `query` with the result of `transform`, unless that is null.
 * Each page's transaction reads the company again, so concurrent renames end at the latest name.
 */
async function rewriteDocuments<Data>(
  context: ServerContext,
  companyId: string,
  query: Query<Data>,
  transform: (document: Data, company: Company) => Data | null,
): Promise<void> {
  const companyReference = context.collections.companies.doc(companyId);
  const firstPageQuery = query.orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  let cursorId: string | undefined;
  do {
    const pageQuery = cursorId ? firstPageQuery.startAfter(cursorId) : firstPageQuery;
    cursorId = await context.runTransaction(async (transaction) => {
      const company = requireDocument(await transaction.get(companyReference));
      const { docs } = await transaction.get(pageQuery);
      for (const document of docs) {
        const replacement = transform(document.data(), company);
        if (replacement) transaction.set(document.ref, replacement);
      }
      return docs[PAGE_SIZE - 1]?.id;
    });
  } while (cursorId);
}

/** An offer does not identify its company, so it is found through its job. */
async function rewriteSentOffers(context: ServerContext, companyId: string): Promise<void> {
  const { jobs, offers } = context.collections;
  const openJobs = await jobs
    .where('companyId', '==', companyId)
    .where('status', '==', 'open')
    .select()
    .get();
  const openJobIds = openJobs.docs.map((job) => job.id);
  for (const jobIds of chunk(openJobIds, MAX_IN_FILTER_LENGTH)) {
    const sentOffers = offers.where('jobId', 'in', jobIds).where('status', '==', 'sent');
    await rewriteDocuments(context, companyId, sentOffers, (offer, { category }) => {
      if (offer.job.companyCategory === category) return null;
      return { ...offer, job: { ...offer.job, companyCategory: category } };
    });
  }
}

/** Copies the company's name and category to its jobs, assignments and sent offers. Repeatable. */
export async function propagateCompany(context: ServerContext, companyId: string): Promise<void> {
  const jobs = context.collections.jobs.where('companyId', '==', companyId);
  const assignments = context.collections.assignments.where('job.companyId', '==', companyId);

  // Jobs come first, because a concurrent accept copies its job into a new assignment.
  await rewriteDocuments(context, companyId, jobs, (job, company) => {
    if (!isOutdated(job, company)) return null;
    const updatedJob = applyCompany(job, company);
    return { ...updatedJob, searchTokens: createSearchTokens(...listJobSearchTexts(updatedJob)) };
  });
  await rewriteDocuments(context, companyId, assignments, (assignment, company) => {
    if (!isOutdated(assignment.job, company)) return null;
    // Histories are sorted by `updatedAt`, so a finished assignment keeps its value.
    const isActive = ACTIVE_STATUSES.includes(assignment.status);
    return {
      ...assignment,
      job: applyCompany(assignment.job, company),
      updatedAt: isActive ? context.clock.now() : assignment.updatedAt,
    };
  });
  await rewriteSentOffers(context, companyId);
}
