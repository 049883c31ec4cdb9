import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { openVisit } from '@/features/check-in/checkInRequests';
import { useOwner } from '@/hooks/useOwner';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { bookWalkIn, type Visit, type WalkInInput } from '@/services/api';

/** Books and checks in a walk-in, then replaces the flow's screens with the confirmation. */
export function useBookWalkIn(): UseMutationResult<Visit, Error, WalkInInput> {
  const navigation = useStackNavigation();
  const owner = useOwner();
  return useMutation({
    mutationFn: (body: WalkInInput) =>
      openVisit(
        owner.id,
        () => bookWalkIn({ body }),
        ({ petId, appointment }) => petId === body.petId && appointment?.serviceId === body.serviceId,
      ),
    onSuccess: (visit) =>
      navigation.reset({
        index: 1,
        routes: [{ name: 'Home' }, { name: 'WalkInConfirmation', params: { visit } }],
      }),
  });
}
