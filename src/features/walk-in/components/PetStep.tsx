import { Card, Icon, IllustratedMessage, ItemSummary } from '@/components/common';
import { StepScreen } from '@/components/layout';
import { AddPetButton } from '@/features/pets/components/AddPetButton';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { describePet } from '@/features/pets/petText';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToday } from '@/hooks/useWallClock';
import type { Pet } from '@/services/api';

import { PetActions } from './PetActions';

const TITLE = "Who's the walk-in for?";

export function PetStep({ pets }: { pets: Pet[] }) {
  const navigation = useStackNavigation();
  const today = useToday();

  if (pets.length === 0) {
    return (
      <StepScreen
        contentHasTitle
        footer={<AddPetButton size="regular" variant="primary" />}
        step={2}
        title={TITLE}
      >
        <IllustratedMessage
          illustration="empty"
          message="Add your pet and we'll find the earliest opening."
          title="No pets yet"
        />
      </StepScreen>
    );
  }
  return (
    <StepScreen step={2} subtitle="Start with one. The others can follow." title={TITLE}>
      {pets.map((pet) => (
        <Card key={pet.id} onPress={() => navigation.navigate('WalkInService', { pet })}>
          <ItemSummary
            leading={<PetPortrait pet={pet} size={56} />}
            subtitle={describePet(pet, today)}
            title={pet.name}
            titleVariant="heading"
            trailing={<Icon color="inputBorder" name="chevron-forward" />}
          />
        </Card>
      ))}
      <PetActions />
    </StepScreen>
  );
}
