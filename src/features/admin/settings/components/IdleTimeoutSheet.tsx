import { ChoiceField, FormSheet } from '@/components/form';
import { useRecordForm } from '@/hooks/useRecordForm';
import { zLocationChanges } from '@/services/api';

import { saveSettings } from '../saveSettings';
import { formatTimeout } from '../settingsText';

import type { SettingSheetProps } from './SettingValueRow';

const PRESET_TIMEOUTS_SEC = [30, 60, 90, 120, 300, 600];

const idleTimeoutSchema = zLocationChanges.pick({ idleTimeoutSec: true });

export function IdleTimeoutSheet({ settings, onClose }: SettingSheetProps) {
  const form = useRecordForm({
    schema: idleTimeoutSchema,
    defaultValues: { idleTimeoutSec: settings.idleTimeoutSec },
    onSubmit: saveSettings,
    onSuccess: onClose,
  });
  const timeouts = [...new Set([...PRESET_TIMEOUTS_SEC, settings.idleTimeoutSec])].sort(
    (first, second) => first - second,
  );

  return (
    <FormSheet form={form} onClose={onClose} submitLabel="Save" title="Idle timeout">
      <ChoiceField
        appearance="chips"
        control={form.control}
        hint="With no touch for this long, the kiosk clears what was entered and Admin locks."
        label="Return to the home screen after"
        name="idleTimeoutSec"
        options={timeouts.map((value) => ({ value, label: formatTimeout(value) }))}
      />
    </FormSheet>
  );
}
