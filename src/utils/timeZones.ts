export type WallClock = { date: string; time: string };

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZone,
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/** Hermes uses the system's time zone database, which on an older device lacks names such as "Europe/Kyiv". */
export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getWallClockFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns the `YYYY-MM-DD` date and `HH:MM` time that clocks in `timeZone` show at `instant`. */
export function getWallClock(instant: string | number, timeZone: string): WallClock {
  const parts = getWallClockFormat(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map((part) => [part.type, part.value]));
  // Hermes on Android formats `h23` with ICU's `kk` field, which numbers the first hour of the day 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

/** Returns the ISO 8601 instant at which clocks in `timeZone` show `wallClock`. */
export function getInstant(wallClock: WallClock, timeZone: string): string {
  const getOffsetMs = (instant: number) => parseAsUtc(getWallClock(instant, timeZone)) - instant;
  const wallClockMs = parseAsUtc(wallClock);
  // The first estimate can fall on the other side of a clock change; the offset at that estimate corrects it.
  const estimate = wallClockMs - getOffsetMs(wallClockMs);
  return new Date(wallClockMs - getOffsetMs(estimate)).toISOString();
}

function parseAsUtc({ date, time }: WallClock): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Formats "America/New_York" as "New York, America". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').split('/').reverse().join(', ');
}
