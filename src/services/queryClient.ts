import { MutationCache, QueryClient } from '@tanstack/react-query';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // The default network mode would pause an offline write and send it later, under the next owner.
    mutations: { networkMode: 'always' },
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  },
  // A write changes what lists show, and a refusal often means that they were out of date.
  // A query opts out of this refetch with `staleTime: 'static'`.
  mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
});
