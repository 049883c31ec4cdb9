import { z } from 'zod';

import { FormSheet, TextField } from '@/components/form';
import { useRecordForm } from '@/hooks/useRecordForm';
import { decimalText } from '@/utils/validation';

import { saveSettings } from '../saveSettings';

import type { SettingSheetProps } from './SettingValueRow';

const taxRateSchema = z.object({ taxRate: decimalText });

export function TaxRateSheet({ settings, onClose }: SettingSheetProps) {
  const form = useRecordForm({
    schema: taxRateSchema,
    defaultValues: { taxRate: settings.taxRate },
    onSubmit: saveSettings,
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} onClose={onClose} submitLabel="Save" title="Change the tax rate">
      <TextField
        control={form.control}
        hint="Added on top of your prices. Enter 0 if they already include tax."
        keyboardType="decimal-pad"
        label="Tax rate"
        name="taxRate"
        suffix="%"
      />
    </FormSheet>
  );
}
