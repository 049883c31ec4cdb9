import { useState } from 'react';

import { Button, Column, Text } from '@/components/common';
import { RadioCard, RadioSection } from '@/features/admin/components/RadioCard';
import { PetFormSheet } from '@/features/admin/owners/components/PetFormSheet';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { describePet } from '@/features/pets/petText';
import { useToday } from '@/hooks/useWallClock';
import type { Pet } from '@/services/api';

type PetPickerProps = {
  ownerId: string;
  pets: Pet[];
  selectedId: string | undefined;
  onSelect: (petId: string) => void;
};

export function PetPicker({ ownerId, pets, selectedId, onSelect }: PetPickerProps) {
  const today = useToday();
  const [isAddingPet, setIsAddingPet] = useState(false);

  function handleSaved(petId: string) {
    setIsAddingPet(false);
    onSelect(petId);
  }

  return (
    <Column gap="sm">
      <RadioSection title="Pet">
        {pets.map((pet) => (
          <RadioCard
            key={pet.id}
            leading={<PetPortrait pet={pet} selected={pet.id === selectedId} size={44} />}
            onPress={() => onSelect(pet.id)}
            selected={pet.id === selectedId}
            subtitle={describePet(pet, today)}
            title={pet.name}
          />
        ))}
        {pets.length === 0 && <Text color="textMuted">This owner has no pets yet.</Text>}
      </RadioSection>
      <Button
        icon="add"
        label="Add a pet"
        onPress={() => setIsAddingPet(true)}
        size="compact"
        variant="outline"
      />
      {isAddingPet && (
        <PetFormSheet onClose={() => setIsAddingPet(false)} onSaved={handleSaved} ownerId={ownerId} />
      )}
    </Column>
  );
}
