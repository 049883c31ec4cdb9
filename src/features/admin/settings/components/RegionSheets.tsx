import { z } from 'zod';

import { QueryContent } from '@/components/common';
import { FormSheet, SelectField } from '@/components/form';
import { useRegionOptions } from '@/features/setup/hooks/useRegionOptions';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { RegionOptions } from '@/services/api';
import { timeZoneName } from '@/utils/validation';

import { saveSettings } from '../saveSettings';

import type { SettingSheetProps } from './SettingValueRow';

type RegionSheetProps = SettingSheetProps & {
  name: 'country' | 'timezone' | 'currency';
  optionsKey: keyof RegionOptions;
  label: string;
  hint: string;
};

export function CountrySheet(props: SettingSheetProps) {
  return (
    <RegionSheet
      hint="Sets how phone numbers are read, and whether weights are in pounds or kilograms."
      label="Country"
      name="country"
      optionsKey="countries"
      {...props}
    />
  );
}

export function TimeZoneSheet(props: SettingSheetProps) {
  return (
    <RegionSheet
      hint="All times are shown in this zone, so the times of existing bookings shift with it."
      label="Time zone"
      name="timezone"
      optionsKey="timezones"
      {...props}
    />
  );
}

export function CurrencySheet(props: SettingSheetProps) {
  return (
    <RegionSheet
      hint="Prices are not converted. The currency is fixed after the first payment."
      label="Currency"
      name="currency"
      optionsKey="currencies"
      {...props}
    />
  );
}

function RegionSheet({ name, optionsKey, label, hint, settings, onClose }: RegionSheetProps) {
  const regionsQuery = useRegionOptions();
  const form = useRecordForm({
    schema: z.object({ selection: name === 'timezone' ? timeZoneName : z.string() }),
    defaultValues: { selection: settings[name] },
    onSubmit: ({ selection }) => saveSettings({ [name]: selection }),
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} onClose={onClose} submitLabel="Save" title={`Change the ${label.toLowerCase()}`}>
      <QueryContent query={regionsQuery} skeletonCount={1}>
        {(regions) => (
          <SelectField
            control={form.control}
            hint={hint}
            label={label}
            name="selection"
            options={regions[optionsKey]}
          />
        )}
      </QueryContent>
    </FormSheet>
  );
}
