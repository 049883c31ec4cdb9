import type { OpeningHours } from '@/services/api';
import { formatClockTime, getIsoWeekday } from '@/utils/dates';

export function getGreeting(clockTime: string): string {
  if (clockTime < '12:00') return 'Good morning!';
  return clockTime < '17:00' ? 'Good afternoon!' : 'Good evening!';
}

export function describeOpeningState(openingHours: OpeningHours[], today: string, clockTime: string): string {
  const hours = openingHours.find(({ weekday }) => weekday === getIsoWeekday(today));
  if (!hours) return 'Closed today';
  if (clockTime < hours.openTime) return `Opens at ${formatClockTime(hours.openTime)}`;
  return clockTime < hours.closeTime
    ? `Open until ${formatClockTime(hours.closeTime)}`
    : 'Closed for the day';
}
