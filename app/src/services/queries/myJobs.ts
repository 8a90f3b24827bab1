import { type Assignment, DAY_MS, getTemplateVersionId } from '@orada/domain';
import { type Firestore, query, where } from 'firebase/firestore';

import { ApiError } from '../api/ApiError';
import { fetchDocument } from '../firestore/documents';
import { fetchPage, type PageCursor } from '../firestore/pages';
import { queryInspectorAssignments } from './queryInspectorAssignments';

/** How long My jobs explains a cancellation for which this phone holds no draft. */
const CANCELLATION_DISPLAY_MS = 7 * DAY_MS;
const LATEST_CHANGE_FIRST = { sortField: 'updatedAt', direction: 'desc' } as const;

export function fetchApprovedAssignmentPage(
  firestore: Firestore,
  inspectorId: string,
  cursor: PageCursor | null,
) {
  const approvedQuery = queryInspectorAssignments(firestore, inspectorId, ['approved']);
  return fetchPage(approvedQuery, { ...LATEST_CHANGE_FIRST, cursor });
}

/** Omits the jobs that the inspector released, since those need no explanation. */
export async function fetchRecentCancellations(
  firestore: Firestore,
  inspectorId: string,
  now: number,
): Promise<Assignment[]> {
  const recentQuery = query(
    queryInspectorAssignments(firestore, inspectorId, ['cancelled']),
    where('updatedAt', '>=', now - CANCELLATION_DISPLAY_MS),
  );
  const { items } = await fetchPage(recentQuery, { ...LATEST_CHANGE_FIRST, cursor: null });
  return items.filter((assignment) => assignment.cancelReason !== 'released');
}

/** Resolves to the latest submission with its template, or to null before the first. */
export async function fetchSubmittedForm(
  firestore: Firestore,
  { job, latestSubmissionId }: Assignment,
) {
  if (latestSubmissionId === null) return null;
  const templateVersionId = getTemplateVersionId(job.templateId, job.templateVersion);
  const [submission, template] = await Promise.all([
    fetchDocument(firestore, 'submissions', latestSubmissionId),
    fetchDocument(firestore, 'templateVersions', templateVersionId),
  ]);
  if (!submission || !template) throw new ApiError('not_found');
  return { template, answers: submission.answers, photos: submission.photos };
}
