import { z } from 'zod';

import { FormSheet, TextField } from '@/components/form';
import { useRecordForm } from '@/hooks/useRecordForm';
import { pinText } from '@/utils/validation';

import { saveSettings } from '../saveSettings';
import type { SettingSheetProps } from './SettingRow';

const PIN_INPUT_PROPS = { keyboardType: 'number-pad', maxLength: 6, secureTextEntry: true } as const;

const adminPinSchema = z
  .object({ adminPin: pinText, repeatedPin: z.string() })
  .refine(({ adminPin, repeatedPin }) => adminPin === repeatedPin, {
    path: ['repeatedPin'],
    error: "The two PINs don't match.",
  })
  .transform(({ adminPin }) => ({ adminPin }));

export function AdminPinSheet({ onClose }: SettingSheetProps) {
  const form = useRecordForm({
    schema: adminPinSchema,
    defaultValues: { adminPin: '', repeatedPin: '' },
    onSubmit: saveSettings,
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} onClose={onClose} submitLabel="Save" title="Change the admin PIN">
      <TextField
        control={form.control}
        hint="4 to 6 digits. It opens Admin on every device at this location."
        label="New admin PIN"
        name="adminPin"
        onNext={() => form.setFocus('repeatedPin')}
        {...PIN_INPUT_PROPS}
      />
      <TextField control={form.control} label="Repeat the PIN" name="repeatedPin" {...PIN_INPUT_PROPS} />
    </FormSheet>
  );
}
