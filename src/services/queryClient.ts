import { MutationCache, QueryClient } from '@tanstack/react-query';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // The default network mode would pause an offline write and send it later, under the next owner.
    mutations: { networkMode: 'always' },
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  },
  // A write changes what lists show, and a refusal often means that they were out of date.
  // A query opts out of this refetch with `staleTime: 'static'`, and a mutation with `meta.isReadOnly`.
  mutationCache: new MutationCache({
    onSettled: (_data, _error, _variables, _result, mutation) => {
      if (!mutation.meta?.isReadOnly) void queryClient.invalidateQueries();
    },
  }),
});

/** Resolves once the refetch after a write has finished, so that the next screen opens with current data. */
export function waitForRefetch(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active', fetchStatus: 'fetching' }, { cancelRefetch: false });
}

/** An outage fails all of a screen's queries together, so one Retry repeats them all. */
export function refetchFailedQueries(): void {
  // `refetchQueries` would skip those with `staleTime: 'static'`.
  const failedQueries = queryClient
    .getQueryCache()
    .findAll({ type: 'active', predicate: ({ state }) => state.status === 'error' });
  failedQueries.forEach(({ queryKey, options }) => void queryClient.prefetchQuery({ ...options, queryKey }));
}
