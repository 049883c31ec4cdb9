import { ChoiceField, FormSheet, YES_NO_OPTIONS } from '@/components/form';
import { useRecordForm } from '@/hooks/useRecordForm';
import { zLocationChanges } from '@/services/api';

import { saveSettings } from '../saveSettings';

import type { SettingSheetProps } from './SettingValueRow';

const tipsSchema = zLocationChanges.pick({ tipsEnabled: true });

export function TipsSheet({ settings, onClose }: SettingSheetProps) {
  const form = useRecordForm({
    schema: tipsSchema,
    defaultValues: { tipsEnabled: settings.tipsEnabled },
    onSubmit: saveSettings,
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} onClose={onClose} submitLabel="Save" title="Tips">
      <ChoiceField
        control={form.control}
        hint="A tip is split evenly between the staff on that visit."
        label="Offer to add a tip at check-out?"
        name="tipsEnabled"
        options={YES_NO_OPTIONS}
      />
    </FormSheet>
  );
}
