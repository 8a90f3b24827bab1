import { FakeKeyValueStorage } from '../../../../dev/fakes/FakeKeyValueStorage';
import { getQueryCacheKey } from '../storage/storageKeys';
import { PERSISTED_QUERY_OPTIONS, UserQueryCache } from './UserQueryCache';

let storage;

beforeEach(() => {
  jest.useFakeTimers();
  storage = new FakeKeyValueStorage();
});

async function startQueryClient(userId = 'deniz') {
  const cache = new UserQueryCache(storage, userId);
  await cache.start();
  return cache.queryClient;
}

async function runQuery(queryClient, name, queryFn, options = PERSISTED_QUERY_OPTIONS) {
  await queryClient.prefetchQuery({
    queryKey: [name],
    queryFn,
    retry: 0,
    staleTime: 0,
    ...options,
  });
  await jest.advanceTimersByTimeAsync(5_000);
}

async function readAfterRestart(name, userId?) {
  return (await startQueryClient(userId)).getQueryData([name]);
}

test('a persisted query is readable after a restart', async () => {
  await runQuery(await startQueryClient(), 'offers', () => ['first']);
  expect(await readAfterRestart('offers')).toEqual(['first']);
});

test('other queries are not written to storage', async () => {
  await runQuery(await startQueryClient(), 'users', () => ['first'], {});
  expect(await readAfterRestart('users')).toBeUndefined();
});

test('a failed refresh keeps the persisted data', async () => {
  const queryClient = await startQueryClient();
  await runQuery(queryClient, 'offers', () => ['first']);
  await runQuery(queryClient, 'offers', () => Promise.reject(new Error('offline')));
  expect(await readAfterRestart('offers')).toEqual(['first']);
});

test('another user of the phone does not get the data', async () => {
  await runQuery(await startQueryClient(), 'offers', () => ['first']);
  expect(await readAfterRestart('offers', 'mert')).toBeUndefined();
});

test('the oldest query is dropped when the cache is too large for a storage row', async () => {
  const queryClient = await startQueryClient();
  await runQuery(queryClient, 'earnings', () => 'x'.repeat(700_000));
  await runQuery(queryClient, 'offers', () => 'x'.repeat(700_000));
  const queries = (await startQueryClient()).getQueryCache().getAll();
  expect(queries.map((query) => query.queryKey)).toEqual([['offers']]);
});

test('a damaged cache is replaced', async () => {
  await storage.setItem(getQueryCacheKey('deniz'), '{');
  await runQuery(await startQueryClient(), 'offers', () => ['first']);
  expect(await readAfterRestart('offers')).toEqual(['first']);
});

test('a restored query is stale even if the clock was set back', async () => {
  await runQuery(await startQueryClient(), 'offers', () => ['first']);
  jest.setSystemTime(Date.now() - 86_400_000);
  const [query] = (await startQueryClient()).getQueryCache().getAll();
  expect(query.isStaleByTime(30_000)).toBe(true);
});

test('only the first page of a paginated query is persisted', async () => {
  const data = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };
  await runQuery(await startQueryClient(), 'earnings', () => data);
  expect(await readAfterRestart('earnings')).toEqual({ pages: ['first'], pageParams: [null] });
});
