import { formatAmount, trimZeroFraction } from './money';

test.each([
  ['19.99', 'USD', '$19.99'],
  ['5405', 'JPY', '¥5,405'],
  ['-38.00', 'USD', '−$38.00'],
])('formats %s %s as %s', (amount, currency, expected) => {
  expect(formatAmount(amount, currency)).toBe(expected);
});

test.each([
  ['240.00', '240'],
  ['19.90', '19.90'],
  ['5000', '5000'],
])('trims %s to %s', (amount, expected) => {
  expect(trimZeroFraction(amount)).toBe(expected);
});
