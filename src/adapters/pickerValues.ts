import type { DateTimePickerProps } from './types';

type PickerMode = DateTimePickerProps['mode'];

type PickerOptions = {
  mode: PickerMode;
  value: Date;
  timeZoneName: string;
  minimumDate?: Date;
  maximumDate?: Date;
};

/** With a maximum and no minimum, Android's dialog resets every earlier date to 1970-01-01. */
const MINIMUM_DATE = '1900-01-01';
/** The system pickers take a full timestamp in time mode too. */
const TIME_MODE_DATE = '2000-01-01';

/** The system pickers run in UTC, so neither the device's zone nor a clock change shifts `value`. */
export function buildPickerOptions(mode: PickerMode, value: string, maximumDate?: string): PickerOptions {
  if (mode === 'time')
    return { mode, timeZoneName: 'UTC', value: new Date(`${TIME_MODE_DATE}T${value}:00Z`) };
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(value),
    minimumDate: new Date(MINIMUM_DATE),
    maximumDate: maximumDate ? new Date(maximumDate) : undefined,
  };
}

export function formatPickerValue(mode: PickerMode, selection: Date): string {
  const timestamp = selection.toISOString();
  return mode === 'date' ? timestamp.slice(0, 10) : timestamp.slice(11, 16);
}
