import { describeOpeningHours, formatTimeout } from './settingsText';

const buildHours = (weekday: number) => ({ weekday, openTime: '08:00', closeTime: '24:00' });

test.each([
  ['Closed every day', []],
  ['Daily · 8:00 AM – midnight', [1, 2, 3, 4, 5, 6, 7].map(buildHours)],
  ['2 days a week', [buildHours(1), { ...buildHours(2), closeTime: '17:00' }]],
])('opening hours are described as "%s"', (expectedText, openingHours) => {
  expect(describeOpeningHours(openingHours)).toBe(expectedText);
});

test.each([
  [60, '1 minute'],
  [90, '90 seconds'],
])('a timeout of %i seconds is formatted as "%s"', (totalSeconds, expectedText) => {
  expect(formatTimeout(totalSeconds)).toBe(expectedText);
});
