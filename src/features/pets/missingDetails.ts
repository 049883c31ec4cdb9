import type { PetChanges } from '@/services/api';
import { REQUIRED_MESSAGE } from '@/utils/validation';

import type { PetFieldName } from './petText';

const EXPIRED_MESSAGE = 'This date has passed. Enter the date on the newest certificate.';

/** Returns why each of `fields` would still be refused, so that the gate can say so before it is sent. */
export function getGateErrors(
  details: PetChanges,
  fields: PetFieldName[],
  today: string,
): { field: PetFieldName; message: string }[] {
  return fields.flatMap((field) => {
    const value = details[field] ?? '';
    if (typeof value === 'string' && value.trim() === '') return { field, message: REQUIRED_MESSAGE };
    const isExpiryDate = field === 'rabiesExpiry' || field === 'vaccineExpiry';
    return isExpiryDate && value < today ? { field, message: EXPIRED_MESSAGE } : [];
  });
}
