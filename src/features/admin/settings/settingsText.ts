import type { OpeningHours } from '@/services/api';
import { formatClockTime } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';

/** Formats as in "8:00 AM – 6:00 PM". */
export function formatHours({ openTime, closeTime }: OpeningHours): string {
  return `${formatClockTime(openTime)} – ${closeTime === '24:00' ? 'midnight' : formatClockTime(closeTime)}`;
}

/** Describes a week as in "5 days a week", followed by the times if all open days share them. */
export function describeOpeningHours(openingHours: OpeningHours[]): string {
  const dayCount = openingHours.length;
  if (dayCount === 0) return 'Closed every day';
  const distinctHours = [...new Set(openingHours.map(formatHours))];
  return joinDetails(
    dayCount === 7 ? 'Daily' : `${formatCount(dayCount, 'day')} a week`,
    distinctHours.length === 1 && distinctHours[0],
  );
}

/** Formats as in "90 seconds" or "2 minutes". */
export function formatTimeout(totalSeconds: number): string {
  return totalSeconds % 60 === 0
    ? formatCount(totalSeconds / 60, 'minute')
    : formatCount(totalSeconds, 'second');
}
