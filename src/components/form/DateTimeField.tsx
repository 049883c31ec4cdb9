import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useIdlePause } from '@/hooks/useIdlePause';
import { useClockTime, useToday } from '@/hooks/useWallClock';
import { useAdapters } from '@/providers/AdaptersContext';
import { formatClockTime, formatDate } from '@/utils/dates';

import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import type { FieldProps } from './types';

const modes = {
  date: { icon: 'calendar-outline', placeholder: 'Pick a date', formatValue: formatDate },
  time: { icon: 'time-outline', placeholder: 'Pick a time', formatValue: formatClockTime },
} as const;

type DateTimeFieldProps<Values extends FieldValues, Parsed> = FieldProps<Values, Parsed> & {
  mode?: keyof typeof modes;
  maximumDate?: string;
  clearable?: boolean;
};

/** Holds a `YYYY-MM-DD` date, an `HH:MM` time, or null. */
export function DateTimeField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  mode = 'date',
  maximumDate,
  clearable = false,
}: DateTimeFieldProps<Values, Parsed>) {
  const { DateTimePicker } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const now = { date: useToday(), time: useClockTime() };
  const [pickerInitialValue, setPickerInitialValue] = useState<string | null>(null);
  // Touches on Android's system dialog never reach the app, so they cannot count as activity.
  useIdlePause(pickerInitialValue !== null);
  const { icon, placeholder, formatValue } = modes[mode];

  function handleConfirm(value: string) {
    setPickerInitialValue(null);
    field.onChange(value);
    field.onBlur();
  }

  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} label={label}>
      <PickerButton
        icon={icon}
        invalid={fieldState.invalid}
        label={label}
        onClear={clearable ? () => field.onChange(null) : undefined}
        onPress={() => setPickerInitialValue(field.value || now[mode])}
        placeholder={placeholder}
        valueText={field.value && formatValue(field.value)}
      />
      {pickerInitialValue !== null && (
        <DateTimePicker
          initialValue={pickerInitialValue}
          maximumDate={maximumDate}
          mode={mode}
          onCancel={() => setPickerInitialValue(null)}
          onConfirm={handleConfirm}
          title={label}
        />
      )}
    </FieldFrame>
  );
}
