import { parsePartialAmount } from './tips';

test.each([
  ['', 2, ''],
  ['.', 2, '0.'],
  ['05', 2, '5'],
  ['0.05', 2, '0.05'],
  ['12.505', 2, null],
  ['12..', 2, null],
  ['1234567', 2, null],
  ['500.5', 0, null],
  ['1.250', 3, '1.250'],
])('"%s" with %i fraction digits is parsed as %p', (text, fractionDigits, expected) => {
  expect(parsePartialAmount(text, fractionDigits)).toBe(expected);
});
