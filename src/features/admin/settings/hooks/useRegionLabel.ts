import { useRegionOptions } from '@/features/setup/hooks/useRegionOptions';
import type { RegionOptions } from '@/services/api';

/** Returns the name of a country or currency, or its `code` until the names have loaded. */
export function useRegionLabel(optionsKey: keyof RegionOptions, code: string): string {
  const { data: regions } = useRegionOptions();
  return regions?.[optionsKey].find(({ value }) => value === code)?.label ?? code;
}
