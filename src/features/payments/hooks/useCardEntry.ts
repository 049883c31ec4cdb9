import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type CardEntry, createCardEntryMutation, getCardEntryOptions } from '@/services/api';

const POLL_INTERVAL_MS = 1_000;

type CardEntryState = {
  entry: CardEntry | undefined;
  creationError: unknown;
  /** Polling continues after this error. */
  pollError: unknown;
  replaceEntry: () => void;
};

/** Creates a card entry and polls it until it is completed or has expired. */
export function useCardEntry(): CardEntryState {
  const {
    data: createdEntry,
    error: creationError,
    mutate: createEntry,
  } = useMutation({ ...createCardEntryMutation(), meta: { isReadOnly: true } });
  const { data: entry, error: pollError } = useQuery({
    ...getCardEntryOptions({ path: { card_entry_id: createdEntry?.id ?? '' } }),
    enabled: createdEntry !== undefined,
    initialData: createdEntry,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });

  useEffect(() => createEntry({}), [createEntry]);

  return { entry, creationError, pollError, replaceEntry: () => createEntry({}) };
}
