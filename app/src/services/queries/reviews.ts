import {
  type Assignment,
  type FormTemplate,
  getTemplateVersionId,
  MAX_IN_FILTER_LENGTH,
  type Photo,
  REVIEW_AUDIT_ACTIONS,
  type Submission,
} from '@orada/domain';
import { type Firestore, limit, orderBy, query, where } from 'firebase/firestore';

import { fetchCount, fetchDocument, fetchDocuments, getCollection } from '../firestore/documents';
import { watchDocuments } from '../firestore/listeners';
import { fetchPage, type PageCursor } from '../firestore/pages';
import { splitIntoChunks } from '../splitIntoChunks';

export const REVIEW_FILTERS = ['submitted', 'returned', 'approved', 'rejected'] as const;
export type ReviewFilter = (typeof REVIEW_FILTERS)[number];

export interface ReviewAttempt {
  submission: Submission;
  /** The note with which an earlier attempt was returned. */
  returnNote: string | null;
}

interface ReviewContent {
  /** The version that the job uses. */
  template: FormTemplate;
  /** Oldest first. */
  attempts: ReviewAttempt[];
  /** Photos of other assignments that have the checksum of a photo in `attempts`. */
  duplicatePhotos: Photo[];
}

function queryAssignments(firestore: Firestore, filter: ReviewFilter) {
  const field = filter === 'rejected' ? 'cancelReason' : 'status';
  return query(getCollection(firestore, 'assignments'), where(field, '==', filter));
}

/** The queue is oldest first, and a history is latest decision first. */
export function fetchReviewPage(
  firestore: Firestore,
  filter: ReviewFilter,
  cursor: PageCursor | null,
) {
  return fetchPage(
    queryAssignments(firestore, filter),
    filter === 'submitted'
      ? { sortField: 'submittedAt', direction: 'asc', cursor }
      : { sortField: 'reviewedAt', direction: 'desc', cursor },
  );
}

export function fetchReviewCount(firestore: Firestore): Promise<number> {
  return fetchCount(queryAssignments(firestore, 'submitted'));
}

/** Signals that an assignment entered or left a review list, at the cost of one read. */
export function watchLatestReviewChange(firestore: Firestore) {
  return watchDocuments(
    query(
      getCollection(firestore, 'assignments'),
      where('status', 'in', ['submitted', 'returned', 'approved', 'cancelled']),
      orderBy('updatedAt', 'desc'),
      limit(1),
    ),
  );
}

export function watchStoredPhotos(firestore: Firestore, assignmentId: string) {
  const photos = getCollection(firestore, 'photos');
  return watchDocuments(query(photos, where('assignmentId', '==', assignmentId)));
}

/** An assignment holds only its latest note. The audit log has the others. */
function fetchReturnEntries(firestore: Firestore, assignmentId: string) {
  return fetchDocuments(
    query(
      getCollection(firestore, 'auditEntries'),
      where('subjectId', '==', assignmentId),
      where('action', '==', REVIEW_AUDIT_ACTIONS.return),
    ),
  );
}

async function fetchAttempts(
  firestore: Firestore,
  assignment: Assignment,
): Promise<ReviewAttempt[]> {
  const collection = getCollection(firestore, 'submissions');
  const [submissions, returnEntries] = await Promise.all([
    fetchDocuments(query(collection, where('assignmentId', '==', assignment.id))),
    assignment.submissionCount > 1 ? fetchReturnEntries(firestore, assignment.id) : [],
  ]);
  return submissions
    .sort((left, right) => left.attemptNumber - right.attemptNumber)
    .map((submission) => {
      const entry = returnEntries.find(({ details }) => details.submissionId === submission.id);
      return { submission, returnNote: entry?.reason ?? null };
    });
}

async function fetchDuplicatePhotos(
  firestore: Firestore,
  assignmentId: string,
  attempts: ReviewAttempt[],
): Promise<Photo[]> {
  const listedPhotos = attempts.flatMap(({ submission }) => submission.photos);
  const checksums = [...new Set(listedPhotos.map(({ sha256 }) => sha256))];
  const requests = splitIntoChunks(checksums, MAX_IN_FILTER_LENGTH).map((chunk) =>
    fetchDocuments(
      query(
        getCollection(firestore, 'photos'),
        where('sha256', 'in', chunk),
        where('assignmentId', '!=', assignmentId),
      ),
    ),
  );
  return (await Promise.all(requests)).flat();
}

/** Resolves to null if the assignment has no submission, as after the deletion of an account. */
export async function fetchReviewContent(
  firestore: Firestore,
  assignment: Assignment,
): Promise<ReviewContent | null> {
  const { templateId, templateVersion } = assignment.job;
  const [template, attempts] = await Promise.all([
    fetchDocument(firestore, 'templateVersions', getTemplateVersionId(templateId, templateVersion)),
    fetchAttempts(firestore, assignment),
  ]);
  if (!template || attempts.length === 0) return null;
  const duplicatePhotos = await fetchDuplicatePhotos(firestore, assignment.id, attempts);
  return { template, attempts, duplicatePhotos };
}
