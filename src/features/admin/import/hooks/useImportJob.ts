import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  confirmOwnerImport,
  discardOwnerImport,
  getOwnerImportOptions,
  type ImportOptions,
  type OwnerImport,
  previewOwnerImport,
} from '@/services/api';
import { recordActivity } from '@/stores/idleStore';

const POLL_INTERVAL_MS = 750;

export type ImportJob = {
  ownerImport: OwnerImport;
  startPreview: (options: ImportOptions) => void;
  startImport: () => void;
  /** True while the request of `startPreview` or `startImport` is in flight. */
  isStarting: boolean;
  /** The failure of that request, or else of the latest poll. */
  error: unknown;
};

function isRunning(ownerImport: OwnerImport | undefined): boolean {
  return ownerImport?.status === 'previewing' || ownerImport?.status === 'importing';
}

/** Follows an uploaded file through its preview and import, and deletes it from the server on unmount. */
export function useImportJob(createdImport: OwnerImport): ImportJob {
  const queryClient = useQueryClient();
  const { id } = createdImport;
  const path = { import_id: id };
  const queryOptions = getOwnerImportOptions({ path });
  const {
    data: ownerImport,
    dataUpdatedAt,
    error: pollError,
  } = useQuery({
    ...queryOptions,
    initialData: createdImport,
    refetchOnMount: false,
    refetchInterval: ({ state }) => (isRunning(state.data) ? POLL_INTERVAL_MS : false),
  });
  const {
    mutate: startJob,
    isPending,
    error: startError,
  } = useMutation({
    mutationFn: (sendRequest: () => Promise<{ data: OwnerImport }>) => sendRequest(),
    onSuccess: ({ data }) => queryClient.setQueryData(queryOptions.queryKey, data),
  });
  const isJobRunning = isRunning(ownerImport);

  // The server previews a long file only on request.
  useEffect(() => {
    if (createdImport.status === 'uploaded')
      startJob(() => previewOwnerImport({ path: { import_id: id }, body: {} }));
  }, [createdImport.status, id, startJob]);

  // An idle pause lasts two minutes at most, so each report of progress counts as activity instead.
  useEffect(() => {
    if (isJobRunning) recordActivity();
  }, [isJobRunning, dataUpdatedAt]);

  // The job adds its owners after the refetch that follows `startImport`.
  useEffect(() => {
    if (ownerImport.status === 'completed') void queryClient.invalidateQueries();
  }, [ownerImport.status, queryClient]);

  // The server refuses this during an import, and later deletes whatever is left by itself.
  useEffect(() => () => void discardOwnerImport({ path: { import_id: id }, throwOnError: false }), [id]);

  return {
    ownerImport,
    startPreview: (body) => startJob(() => previewOwnerImport({ path, body })),
    startImport: () => startJob(() => confirmOwnerImport({ path })),
    isStarting: isPending,
    // A running job shows that a request that timed out did arrive.
    error: isJobRunning ? pollError : (startError ?? pollError),
  };
}
