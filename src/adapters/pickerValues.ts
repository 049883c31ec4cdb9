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

/** The system pickers run in UTC, so neither the device's zone nor a clock change shifts `value`. */
export function buildPickerOptions(mode: PickerMode, value: string, maximumDate?: string): PickerOptions {
  if (mode === 'time') return { mode, timeZoneName: 'UTC', value: parseClockTime(value) };
  return {
    mode,
    timeZoneName: 'UTC',
    value: parseDate(value),
    minimumDate: parseDate(MINIMUM_DATE),
    maximumDate: maximumDate ? parseDate(maximumDate) : undefined,
  };
}

export function formatPickerValue(mode: PickerMode, selection: Date): string {
  const timestamp = selection.toISOString();
  return mode === 'date' ? timestamp.slice(0, 10) : timestamp.slice(11, 16);
}

/** Returns noon, because the iOS picker takes the timestamp 0 (midnight on 1970-01-01) for no date. */
function parseDate(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}

/** Returns `clockTime` on an arbitrary day, because the pickers take a timestamp in time mode too. */
function parseClockTime(clockTime: string): Date {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return new Date(Date.UTC(2000, 0, 1, hours, minutes));
}
