import { useQuery } from '@tanstack/react-query';

import { QueryFallbackStep } from '@/components/layout';
import { usePets } from '@/features/pets/hooks/usePets';
import { getNextOpeningOptions } from '@/services/api';

import { NoOpenings } from '../components/NoOpenings';
import { PetActions } from '../components/PetActions';
import { PetStep } from '../components/PetStep';
import { ServiceStep } from '../components/ServiceStep';

export function WalkInScreen() {
  const petsQuery = usePets();
  const { data: opening } = useQuery(getNextOpeningOptions());
  const pets = petsQuery.data;

  if (opening?.start === null) return <NoOpenings reason={opening.unavailability?.reason} />;
  if (!pets) {
    return <QueryFallbackStep query={petsQuery} step={2} title="Walk-in" topic="walk_in" />;
  }

  const onlyPet = pets.length === 1 ? pets[0] : undefined;
  if (!onlyPet) return <PetStep pets={pets} />;
  return (
    <ServiceStep pet={onlyPet}>
      <PetActions />
    </ServiceStep>
  );
}
