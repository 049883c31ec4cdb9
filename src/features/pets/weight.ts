import type { Location } from '@/services/api';

type WeightUnit = Location['weightUnit'];

const KILOGRAMS_PER_UNIT = { kg: 1, lb: 0.45359237 };

export function convertToKilograms(weight: string, unit: WeightUnit): string {
  return String(Number((Number(weight) * KILOGRAMS_PER_UNIT[unit]).toFixed(3)));
}

export function convertFromKilograms(weightKg: string, unit: WeightUnit): string {
  return String(Number((Number(weightKg) / KILOGRAMS_PER_UNIT[unit]).toFixed(unit === 'kg' ? 3 : 2)));
}

/** Formats as in "25 lb". */
export function formatWeight(weightKg: string, unit: WeightUnit): string {
  return `${convertFromKilograms(weightKg, unit)} ${unit}`;
}
