import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listWalkInOptionsOptions, type WalkInOption } from '@/services/api';

/** Loads every service with its earliest slot for the pet. Slots expire, so none is kept for a later screen. */
export function useWalkInOptions(petId: string): UseQueryResult<WalkInOption[]> {
  return useQuery({ ...listWalkInOptionsOptions({ query: { petId } }), gcTime: 0 });
}
