import { clockEventNames } from '@/features/staff-clock/clockText';
import type { RejectedClockEvent, TimeEntry } from '@/services/api';
import { formatClockTime } from '@/utils/dates';
import { getWallClock } from '@/utils/timeZones';

export const methodLabels: Record<TimeEntry['method'], string> = {
  qr: 'Badge',
  pin: 'PIN',
  manual: 'Added by manager',
};

export const rejectionTexts: Record<RejectedClockEvent['reason'], { title: string; message: string }> = {
  malformed_event: {
    title: 'Part of it was missing',
    message: 'The device could not send all the details. Ask who used it.',
  },
  unknown_pin: {
    title: 'The PIN matched nobody',
    message: 'It was probably mistyped. Ask who was working then.',
  },
  unknown_badge: {
    title: 'The badge matched nobody',
    message: 'It may be an old badge, or belong to someone who is inactive.',
  },
  pin_limit_reached: {
    title: 'Too many wrong PINs that day',
    message: 'This PIN matched, but it could have been a guess. Check that it was them.',
  },
  implausible_time: {
    title: "The time doesn't look right",
    message: "It is too old, in the future or before the shift began. Check the device's clock.",
  },
  already_clocked_in: {
    title: 'They were already clocked in',
    message: 'They may have tapped twice, or meant to clock out.',
  },
  not_clocked_in: {
    title: "They weren't clocked in",
    message: 'They may have forgotten to clock in, or tapped the wrong button.',
  },
  stale_entry: {
    title: 'An earlier shift was still open',
    message: 'Give that shift its end time first, then add this one.',
  },
  entry_overlap: {
    title: 'It overlaps another shift',
    message: 'They already have a shift at or after this time.',
  },
};

export function getEventName({ action }: RejectedClockEvent): string {
  return action ? clockEventNames[action] : 'Clock-in or clock-out';
}

/** Formats as in "9:00 AM – 5:00 PM", "10:00 PM – 6:00 AM next day" or "Since 9:00 AM". */
export function formatEntryTimes(
  { clockIn, clockOut }: Pick<TimeEntry, 'clockIn' | 'clockOut'>,
  timeZone: string,
): string {
  const start = getWallClock(clockIn, timeZone);
  if (!clockOut) return `Since ${formatClockTime(start.time)}`;
  const end = getWallClock(clockOut, timeZone);
  const times = `${formatClockTime(start.time)} – ${formatClockTime(end.time)}`;
  return end.date === start.date ? times : `${times} next day`;
}
