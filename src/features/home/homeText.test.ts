import { describeOpeningState } from './homeText';

const mondayHours = [{ weekday: 1, openTime: '08:00', closeTime: '18:00' }];

test.each([
  ['2027-01-11', '07:59', 'Opens at 8:00 AM'],
  ['2027-01-11', '08:00', 'Open until 6:00 PM'],
  ['2027-01-11', '18:00', 'Closed for the day'],
  ['2027-01-12', '10:00', 'Closed today'],
])('on %s at %s, Home says "%s"', (today, clockTime, expected) => {
  expect(describeOpeningState(mondayHours, today, clockTime)).toBe(expected);
});
