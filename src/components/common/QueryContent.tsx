import type { ReactNode } from 'react';

import { getErrorMessage } from '@/services/api';
import { refetchFailedQueries } from '@/services/queryClient';

import { Button } from './Button';
import { IllustratedMessage } from './IllustratedMessage';
import { Skeleton } from './Skeleton';

type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
};

type QueryFallbackProps = { query: QueryState<unknown>; skeletonCount?: number };

type QueryContentProps<Data> = {
  query: QueryState<Data>;
  skeletonCount?: number;
  children: (data: Data) => ReactNode;
};

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query, skeletonCount }: QueryFallbackProps) {
  if (!query.error || query.isFetching) return <Skeleton cardCount={skeletonCount} />;
  return (
    <IllustratedMessage illustration="error" message={getErrorMessage(query.error)} title="That didn't load">
      <Button icon="refresh" label="Retry" onPress={refetchFailedQueries} variant="soft" />
    </IllustratedMessage>
  );
}

/** Renders `children` with the query's data, and the loading or error state until there is any. */
export function QueryContent<Data>({ query, skeletonCount, children }: QueryContentProps<Data>) {
  if (query.data === undefined) return <QueryFallback query={query} skeletonCount={skeletonCount} />;
  return children(query.data);
}
