import { addDays, formatClockTime, formatDate, formatDuration, getIsoWeekday } from './dates';

test('a date keeps its day when formatted', () => {
  expect(formatDate('2020-03-01')).toBe('Mar 1, 2020');
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['14:30', '2:30 PM'],
  ['24:00', '12:00 AM'],
])('formats the clock time %s as %s', (clockTime, expected) => {
  expect(formatClockTime(clockTime)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [125, '2 h 05 min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('Sunday is weekday 7', () => {
  expect(getIsoWeekday('2027-01-10')).toBe(7);
});
