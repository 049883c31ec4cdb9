import type { OpeningHours } from '@/services/api';

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({ weekday: index + 1, name }),
);

export type Weekday = (typeof WEEKDAYS)[number];

type DayChange = OpeningHours & { isOpen: boolean; copyToOpenDays: boolean };

/** Returns the week's hours after `change` to one day. A closed day has no entry. */
export function applyDayChange(openingHours: OpeningHours[], change: DayChange): OpeningHours[] {
  const otherDays = openingHours.filter(({ weekday }) => weekday !== change.weekday);
  if (!change.isOpen) return otherDays;

  // Time pickers have no 24:00, so a closing time of midnight arrives as 00:00.
  const times = {
    openTime: change.openTime,
    closeTime: change.closeTime === '00:00' ? '24:00' : change.closeTime,
  };
  const openDays = [...otherDays, { weekday: change.weekday, ...times }];
  return change.copyToOpenDays ? openDays.map(({ weekday }) => ({ weekday, ...times })) : openDays;
}
