import { z } from 'zod';

import { FormSheet, TextField } from '@/components/form';
import { useRecordForm } from '@/hooks/useRecordForm';
import { type Staff, updateStaff } from '@/services/api';
import { pinText } from '@/utils/validation';

const pinSchema = z.object({ pin: pinText });

type PinResetSheetProps = { staff: Staff; onSaved: () => void; onClose: () => void };

export function PinResetSheet({ staff, onSaved, onClose }: PinResetSheetProps) {
  const form = useRecordForm({
    schema: pinSchema,
    defaultValues: { pin: '' },
    onSubmit: (body) => updateStaff({ path: { staff_id: staff.id }, body }),
    onSuccess: onSaved,
  });
  return (
    <FormSheet form={form} onClose={onClose} submitLabel="Save PIN" title={`New PIN for ${staff.name}`}>
      <TextField
        control={form.control}
        hint="4 to 6 digits. The old PIN stops working at once."
        keyboardType="number-pad"
        label="New PIN"
        maxLength={6}
        name="pin"
      />
    </FormSheet>
  );
}
