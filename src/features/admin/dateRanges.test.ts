import { formatRange, getWeekRange, shiftRange } from './dateRanges';

test.each([
  ['a day', ['2027-01-01', '2027-01-01'], -1, ['2026-12-31', '2026-12-31']],
  ['two weeks', ['2027-03-01', '2027-03-14'], 1, ['2027-03-15', '2027-03-28']],
  ['a month before a leap month', ['2028-01-01', '2028-01-31'], 1, ['2028-02-01', '2028-02-29']],
  ['a month after a longer month', ['2027-02-01', '2027-02-28'], -1, ['2027-01-01', '2027-01-31']],
] as const)('%s shifts to the adjacent one', (_name, [startDate, endDate], direction, expected) => {
  expect(shiftRange({ startDate, endDate }, direction)).toEqual({
    startDate: expected[0],
    endDate: expected[1],
  });
});

test('a Sunday is the last day of its week', () => {
  expect(getWeekRange('2027-01-10')).toEqual({ startDate: '2027-01-04', endDate: '2027-01-10' });
});

test.each([
  ['2027-01-09', '2027-01-09', 'Jan 9, 2027'],
  ['2027-01-04', '2027-01-10', 'Jan 4 – Jan 10, 2027'],
  ['2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
])('%s through %s is formatted as "%s"', (startDate, endDate, expected) => {
  expect(formatRange({ startDate, endDate })).toBe(expected);
});
