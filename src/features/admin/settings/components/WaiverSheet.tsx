import { FormSheet, TextField } from '@/components/form';
import { useRecordForm } from '@/hooks/useRecordForm';
import { zLocationChanges } from '@/services/api';

import { saveSettings } from '../saveSettings';

import type { SettingSheetProps } from './SettingValueRow';

const waiverSchema = zLocationChanges.pick({ waiverText: true });

export function WaiverSheet({ settings, onClose }: SettingSheetProps) {
  const form = useRecordForm({
    schema: waiverSchema,
    defaultValues: { waiverText: settings.waiverText },
    onSubmit: saveSettings,
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} onClose={onClose} submitLabel="Save" title="Edit the waiver">
      <TextField
        contextMenuHidden={false}
        control={form.control}
        hint="New owners accept this when they register."
        keyboardType="default"
        label="Waiver text"
        multiline
        name="waiverText"
        numberOfLines={10}
      />
    </FormSheet>
  );
}
