import { getInstant, getWallClock } from './timeZones';

test("the wall clock has the zone's date, not the UTC date", () => {
  expect(getWallClock('2027-02-01T01:30:00Z', 'America/Los_Angeles')).toEqual({
    date: '2027-01-31',
    time: '17:30',
  });
});

test.each([
  ['01:30', '2027-03-14T06:30:00.000Z'],
  ['03:30', '2027-03-14T07:30:00.000Z'],
])('%s on the day that clocks change in New York is %s', (time, expected) => {
  expect(getInstant({ date: '2027-03-14', time }, 'America/New_York')).toBe(expected);
});
