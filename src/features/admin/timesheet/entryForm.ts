import { z } from 'zod';

import {
  type RejectedClockEvent,
  type RejectedEventResolution,
  type TimeEntry,
  type TimeEntryInput,
  zTimeEntryChanges,
} from '@/services/api';
import { addDays } from '@/utils/dates';
import { getInstant, getWallClock, type WallClock } from '@/utils/timeZones';

/** `clockIn` and `clockOut` are `HH:MM`, named as in the request so that the server's errors appear under them. */
export const resolutionFormSchema = z.object({
  staffId: z.string().min(1),
  date: z.string(),
  clockIn: z.string().nullable(),
  clockOut: z.string().nullable(),
  endsNextDay: z.boolean(),
  reason: z.string().trim().pipe(zTimeEntryChanges.shape.reason),
});

export const entryFormSchema = resolutionFormSchema.extend({
  clockIn: z.string().nullable().pipe(z.string()),
});

export type EntryFormValues = z.input<typeof resolutionFormSchema>;

export function getEmptyValues(date: string, staffId = ''): EntryFormValues {
  return { staffId, date, clockIn: null, clockOut: null, endsNextDay: false, reason: '' };
}

export function getEntryValues(entry: TimeEntry, timeZone: string): EntryFormValues {
  const start = getWallClock(entry.clockIn, timeZone);
  const values = { ...getEmptyValues(start.date, entry.staffId), clockIn: start.time };
  if (!entry.clockOut) return values;
  const end = getWallClock(entry.clockOut, timeZone);
  return { ...values, clockOut: end.time, endsNextDay: end.date > start.date };
}

/** Prefills the time of `event` unless that time is missing or is the reason for its rejection. */
export function getEventValues(event: RejectedClockEvent, timeZone: string): EntryFormValues {
  if (!event.occurredAt || event.reason === 'implausible_time') {
    return getEmptyValues(getWallClock(event.receivedAt, timeZone).date, event.staff?.id);
  }
  const { date, time } = getWallClock(event.occurredAt, timeZone);
  const values = getEmptyValues(date, event.staff?.id);
  return event.action === 'out' ? { ...values, clockOut: time } : { ...values, clockIn: time };
}

/** Converts the form's times to instants. A time that still matches `entry` keeps its stored value. */
export function getEntryTimes(
  values: z.output<typeof entryFormSchema>,
  timeZone: string,
  entry?: TimeEntry,
): Pick<TimeEntryInput, 'clockIn' | 'clockOut'> {
  return {
    clockIn: resolveInstant({ date: values.date, time: values.clockIn }, timeZone, entry?.clockIn),
    clockOut: getClockOut(values, timeZone, entry?.clockOut),
  };
}

export function buildResolution(values: EntryFormValues, timeZone: string): RejectedEventResolution {
  const { staffId, date, clockIn, reason } = values;
  return {
    staffId,
    reason,
    clockIn: clockIn ? getInstant({ date, time: clockIn }, timeZone) : undefined,
    clockOut: getClockOut(values, timeZone),
  };
}

function getClockOut(
  { date, clockOut, endsNextDay }: EntryFormValues,
  timeZone: string,
  storedInstant?: string | null,
): string | undefined {
  if (!clockOut) return undefined;
  return resolveInstant(
    { date: endsNextDay ? addDays(date, 1) : date, time: clockOut },
    timeZone,
    storedInstant,
  );
}

/** A wall clock has no seconds and is ambiguous when clocks go back, so a matching `storedInstant` is preferred. */
function resolveInstant(wallClock: WallClock, timeZone: string, storedInstant?: string | null): string {
  if (storedInstant) {
    const { date, time } = getWallClock(storedInstant, timeZone);
    if (date === wallClock.date && time === wallClock.time) return storedInstant;
  }
  return getInstant(wallClock, timeZone);
}
