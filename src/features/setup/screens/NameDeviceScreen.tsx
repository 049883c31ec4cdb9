import type { StaticScreenProps } from '@react-navigation/native';
import { useController } from 'react-hook-form';

import { CheckMarkCard, Column, IconTile } from '@/components/common';
import { SubmitButton, TextField } from '@/components/form';
import { StepScreen } from '@/components/layout';
import { useApiForm } from '@/hooks/useApiForm';
import { useAdapters } from '@/providers/AdaptersContext';
import { bindDevice, zDeviceInput } from '@/services/api';
import { saveBinding } from '@/services/deviceBinding';

const ROLE_OPTIONS = [
  {
    role: 'kiosk',
    icon: 'tablet-portrait',
    title: 'Kiosk',
    subtitle: 'Owners check in, check out and pay here.',
  },
  {
    role: 'desk',
    icon: 'people',
    title: 'Staff desk',
    subtitle: "Staff see today's pets, bookings and owners.",
  },
] as const;

type NameDeviceScreenProps = StaticScreenProps<{ locationId: string; locationName: string }>;

export function NameDeviceScreen({ route }: NameDeviceScreenProps) {
  const { locationId, locationName } = route.params;
  const { secureStorage } = useAdapters();
  const form = useApiForm({
    schema: zDeviceInput.omit({ locationId: true }),
    defaultValues: { name: 'Front door', role: 'kiosk' },
    onSubmit: async (values) => {
      const { data: binding } = await bindDevice({ body: { ...values, locationId } });
      await saveBinding(secureStorage, binding);
    },
  });
  const { field: roleField } = useController({ control: form.control, name: 'role' });

  return (
    <StepScreen
      flowName="Device setup"
      footer={<SubmitButton form={form} label="Finish setup" />}
      subtitle={`At ${locationName}.`}
      title="How will you use this device?"
    >
      <Column aria-label="Device use" role="radiogroup">
        {ROLE_OPTIONS.map(({ role, icon, title, subtitle }) => {
          const isSelected = roleField.value === role;
          return (
            <CheckMarkCard
              key={role}
              leading={<IconTile icon={icon} tone={isSelected ? 'plain' : 'primary'} />}
              onPress={() => roleField.onChange(role)}
              role="radio"
              selected={isSelected}
              subtitle={subtitle}
              title={title}
            />
          );
        })}
      </Column>
      <TextField
        control={form.control}
        hint="Staff see this name when someone calls for help from here."
        label="Device name"
        name="name"
      />
    </StepScreen>
  );
}
