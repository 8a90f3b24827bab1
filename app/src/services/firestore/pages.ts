import { matchesSearch, selectSearchToken } from '@orada/domain';
import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  type OrderByDirection,
  type Query,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import { withTimeout } from '../withTimeout';
import { READ_TIMEOUT_MS } from './documents';

export const PAGE_SIZE = 25;

/** The sort value and id of a page's last document. Plain JSON, so that it can be persisted. */
export type PageCursor = [sortValue: unknown, id: string];

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

interface PageOptions {
  sortField: string;
  direction: OrderByDirection;
  /** Null for the first page. */
  cursor: PageCursor | null;
}

interface SearchPageOptions<Item> extends PageOptions {
  /** A blank text matches every document. */
  searchText: string;
  /** Returns the texts from which the document's `searchTokens` were created. */
  getSearchTexts: (item: Item) => string[];
}

export async function fetchPage<Item>(
  filteredQuery: Query<Item>,
  { sortField, direction, cursor }: PageOptions,
): Promise<Page<Item>> {
  const pageQuery = query(
    filteredQuery,
    orderBy(sortField, direction),
    orderBy(documentId(), direction),
    ...(cursor ? [startAfter(...cursor)] : []),
    limit(PAGE_SIZE),
  );
  const { docs } = await withTimeout(getDocsFromServer(pageQuery), READ_TIMEOUT_MS);
  const lastDocument = docs[PAGE_SIZE - 1];
  return {
    items: docs.map((document) => document.data()),
    nextCursor: lastDocument ? [lastDocument.get(sortField), lastDocument.id] : null,
  };
}

/** The query matches one word of `searchText`. The other words can make a page short or empty. */
export async function fetchSearchPage<Item>(
  filteredQuery: Query<Item>,
  { searchText, getSearchTexts, ...pageOptions }: SearchPageOptions<Item>,
): Promise<Page<Item>> {
  const searchToken = selectSearchToken(searchText);
  if (searchToken === null) return fetchPage(filteredQuery, pageOptions);
  const tokenQuery = query(filteredQuery, where('searchTokens', 'array-contains', searchToken));
  const page = await fetchPage(tokenQuery, pageOptions);
  const items = page.items.filter((item) => matchesSearch(searchText, ...getSearchTexts(item)));
  return { ...page, items };
}
