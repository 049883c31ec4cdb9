import type { PetSummary, Visit } from '@/services/api';

export type PetVisits = { pet: PetSummary; visits: Visit[] };

export function groupVisitsByPet(visits: Visit[]): PetVisits[] {
  const petsById = new Map(visits.map(({ pet }) => [pet.id, pet]));
  return [...petsById.values()].map((pet) => ({
    pet,
    visits: visits.filter(({ petId }) => petId === pet.id),
  }));
}

export function listVisitIds(groups: PetVisits[]): string[] {
  return groups.flatMap(({ visits }) => visits.map(({ id }) => id));
}
