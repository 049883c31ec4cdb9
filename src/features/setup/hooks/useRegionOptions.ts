import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Option } from '@/components/form';
import { getRegionOptionsOptions, type RegionOptions } from '@/services/api';
import { formatTimeZone } from '@/utils/timeZones';

type RegionFieldOptions = Record<keyof RegionOptions, Option<string>[]>;

function buildFieldOptions({ countries, currencies, timezones }: RegionOptions): RegionFieldOptions {
  return {
    countries: countries.map(({ code, name }) => ({ value: code, label: name })),
    currencies: currencies.map(({ code, name }) => ({ value: code, label: `${name} (${code})` })),
    timezones: timezones.map((name) => ({ value: name, label: formatTimeZone(name) })),
  };
}

/** Loads the options of a location's country, currency and time zone fields. */
export function useRegionOptions(): UseQueryResult<RegionFieldOptions> {
  return useQuery({ ...getRegionOptionsOptions(), select: buildFieldOptions, staleTime: 'static' });
}
