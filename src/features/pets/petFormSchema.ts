import type { z } from 'zod';

import { type Location, type Pet, type PetInput, zPetInput } from '@/services/api';
import { nullableDecimalText } from '@/utils/validation';

import { convertFromKilograms, convertToKilograms } from './weight';

/** As the API's pet, except that `weightKg` holds the typed text, in the location's unit. */
export type PetFormValues = Omit<PetInput, 'weightKg'> & { weightKg: string };

export function buildPetFormSchema(weightUnit: Location['weightUnit']): z.ZodType<PetInput, PetFormValues> {
  const weightKg = nullableDecimalText.transform(
    (weight) => weight && convertToKilograms(weight, weightUnit),
  );
  return zPetInput.extend({ weightKg });
}

export function getPetFormValues(pet: Pet | undefined, weightUnit: Location['weightUnit']): PetFormValues {
  return {
    name: pet?.name ?? '',
    species: pet?.species ?? 'dog',
    breed: pet?.breed ?? null,
    sex: pet?.sex ?? null,
    birthDate: pet?.birthDate ?? null,
    weightKg: pet?.weightKg ? convertFromKilograms(pet.weightKg, weightUnit) : '',
    fixed: pet?.fixed ?? null,
    rabiesExpiry: pet?.rabiesExpiry ?? null,
    vaccineExpiry: pet?.vaccineExpiry ?? null,
    notes: pet?.notes ?? '',
  };
}
