import type { StaticScreenProps } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { SubmitButton } from '@/components/form';
import { StepScreen } from '@/components/layout';
import { DestructiveAction } from '@/components/modal';
import { useOwner } from '@/hooks/useOwner';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { archivePet, createPet, type Pet, updatePet } from '@/services/api';

import { PetFields } from '../components/PetFields';
import { PetPhotosSection } from '../components/PetPhotosSection';
import { usePetForm } from '../hooks/usePetForm';

export function PetEditorScreen({ route }: StaticScreenProps<{ pet?: Pet }>) {
  const { pet } = route.params;
  const navigation = useStackNavigation();
  const owner = useOwner();
  const form = usePetForm({
    pet,
    savePet: (body, idempotencyKey) =>
      pet ? updatePet({ path: { pet_id: pet.id }, body }) : createPet({ path: { owner_id: owner.id }, body: { ...body, idempotencyKey } }),
    onSaved: navigation.goBack,
  });
  const name = useWatch({ control: form.control, name: 'name' }).trim();

  return (
    <StepScreen
      footer={<SubmitButton form={form} label={`Save ${name || 'pet'}`} />}
      hasUnsavedChanges={form.hasUnsavedChanges}
      isNavigationLocked={form.isSubmitting}
      step={2}
      subtitle={pet ? 'Change anything that is out of date.' : 'Only the name and kind are needed now.'}
      title={pet ? `About ${pet.name}` : 'Tell us about your pet'}
    >
      <PetFields control={form.control} />
      {pet && <PetPhotosSection pet={pet} />}
      {pet && (
        <DestructiveAction
          confirmLabel="Yes, remove"
          label={`Remove ${pet.name}`}
          message="They'll no longer appear in your list. Past visits and receipts are kept."
          onConfirm={() => archivePet({ path: { pet_id: pet.id } })}
          onSuccess={() => form.exitForm(navigation.goBack)}
          title={`Remove ${pet.name}?`}
        />
      )}
    </StepScreen>
  );
}
