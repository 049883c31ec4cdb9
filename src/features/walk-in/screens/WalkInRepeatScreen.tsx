import type { StaticScreenProps } from '@react-navigation/native';

import {
  Button,
  CallStaffButton,
  ErrorNotice,
  IllustratedMessage,
  QueryContent,
  Skeleton,
} from '@/components/common';
import { StepScreen } from '@/components/layout';
import { AddPetButton } from '@/features/pets/components/AddPetButton';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { usePets } from '@/features/pets/hooks/usePets';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Appointment, Pet } from '@/services/api';
import { formatNameList } from '@/utils/text';

import { WalkInOptionCard } from '../components/WalkInOptionCard';
import { useWalkInOptions } from '../hooks/useWalkInOptions';

/** Offers the service and add-ons of `appointment` to the owner's other pets. */
export function WalkInRepeatScreen({ route }: StaticScreenProps<{ appointment: Appointment }>) {
  const { appointment } = route.params;
  const navigation = useStackNavigation();
  const petsQuery = usePets();
  const itemNames = [appointment.service, ...appointment.addOns].map(({ name }) => name);

  return (
    <StepScreen
      footer={<Button label="Choose a different service" onPress={navigation.goBack} variant="outline" />}
      step={2}
      subtitle={`${formatNameList(itemNames)}, just like ${appointment.pet.name}.`}
      title="Who's next?"
    >
      <QueryContent query={petsQuery} skeletonCount={2}>
        {(pets) => <OtherPets appointment={appointment} pets={pets} />}
      </QueryContent>
      <AddPetButton />
      <CallStaffButton size="compact" topic="walk_in" variant="link" />
    </StepScreen>
  );
}

function OtherPets({ appointment, pets }: { appointment: Appointment; pets: Pet[] }) {
  const otherPets = pets.filter(({ id }) => id !== appointment.petId);
  if (otherPets.length === 0) {
    return (
      <IllustratedMessage
        illustration="empty"
        message="It only takes a name to add one."
        title="No other pets yet"
      />
    );
  }
  return otherPets.map((pet) => <RepeatCard appointment={appointment} key={pet.id} pet={pet} />);
}

function RepeatCard({ appointment, pet }: { appointment: Appointment; pet: Pet }) {
  const optionsQuery = useWalkInOptions(pet.id);
  const option = optionsQuery.data?.find(({ service }) => service.id === appointment.serviceId);

  if (optionsQuery.isPending) return <Skeleton cardCount={1} />;
  if (!option) return <ErrorNotice error={optionsQuery.error} onRetry={optionsQuery.refetch} />;

  const addOnIds = appointment.addOns
    .map(({ addOnId }) => addOnId)
    .filter((addOnId) => option.addOns.some(({ id, available }) => id === addOnId && available));
  return (
    <WalkInOptionCard
      draft={{ pet, option, addOnIds }}
      leading={<PetPortrait pet={pet} size={56} />}
      subtitle={option.service.name}
      title={pet.name}
    />
  );
}
