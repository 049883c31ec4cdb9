import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { CheckboxField, ChoiceField, DateTimeField, FieldRow, FormSheet } from '@/components/form';
import { useRecordForm } from '@/hooks/useRecordForm';
import { type OpeningHours, zOpeningHoursInput } from '@/services/api';

import { applyDayChange, type Weekday } from '../openingHours';
import { saveSettings } from '../saveSettings';

const FALLBACK_TIMES = { openTime: '09:00', closeTime: '17:00' };
const OPEN_OPTIONS = [
  { value: true, label: 'Open' },
  { value: false, label: 'Closed' },
];

const daySchema = zOpeningHoursInput.extend({ isOpen: z.boolean(), copyToOpenDays: z.boolean() });

type DayHoursSheetProps = { day: Weekday; openingHours: OpeningHours[]; onClose: () => void };

export function DayHoursSheet({ day, openingHours, onClose }: DayHoursSheetProps) {
  const dayHours = openingHours.find(({ weekday }) => weekday === day.weekday);
  const { openTime, closeTime } = dayHours ?? openingHours[0] ?? FALLBACK_TIMES;
  const form = useRecordForm({
    schema: daySchema,
    defaultValues: {
      weekday: day.weekday,
      openTime,
      closeTime,
      isOpen: dayHours !== undefined,
      copyToOpenDays: false,
    },
    onSubmit: (change) => saveSettings({ openingHours: applyDayChange(openingHours, change) }),
    onSuccess: onClose,
  });
  const { control } = form;
  const isOpen = useWatch({ control, name: 'isOpen' });

  return (
    <FormSheet form={form} onClose={onClose} submitLabel="Save hours" title={day.name}>
      <ChoiceField control={control} label={`On ${day.name}s you are`} name="isOpen" options={OPEN_OPTIONS} />
      {isOpen && (
        <>
          <FieldRow>
            <DateTimeField control={control} label="Opens" mode="time" name="openTime" />
            <DateTimeField control={control} label="Closes" mode="time" name="closeTime" />
          </FieldRow>
          <CheckboxField
            control={control}
            hint="Closed days stay closed."
            label="Copy to all open days"
            name="copyToOpenDays"
          />
        </>
      )}
    </FormSheet>
  );
}
