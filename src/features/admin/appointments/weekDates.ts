import { addDays, getIsoWeekday } from '@/utils/dates';

/** Returns the seven days around `date`. Weeks start on the weekday of `today`, so the current one looks ahead. */
export function listWeekDates(date: string, today: string): string[] {
  const dateIndex = (getIsoWeekday(date) - getIsoWeekday(today) + 7) % 7;
  return Array.from({ length: 7 }, (_, index) => addDays(date, index - dateIndex));
}
