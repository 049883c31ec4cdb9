import { buildDayLayout, getTestInstant } from '@/testing/fixtures';

import type { ScheduleEntry } from './dayColumns';
import { layOutBlocks, listGridHours } from './gridLayout';

const TIME_ZONE = 'America/New_York';

function buildBlocks(...ranges: string[]) {
  const entries = ranges.map((range) => {
    const [start, end] = range.split('-').map((clockTime) => getTestInstant(clockTime));
    return { start, end } as ScheduleEntry;
  });
  return layOutBlocks(entries, TIME_ZONE);
}

function getLanes(...ranges: string[]) {
  return buildBlocks(...ranges).map(({ laneIndex, laneCount }) => `${laneIndex + 1}/${laneCount}`);
}

test('back-to-back entries each take the full width', () => {
  expect(getLanes('09:00-10:00', '10:00-11:00')).toEqual(['1/1', '1/1']);
});

test('overlapping entries share the width and reuse a freed lane', () => {
  expect(getLanes('09:00-10:00', '09:30-12:00', '10:00-11:00', '12:00-13:00')).toEqual([
    '1/2',
    '2/2',
    '1/2',
    '1/1',
  ]);
});

test('a short entry is not covered by the next one', () => {
  expect(getLanes('09:00-09:15', '09:15-10:00')).toEqual(['1/2', '2/2']);
});

test('an entry that ends at midnight ends at the bottom of the day', () => {
  expect(buildBlocks('23:00-24:00')).toMatchObject([{ startMinute: 1380, endMinute: 1440 }]);
});

test('the hours extend to an entry outside the opening hours', () => {
  const layout = buildDayLayout({ closesAt: getTestInstant('10:30') });

  expect(listGridHours(layout, buildBlocks('07:30-08:30'), TIME_ZONE)).toEqual([7, 8, 9, 10]);
});

test('a closed day shows only the hours of its entries', () => {
  const layout = buildDayLayout({ opensAt: null, closesAt: null });

  expect(listGridHours(layout, buildBlocks('09:30-10:30'), TIME_ZONE)).toEqual([9, 10]);
});
