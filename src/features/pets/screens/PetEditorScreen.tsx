import type { StaticScreenProps } from '@react-navigation/native';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/common';
import { SubmitButton } from '@/components/form';
import { StepScreen } from '@/components/layout';
import { DestructiveAction } from '@/components/modal';
import { useOwner } from '@/hooks/useOwner';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { archivePet, createPet, type Pet, updatePet } from '@/services/api';

import { PetFields } from '../components/PetFields';
import { PetPhotosSection } from '../components/PetPhotosSection';
import { usePetForm } from '../hooks/usePetForm';

export function PetEditorScreen({ route }: StaticScreenProps<{ pet?: Pet; opensCamera?: boolean }>) {
  const { pet, opensCamera } = route.params;
  const navigation = useStackNavigation();
  const owner = useOwner();
  const hasRequestedPhoto = useRef(false);
  const form = usePetForm({
    pet,
    savePet: (body, idempotencyKey) =>
      pet
        ? updatePet({ path: { pet_id: pet.id }, body })
        : createPet({ path: { owner_id: owner.id }, body: { ...body, idempotencyKey } }),
    onSaved: (savedPet) => {
      if (!pet && hasRequestedPhoto.current) navigation.setParams({ pet: savedPet, opensCamera: true });
      else navigation.goBack();
    },
  });
  const name = useWatch({ control: form.control, name: 'name' }).trim();

  // An upload needs the pet's id, so a new pet is saved first and this screen then edits it.
  function saveAndOpenCamera() {
    hasRequestedPhoto.current = true;
    void form.submit();
  }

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
      {pet ? (
        <PetPhotosSection opensCamera={opensCamera} pet={pet} />
      ) : (
        <Button
          disabled={form.isSubmitting}
          icon="camera"
          label="Save and take a photo"
          onPress={saveAndOpenCamera}
          size="compact"
          variant="soft"
        />
      )}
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
