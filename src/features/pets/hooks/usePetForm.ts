import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { ApiForm } from '@/hooks/useApiForm';
import { useLocation } from '@/hooks/useLocation';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { Pet, PetInput } from '@/services/api';

import { buildPetFormSchema, getPetFormValues, type PetFormValues } from '../petFormSchema';
import type { PetFieldName } from '../petText';

export type PetForm = ApiForm<PetFormValues, PetInput>;

type PetFormOptions = {
  /** The pet to edit; undefined for a new one. */
  pet: Pet | undefined;
  /** `idempotencyKey` is the same at every attempt, so that a retry does not create a second pet. */
  savePet: (details: PetInput, idempotencyKey: string) => Promise<{ data: Pet }>;
  onSaved: (savedPet: Pet) => void;
  /** Returns further errors, beyond those of the API's schema. */
  getFieldErrors?: (details: PetInput) => { field: PetFieldName; message: string }[];
};

export function usePetForm({ pet, savePet, onSaved, getFieldErrors }: PetFormOptions): PetForm {
  const { weightUnit } = useLocation();
  const [idempotencyKey] = useState(() => randomUUID());
  const schema = buildPetFormSchema(weightUnit).superRefine((details, context) => {
    getFieldErrors?.(details).forEach(({ field, message }) =>
      context.addIssue({ code: 'custom', path: [field], message }),
    );
  });

  return useRecordForm({
    schema,
    defaultValues: getPetFormValues(pet, weightUnit),
    onSubmit: (details) => savePet(details, idempotencyKey),
    onSuccess: ({ data }) => onSaved(data),
  });
}
