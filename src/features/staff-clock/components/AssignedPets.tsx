import { useMutation, useQuery } from '@tanstack/react-query';

import {
  Badge,
  Button,
  EmptySectionCard,
  ErrorNotice,
  ListGroup,
  ListRow,
  Skeleton,
} from '@/components/common';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { useFormatters } from '@/hooks/useFormatters';
import { type AssignedPet, listAssignedPetsOptions, markAssignedVisitReadyMutation } from '@/services/api';
import { joinDetails } from '@/utils/text';

const badgesByStatus = {
  expected: { label: 'Expected', tone: 'neutral' },
  here: { label: 'Here', tone: 'primary' },
  in_progress: { label: 'In progress', tone: 'primary' },
  ready: { label: 'Ready', tone: 'success', icon: 'checkmark' },
} as const;

/** A failure here is a small notice, because it does not prevent clocking in or out. */
export function AssignedPets() {
  const { data: pets, error, refetch } = useQuery(listAssignedPetsOptions());

  if (!pets) return error ? <ErrorNotice error={error} onRetry={refetch} /> : <Skeleton cardCount={1} />;
  if (pets.length === 0) {
    return (
      <EmptySectionCard
        heading={{ title: 'No pets yet', icon: 'paw' }}
        message="Bookings and walk-ins show here."
      />
    );
  }
  return (
    <ListGroup>
      {pets.map((pet) => (
        <AssignedPetRow key={pet.appointmentId} pet={pet} />
      ))}
    </ListGroup>
  );
}

function AssignedPetRow({ pet }: { pet: AssignedPet }) {
  const { formatTime } = useFormatters();
  const markReady = useMutation(markAssignedVisitReadyMutation());
  const { visitId, status } = pet;

  const readyButton = status === 'in_progress' && visitId !== null && (
    <Button
      accessibilityLabel={`Mark ready: ${pet.petName}`}
      label="Mark ready"
      loading={markReady.isPending}
      onPress={() => markReady.mutate({ path: { visit_id: visitId } })}
      size="compact"
      variant="soft"
    />
  );
  return (
    <ListRow
      leading={<PetPortrait pet={pet} />}
      subtitle={joinDetails(formatTime(pet.start), pet.description)}
      title={pet.petName}
      trailing={readyButton || <Badge {...badgesByStatus[status]} />}
    >
      <ErrorNotice error={markReady.error} />
    </ListRow>
  );
}
