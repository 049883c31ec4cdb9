import { useState } from 'react';
import { z } from 'zod';

import { Button, Notice } from '@/components/common';
import { FormSheet, TextField } from '@/components/form';
import { Sheet } from '@/components/modal';
import { useRecordForm } from '@/hooks/useRecordForm';
import { pinText } from '@/utils/validation';

import { saveSettings } from '../saveSettings';

import type { SettingSheetProps } from './SettingValueRow';

const PIN_INPUT_PROPS = { keyboardType: 'number-pad', maxLength: 6, secureTextEntry: true } as const;

const adminPinSchema = z
  .object({ adminPin: pinText, repeatedPin: z.string() })
  .refine(({ adminPin, repeatedPin }) => adminPin === repeatedPin, {
    path: ['repeatedPin'],
    error: "The two PINs don't match.",
  })
  .transform(({ adminPin }) => ({ adminPin }));

export function AdminPinSheet({ onClose }: SettingSheetProps) {
  const [isSaved, setIsSaved] = useState(false);
  const form = useRecordForm({
    schema: adminPinSchema,
    defaultValues: { adminPin: '', repeatedPin: '' },
    onSubmit: saveSettings,
    onSuccess: () => setIsSaved(true),
  });

  if (isSaved) {
    return (
      <Sheet footer={<Button label="Done" onPress={onClose} />} onClose={onClose} title="Admin PIN changed">
        <Notice message="From now on, use the new PIN on every device at this location." tone="success" />
      </Sheet>
    );
  }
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
