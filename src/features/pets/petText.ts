import type { Pet } from '@/services/api';
import { formatCount, joinDetails } from '@/utils/text';

export type PetFieldName = Pet['missingFields'][number];

export const speciesLabels = { dog: 'Dog', cat: 'Cat', other: 'Other' } satisfies Record<
  Pet['species'],
  string
>;

export const petFieldLabels = {
  breed: 'Breed',
  sex: 'Sex',
  birthDate: 'Birthday',
  weightKg: 'Weight',
  fixed: 'Spayed or neutered',
  rabiesExpiry: 'Rabies vaccine',
  vaccineExpiry: 'Other vaccines',
  notes: 'Notes',
} satisfies Record<PetFieldName, string>;

/** Describes a pet as in "Beagle · 4 years". */
export function describePet({ breed, species, birthDate }: Pet, today: string): string {
  return joinDetails(
    breed ?? (species !== 'other' && speciesLabels[species]),
    birthDate && formatAge(birthDate, today),
  );
}

function formatAge(birthDate: string, today: string): string {
  const getMonthNumber = (date: string) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  const isBeforeBirthDay = today.slice(8) < birthDate.slice(8);
  const monthCount = getMonthNumber(today) - getMonthNumber(birthDate) - (isBeforeBirthDay ? 1 : 0);
  if (monthCount < 1) return 'Under a month';
  return monthCount < 12
    ? formatCount(monthCount, 'month')
    : formatCount(Math.floor(monthCount / 12), 'year');
}
