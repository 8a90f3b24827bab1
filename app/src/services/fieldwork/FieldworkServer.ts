import {
  ACTIVE_STATUSES,
  type Assignment,
  type FormTemplate,
  type Submission,
} from '@orada/domain';
import { type Firestore, query, type QueryConstraint, where } from 'firebase/firestore';

import type { ApiClient } from '../api/ApiClient';
import { ApiError, toApiError } from '../api/ApiError';
import { fetchDocument, fetchDocuments, getCollection } from '../firestore/documents';
import { type Subscribe, watchDocuments, withResubscription } from '../firestore/listeners';

/** Every request that fieldwork makes, as one user. Each rejects only with `ApiError`. */
export interface FieldworkServer extends ApiClient {
  watchActiveAssignments: Subscribe<Assignment[]>;
  /** Resolves to null if the user has no such assignment. */
  fetchAssignment(assignmentId: string): Promise<Assignment | null>;
  fetchTemplate(templateVersionId: string): Promise<FormTemplate>;
  fetchSubmission(submissionId: string): Promise<Submission>;
  fetchUploadedPhotoIds(assignmentId: string): Promise<string[]>;
}

function throwApiError(error: unknown): never {
  throw toApiError(error);
}

export function createFieldworkServer(
  firestore: Firestore,
  api: ApiClient,
  userId: string,
): FieldworkServer {
  function queryOwnDocuments<Name extends 'assignments' | 'photos'>(
    name: Name,
    filter: QueryConstraint,
  ) {
    return query(getCollection(firestore, name), where('inspectorId', '==', userId), filter);
  }

  async function requireDocument<Name extends 'templateVersions' | 'submissions'>(
    name: Name,
    id: string,
  ) {
    const document = await fetchDocument(firestore, name, id).catch(throwApiError);
    if (!document) throw new ApiError('not_found');
    return document;
  }

  return {
    ...api,
    watchActiveAssignments: withResubscription(
      watchDocuments(queryOwnDocuments('assignments', where('status', 'in', ACTIVE_STATUSES))),
    ),
    fetchTemplate: (templateVersionId) => requireDocument('templateVersions', templateVersionId),
    fetchSubmission: (submissionId) => requireDocument('submissions', submissionId),

    async fetchAssignment(assignmentId) {
      // A query, because the rules deny a direct read of a document that does not exist.
      const assignmentQuery = queryOwnDocuments('assignments', where('id', '==', assignmentId));
      const [assignment] = await fetchDocuments(assignmentQuery).catch(throwApiError);
      return assignment ?? null;
    },

    async fetchUploadedPhotoIds(assignmentId) {
      const photoQuery = queryOwnDocuments('photos', where('assignmentId', '==', assignmentId));
      const photos = await fetchDocuments(photoQuery).catch(throwApiError);
      return photos.map((photo) => photo.id);
    },
  };
}
