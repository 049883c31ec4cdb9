import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';

import { usePagedQuery } from './usePagedQuery';

afterEach(() => queryClient.clear());

test('an item that is on two pages is listed once', async () => {
  const items = Array.from({ length: 51 }, (_, index) => ({ id: String(index) }));
  const fetchPage = async ({ page }: { page: number }) => ({
    data: page === 1 ? items.slice(0, 50) : items.slice(49),
  });
  const { result } = renderHook(() => usePagedQuery({ queryKey: ['items'], fetchPage }), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  await waitFor(() => expect(result.current.data).toHaveLength(50));

  void result.current.fetchNextPage();

  await waitFor(() => expect(result.current.data).toEqual(items));
});
