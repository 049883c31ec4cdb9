import { type ApiForm, useApiForm } from '@/hooks/useApiForm';
import { useLocation } from '@/hooks/useLocation';
import type { Pet, PetInput } from '@/services/api';
import { waitForRefetch } from '@/services/queryClient';

import { buildPetFormSchema, getPetFormValues, type PetFormValues } from '../petFormSchema';
import type { PetFieldName } from '../petText';

export type PetForm = ApiForm<PetFormValues, PetInput>;

type PetFormOptions = {
  /** The pet to edit; undefined for a new one. */
  pet: Pet | undefined;
  savePet: (details: PetInput) => Promise<Pet>;
  onSaved: (savedPet: Pet) => void;
  /** Returns further errors, beyond those of the API's schema. */
  getFieldErrors?: (details: PetInput) => { field: PetFieldName; message: string }[];
};

export function usePetForm({ pet, savePet, onSaved, getFieldErrors }: PetFormOptions): PetForm {
  const { weightUnit } = useLocation();
  const schema = buildPetFormSchema(weightUnit).superRefine((details, context) => {
    getFieldErrors?.(details).forEach(({ field, message }) =>
      context.addIssue({ code: 'custom', path: [field], message }),
    );
  });

  return useApiForm({
    schema,
    defaultValues: getPetFormValues(pet, weightUnit),
    onSubmit: async (details) => {
      const savedPet = await savePet(details);
      await waitForRefetch();
      return savedPet;
    },
    onSuccess: onSaved,
  });
}
