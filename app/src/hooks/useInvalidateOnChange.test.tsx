import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useInvalidateOnChange } from './useInvalidateOnChange';

const QUERY_KEY = ['total'];

function renderQuery(firstResult: Promise<string>, options = {}) {
  const queryClient = new QueryClient();
  const queryFn = jest.fn().mockReturnValueOnce(firstResult).mockResolvedValue('current');
  const hook = renderHook(
    ({ revision }: { revision?: number }) => {
      useInvalidateOnChange(QUERY_KEY, revision, options);
      return useQuery({ queryKey: QUERY_KEY, queryFn }).data;
    },
    {
      initialProps: {},
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      ),
    },
  );
  return { ...hook, queryFn };
}

it('refetches a result that arrived before the first revision', async () => {
  const { result, rerender } = renderQuery(Promise.resolve('outdated'));
  await waitFor(() => expect(result.current).toBe('outdated'));

  rerender({ revision: 1 });

  await waitFor(() => expect(result.current).toBe('current'));
});

it('restarts a first fetch that is still in flight', async () => {
  const { result, rerender } = renderQuery(new Promise(() => {}));

  rerender({ revision: 1 });

  await waitFor(() => expect(result.current).toBe('current'));
});

describe('with skipsFirstRevision', () => {
  async function renderWithFirstRevision() {
    const hook = renderQuery(Promise.resolve('first'), { skipsFirstRevision: true });
    await waitFor(() => expect(hook.result.current).toBe('first'));
    await act(async () => hook.rerender({ revision: 1 }));
    return hook;
  }

  it('does not refetch on the first revision', async () => {
    const { queryFn } = await renderWithFirstRevision();

    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  it('refetches on the second revision', async () => {
    const { result, rerender } = await renderWithFirstRevision();

    rerender({ revision: 2 });

    await waitFor(() => expect(result.current).toBe('current'));
  });
});
