import { decimalText, timeZoneName } from './validation';

test('a decimal comma is read as a point', () => {
  expect(decimalText.parse(' 12,5 ')).toBe('12.5');
});

test.each(['1,250', '-1', '1e3', '1.2.3'])('%s is refused as a decimal', (text) => {
  expect(decimalText.safeParse(text).success).toBe(false);
});

test.each([
  ['Europe/London', true],
  ['Europe/Atlantis', false],
])('the validity of the time zone %s is %s', (name, expected) => {
  expect(timeZoneName.safeParse(name).success).toBe(expected);
});
