/** Positions on the time grid are minutes since midnight on the location's wall clock. */

import type { DayLayout } from '@/services/api';
import { formatClockTime } from '@/utils/dates';
import { getWallClock } from '@/utils/timeZones';

import type { ScheduleEntry } from './dayColumns';

export const MINUTE_HEIGHT = 2;

/** A shorter entry is drawn this long, so that it stays a full touch target. */
const MIN_BLOCK_MINUTES = 25;
const MINUTES_PER_DAY = 24 * 60;

type MinuteRange = { startMinute: number; endMinute: number };

export type GridBlock = MinuteRange & { entry: ScheduleEntry; laneIndex: number; laneCount: number };

/** Converts an `HH:MM` time. */
export function getMinuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

/** Formats 14 as "2 PM". */
export function formatHour(hour: number): string {
  return formatClockTime(`${String(hour).padStart(2, '0')}:00`).replace(':00', '');
}

function getMinuteRange(start: string, end: string, timeZone: string): MinuteRange {
  const startClock = getWallClock(start, timeZone);
  const endClock = getWallClock(end, timeZone);
  return {
    startMinute: getMinuteOfDay(startClock.time),
    endMinute: endClock.date === startClock.date ? getMinuteOfDay(endClock.time) : MINUTES_PER_DAY,
  };
}

/** Positions one column's `entries`, which are sorted by start. Those that overlap get separate lanes. */
export function layOutBlocks(entries: ScheduleEntry[], timeZone: string): GridBlock[] {
  const blocks: GridBlock[] = [];
  let cluster: GridBlock[] = [];
  for (const entry of entries) {
    const { startMinute, endMinute } = getMinuteRange(entry.start, entry.end, timeZone);
    const occupiedLanes = cluster
      .filter((other) => other.endMinute > startMinute)
      .map((other) => other.laneIndex);
    if (occupiedLanes.length === 0) cluster = [];

    let laneIndex = 0;
    while (occupiedLanes.includes(laneIndex)) laneIndex += 1;
    const drawnEndMinute = Math.max(endMinute, startMinute + MIN_BLOCK_MINUTES);
    const block = { entry, startMinute, endMinute: drawnEndMinute, laneIndex, laneCount: 1 };
    blocks.push(block);
    cluster.push(block);

    const laneCount = Math.max(...cluster.map((member) => member.laneIndex)) + 1;
    for (const member of cluster) member.laneCount = laneCount;
  }
  return blocks;
}

/** Returns the hours of the day that cover the opening hours and every one of `blocks`. */
export function listGridHours(
  { opensAt, closesAt }: DayLayout,
  blocks: GridBlock[],
  timeZone: string,
): number[] {
  const ranges = opensAt && closesAt ? [getMinuteRange(opensAt, closesAt, timeZone), ...blocks] : blocks;
  const firstHour = Math.floor(Math.min(...ranges.map((range) => range.startMinute)) / 60);
  const endHour = Math.ceil(Math.max(...ranges.map((range) => range.endMinute)) / 60);
  return Array.from({ length: endHour - firstHour }, (_, index) => firstHour + index);
}
