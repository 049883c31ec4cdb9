import { FormSheet, TextField } from '@/components/form';
import { useRecordForm } from '@/hooks/useRecordForm';
import { zLocationChanges } from '@/services/api';

import { saveSettings } from '../saveSettings';

import type { SettingSheetProps } from './SettingValueRow';

const nameSchema = zLocationChanges.pick({ name: true });

export function NameSheet({ settings, onClose }: SettingSheetProps) {
  const form = useRecordForm({
    schema: nameSchema,
    defaultValues: { name: settings.name },
    onSubmit: saveSettings,
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} onClose={onClose} submitLabel="Save" title="Rename your salon">
      <TextField
        autoCapitalize="words"
        control={form.control}
        hint="Shown on the home screen, badges and e-mails."
        label="Salon name"
        name="name"
      />
    </FormSheet>
  );
}
