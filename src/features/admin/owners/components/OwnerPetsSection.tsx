import { useState } from 'react';

import { Button, EmptySectionCard, Section } from '@/components/common';
import { PetCard } from '@/features/pets/components/PetCard';
import type { OwnerDetails } from '@/services/api';

import { PetFormSheet } from './PetFormSheet';

export function OwnerPetsSection({ owner }: { owner: OwnerDetails }) {
  const [petForm, setPetForm] = useState<{ petId?: string } | null>(null);
  const closeForm = () => setPetForm(null);

  return (
    <Section
      action={
        <Button icon="add" label="Add pet" onPress={() => setPetForm({})} size="compact" variant="link" />
      }
      title="Pets"
    >
      {owner.pets.length === 0 && <EmptySectionCard message="No pets yet." />}
      {owner.pets.map((pet) => (
        <PetCard
          key={pet.id}
          memberships={owner.memberships}
          onPress={() => setPetForm({ petId: pet.id })}
          pet={pet}
        />
      ))}
      {petForm && (
        <PetFormSheet
          onClose={closeForm}
          onSaved={closeForm}
          ownerId={owner.id}
          pet={owner.pets.find(({ id }) => id === petForm.petId)}
        />
      )}
    </Section>
  );
}
