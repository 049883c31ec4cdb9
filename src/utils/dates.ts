/** Dates are `YYYY-MM-DD` strings and clock times are `HH:MM` strings, so the device's zone never shifts them. */

const DAY_MS = 24 * 60 * 60 * 1000;

const dateFormat = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  year: 'numeric',
  timeZone: 'UTC',
});
const dayFormat = new Intl.DateTimeFormat('en-US', {
  weekday: 'long',
  month: 'long',
  day: 'numeric',
  timeZone: 'UTC',
});

/** Formats as in "Mar 4, 2022". */
export function formatDate(date: string): string {
  return dateFormat.format(new Date(date));
}

/** Formats as in "Saturday, January 9". */
export function formatDay(date: string): string {
  return dayFormat.format(new Date(date));
}

/** Formats "14:30" as "2:30 PM", and "24:00" as "12:00 AM". */
export function formatClockTime(clockTime: string): string {
  const hours = Number(clockTime.slice(0, 2)) % 24;
  return `${hours % 12 || 12}:${clockTime.slice(3, 5)} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** Formats as in "45 min", "2 h" or "2 h 05 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')} min`;
}

/** Formats as in "4:05". */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}
