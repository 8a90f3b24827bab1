import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page, PageCursor } from '../services/firestore/pages';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryCache/UserQueryCache';

interface PagedQueryOptions<Item> {
  /** Starts with the name of the collection. */
  queryKey: QueryKey;
  fetchPage: (cursor: PageCursor | null) => Promise<Page<Item>>;
  /** Keeps the data for a cold start without a connection. */
  isPersisted?: boolean;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function selectItems<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** A paginated query whose `data` is the items of all loaded pages. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  isPersisted,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: selectItems,
    ...(isPersisted && PERSISTED_QUERY_OPTIONS),
  });
}
