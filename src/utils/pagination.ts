export const PAGE_SIZE = 50;

/** `useInfiniteQuery` options for a list that is requested with `pageSize: PAGE_SIZE`. */
export const pageOptions = {
  initialPageParam: 1,
  getNextPageParam: (lastPage: unknown[], pages: unknown[][]): number | undefined =>
    lastPage.length === PAGE_SIZE ? pages.length + 1 : undefined,
};
