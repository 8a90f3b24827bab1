import { DAY_MS, SECOND_MS } from '@orada/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage, Unsubscribe } from '../../types/adapters';
import { getQueryCacheKey } from '../storage/storageKeys';
import { LiveQueries } from './LiveQueries';

/** Increase when the shape of a persisted query changes. The old cache is then discarded. */
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 90 * DAY_MS;
/** Android cannot read back a storage row above about 2 MB. */
const MAX_CACHE_LENGTH = 1_200_000;

/** Options of a query that must be readable offline after a cold start. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** A paginated query fetches every restored page again, so only the first one is persisted. */
function keepFirstPage(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** The server state of one user. */
export class UserQueryCache {
  readonly queryClient = new QueryClient({
    defaultOptions: {
      // The network status is only a hint, so Retry always sends the request.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: 1,
        staleTime: 30 * SECOND_MS,
      },
      // By default a mutation would pause offline and run on reconnect, possibly hours later.
      mutations: { networkMode: 'always', retry: false },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
  readonly liveQueries = new LiveQueries(this.queryClient);
  private stopPersistence: Unsubscribe | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {}

  /** Restores the persisted queries and persists later changes. */
  async start(): Promise<void> {
    const [stopPersistence, restoration] = persistQueryClient({
      queryClient: this.queryClient,
      persister: this.createPersister(),
      buster: CACHE_VERSION,
      maxAge: MAX_CACHE_AGE_MS,
      dehydrateOptions: {
        serializeData: keepFirstPage,
        // The default keeps only successful queries, so one failed refetch would drop the data.
        shouldDehydrateQuery: (query) =>
          query.meta?.isPersisted === true && query.state.data !== undefined,
      },
    });
    this.stopPersistence = stopPersistence;
    await restoration;
    // Otherwise data stored before the clock was set back would count as fresh.
    await this.queryClient.invalidateQueries({ refetchType: 'none' });
  }

  stop(): void {
    this.stopPersistence?.();
    this.stopPersistence = null;
    this.liveQueries.stopAllListeners();
    this.queryClient.clear();
  }

  private createPersister() {
    const persister = createAsyncStoragePersister({
      key: getQueryCacheKey(this.userId),
      storage: {
        getItem: (key) => this.storage.getItem(key),
        removeItem: (key) => this.storage.removeItem(key),
        // A throttled write must not recreate the cache of a deleted account.
        setItem: (key, text) => this.stopPersistence && this.storage.setItem(key, text),
      },
      serialize: (client) => {
        const text = JSON.stringify(client);
        if (text.length > MAX_CACHE_LENGTH) {
          throw new Error(`cache length must be at most ${MAX_CACHE_LENGTH}, is ${text.length}`);
        }
        return text;
      },
      retry: removeOldestQuery,
    });
    return {
      ...persister,
      // Everything here can be fetched again, so an unreadable cache counts as an empty one.
      restoreClient: () => Promise.resolve(persister.restoreClient()).catch(() => undefined),
    };
  }
}
