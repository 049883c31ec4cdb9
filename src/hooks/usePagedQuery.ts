import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

const PAGE_SIZE = 50;

type PagedQueryOptions<Item> = {
  queryKey: QueryKey;
  fetchPage: (
    pageQuery: { page: number; pageSize: number },
    signal: AbortSignal,
  ) => Promise<{ data: Item[] }>;
  /** Keeps showing the previous key's items while a new key loads, as for a search box. */
  keepPreviousItems?: boolean;
};

/** Loads a list that the API returns in pages. `data` holds the items of all pages loaded so far. */
export function usePagedQuery<Item extends { id: string }>({
  queryKey,
  fetchPage,
  keepPreviousItems = false,
}: PagedQueryOptions<Item>): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam, signal }) =>
      (await fetchPage({ page: pageParam, pageSize: PAGE_SIZE }, signal)).data,
    initialPageParam: 1,
    getNextPageParam: (lastPage, pages) => (lastPage.length === PAGE_SIZE ? pages.length + 1 : undefined),
    select: ({ pages }) => mergePages(pages),
    placeholderData: keepPreviousItems ? keepPreviousData : undefined,
  });
}

/** Lists each item once: a record added between two requests pushes an item onto a second page. */
function mergePages<Item extends { id: string }>(pages: Item[][]): Item[] {
  const itemsById = new Map(pages.flat().map((item) => [item.id, item]));
  return [...itemsById.values()];
}
