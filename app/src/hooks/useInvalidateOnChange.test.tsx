import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { useInvalidateOnChange } from './useInvalidateOnChange';

const QUERY_KEY = ['total'];

function renderQuery(firstResult: Promise<string>) {
  const queryClient = new QueryClient();
  const queryFn = jest.fn().mockReturnValueOnce(firstResult).mockResolvedValue('current');
  return renderHook(
    ({ revision }: { revision?: number }) => {
      useInvalidateOnChange(QUERY_KEY, revision);
      return useQuery({ queryKey: QUERY_KEY, queryFn }).data;
    },
    {
      initialProps: {},
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      ),
    },
  );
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
