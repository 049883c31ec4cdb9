import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useOwner } from '@/hooks/useOwner';
import { listPetsOptions, type Pet } from '@/services/api';

/** Loads the pets of the session's owner. */
export function usePets(): UseQueryResult<Pet[]> {
  return useQuery(listPetsOptions({ path: { owner_id: useOwner().id } }));
}
