import { useMutation } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';

import { Column, QueryContent } from '@/components/common';
import { SelectField, SubmitButton, TextField } from '@/components/form';
import { StepScreen } from '@/components/layout';
import { useApiForm } from '@/hooks/useApiForm';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { createLocationMutation, type LocationInput, zLocationInput } from '@/services/api';
import { pinText, timeZoneName } from '@/utils/validation';

import { useRegionOptions } from '../hooks/useRegionOptions';

const locationSchema = zLocationInput.extend({ adminPin: pinText, timezone: timeZoneName });

function getDeviceRegion(): Pick<LocationInput, 'country' | 'currency' | 'timezone'> {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    country: locale.regionCode ?? '',
    currency: locale.currencyCode ?? '',
    timezone: calendar.timeZone ?? '',
  };
}

export function AddLocationScreen() {
  const navigation = useStackNavigation();
  const regionsQuery = useRegionOptions();
  const createLocation = useMutation(createLocationMutation());
  const form = useApiForm({
    schema: locationSchema,
    defaultValues: { name: '', adminPin: '', ...getDeviceRegion() },
    onSubmit: (body) => createLocation.mutateAsync({ body }),
    onSuccess: ({ id, name }) => navigation.replace('NameDevice', { locationId: id, locationName: name }),
  });
  const { control } = form;

  return (
    <StepScreen
      flowName="Device setup"
      footer={regionsQuery.isSuccess && <SubmitButton form={form} label="Add location" />}
      hasUnsavedChanges={form.hasUnsavedChanges}
      subtitle="You can change these later in Admin."
      title="Tell us about your salon"
    >
      <QueryContent query={regionsQuery}>
        {({ countries, currencies, timezones }) => (
          <Column gap="lg">
            <TextField autoCapitalize="words" control={control} label="Salon name" name="name" />
            <SelectField control={control} label="Country" name="country" options={countries} />
            <SelectField control={control} label="Time zone" name="timezone" options={timezones} />
            <SelectField control={control} label="Currency" name="currency" options={currencies} />
            <TextField
              control={control}
              hint="4 to 6 digits. To open Admin, press and hold the logo on the home screen."
              keyboardType="number-pad"
              label="Admin PIN"
              maxLength={6}
              name="adminPin"
            />
          </Column>
        )}
      </QueryContent>
    </StepScreen>
  );
}
