import { formatCount, formatNameList } from '@/utils/text';

/** Formats as in "2 owners and 3 pets". A count of zero is left out. */
export function formatOwnersAndPets(ownerCount: number, petCount: number): string {
  const parts = [
    ownerCount > 0 && formatCount(ownerCount, 'owner'),
    petCount > 0 && formatCount(petCount, 'pet'),
  ];
  return formatNameList(parts.filter((part) => part !== false));
}
