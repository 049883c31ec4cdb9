import { addDays, formatDate, getIsoWeekday } from '@/utils/dates';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The days from `startDate` through `endDate`, both `YYYY-MM-DD`. */
export type DateRange = { startDate: string; endDate: string };

export const PRESET_UNITS = ['Day', 'Week', 'Month'] as const;

type DateRangePreset = { label: string; unit: (typeof PRESET_UNITS)[number]; range: DateRange };

export function getDayRange(date: string): DateRange {
  return { startDate: date, endDate: date };
}

/** Returns the week that contains `date`, from Monday through Sunday. */
export function getWeekRange(date: string): DateRange {
  const startDate = addDays(date, 1 - getIsoWeekday(date));
  return { startDate, endDate: addDays(startDate, 6) };
}

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

function getMonthRange(date: string): DateRange {
  const startDate = getMonthStart(date);
  return { startDate, endDate: addDays(getMonthStart(addDays(startDate, 31)), -1) };
}

function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

/** Returns the adjacent range of the same length. A calendar month moves to the adjacent calendar month. */
export function shiftRange(range: DateRange, direction: 1 | -1): DateRange {
  const { startDate, endDate } = range;
  if (isSameRange(range, getMonthRange(startDate))) {
    return getMonthRange(addDays(direction === 1 ? endDate : startDate, direction));
  }
  const dayOffset = direction * ((Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1);
  return { startDate: addDays(startDate, dayOffset), endDate: addDays(endDate, dayOffset) };
}

export function listPresets(today: string): DateRangePreset[] {
  return [
    { label: 'Today', unit: 'Day', range: getDayRange(today) },
    { label: 'Yesterday', unit: 'Day', range: getDayRange(addDays(today, -1)) },
    { label: 'This week', unit: 'Week', range: getWeekRange(today) },
    { label: 'Last week', unit: 'Week', range: shiftRange(getWeekRange(today), -1) },
    { label: 'This month', unit: 'Month', range: getMonthRange(today) },
    { label: 'Last month', unit: 'Month', range: shiftRange(getMonthRange(today), -1) },
  ];
}

export function findPreset(presets: DateRangePreset[], range: DateRange): DateRangePreset | undefined {
  return presets.find((preset) => isSameRange(preset.range, range));
}

/** Formats as in "Jan 9, 2027", "Jan 4 – Jan 10, 2027" or "Dec 28, 2026 – Jan 3, 2027". */
export function formatRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDate(startDate);
  const endYear = endDate.slice(0, 4);
  return `${formatDate(startDate).replace(`, ${endYear}`, '')} – ${formatDate(endDate)}`;
}
