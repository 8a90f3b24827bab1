import {
  ACTIVE_STATUSES,
  type Assignment,
  getInspectorSearchTexts,
  type Inspector,
  type InspectorStatus,
  selectSearchToken,
} from '@orada/domain';
import { type Firestore, query, where } from 'firebase/firestore';

import { fetchCount, fetchDocumentsById, getCollection } from '../firestore/documents';
import { type Subscribe, watchDocuments } from '../firestore/listeners';
import { fetchSearchPage, type Page, type PageCursor } from '../firestore/pages';
import { queryInspectorAssignments } from './queryInspectorAssignments';

/** A `searchText` that is not blank replaces `status`: a search covers every inspector. */
export interface InspectorFilter {
  status: InspectorStatus;
  searchText: string;
}

/** Applications are listed oldest first, and everything else newest first. */
export async function fetchInspectorPage(
  firestore: Firestore,
  { status, searchText }: InspectorFilter,
  cursor: PageCursor | null,
): Promise<Page<Inspector>> {
  const users = getCollection(firestore, 'users');
  const isSearching = selectSearchToken(searchText) !== null;
  const filteredQuery = isSearching ? users : query(users, where('status', '==', status));
  const page = await fetchSearchPage(filteredQuery, {
    searchText,
    getSearchTexts: (user) => (user.role === 'inspector' ? getInspectorSearchTexts(user) : []),
    sortField: 'appliedAt',
    direction: status === 'pending' && !isSearching ? 'asc' : 'desc',
    cursor,
  });
  return { ...page, items: page.items.filter((user) => user.role === 'inspector') };
}

export function fetchApplicationCount(firestore: Firestore): Promise<number> {
  return fetchCount(query(getCollection(firestore, 'users'), where('status', '==', 'pending')));
}

/** Resolves to an entry for each of `ids`, which is null for a deleted account. */
export async function fetchInspectorsById(
  firestore: Firestore,
  ids: string[],
): Promise<Record<string, Inspector | null>> {
  const users = await fetchDocumentsById(firestore, 'users', ids);
  const inspectors = users.filter((user) => user.role === 'inspector');
  const inspectorsById = new Map(inspectors.map((inspector) => [inspector.id, inspector]));
  return Object.fromEntries(ids.map((id) => [id, inspectorsById.get(id) ?? null]));
}

export function watchUnfinishedAssignments(
  firestore: Firestore,
  inspectorId: string,
): Subscribe<Assignment[]> {
  return watchDocuments(queryInspectorAssignments(firestore, inspectorId, ACTIVE_STATUSES));
}

export async function fetchFinishedAssignmentCounts(firestore: Firestore, inspectorId: string) {
  const [approvedCount, cancelledCount] = await Promise.all([
    fetchCount(queryInspectorAssignments(firestore, inspectorId, ['approved'])),
    fetchCount(queryInspectorAssignments(firestore, inspectorId, ['cancelled'])),
  ]);
  return { approvedCount, cancelledCount };
}
