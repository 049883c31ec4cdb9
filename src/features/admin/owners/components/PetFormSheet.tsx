import { FormSheet } from '@/components/form';
import { DestructiveAction } from '@/components/modal';
import { PetFields } from '@/features/pets/components/PetFields';
import { PetPhotosSection } from '@/features/pets/components/PetPhotosSection';
import { usePetForm } from '@/features/pets/hooks/usePetForm';
import { archiveOwnerPet, createOwnerPet, type Pet, updateOwnerPet } from '@/services/api';

type PetFormSheetProps = {
  ownerId: string;
  /** The pet to edit; undefined for a new one. */
  pet?: Pet;
  onSaved: (petId: string) => void;
  onClose: () => void;
};

export function PetFormSheet({ ownerId, pet, onSaved, onClose }: PetFormSheetProps) {
  const form = usePetForm({
    pet,
    savePet: (body, idempotencyKey) =>
      pet
        ? updateOwnerPet({ path: { owner_id: ownerId, pet_id: pet.id }, body })
        : createOwnerPet({ path: { owner_id: ownerId }, body: { ...body, idempotencyKey } }),
    onSaved: ({ id }) => onSaved(id),
  });

  return (
    <FormSheet form={form} onClose={onClose} submitLabel="Save pet" title={pet?.name ?? 'New pet'}>
      <PetFields control={form.control} />
      {pet && <PetPhotosSection forStaff pet={pet} />}
      {pet && (
        <DestructiveAction
          confirmLabel="Yes, remove"
          label={`Remove ${pet.name}`}
          message="They can no longer be booked or checked in. Past visits and receipts are kept."
          onConfirm={() => archiveOwnerPet({ path: { owner_id: ownerId, pet_id: pet.id } })}
          onSuccess={onClose}
          title={`Remove ${pet.name}?`}
        />
      )}
    </FormSheet>
  );
}
