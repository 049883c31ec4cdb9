import { getBreakEvenVisitCount } from './breakEven';

test.each([
  ['a part of a visit rounds up', '59.00', ['45.00'], 2],
  ['an exact multiple does not round up', '59.97', ['19.99'], 3],
  ['the cheapest service decides', '249.00', ['45.00', '38.00'], 7],
  ['a free plan has no count', '0.00', ['45.00'], null],
  ['a plan with no service has no count', '59.00', [], null],
  ['a free service gives no count', '59.00', ['0.00'], null],
  ['more than a visit a day gives no count', '310.00', ['10.00'], null],
])('%s', (_name, price, servicePrices, expected) => {
  expect(getBreakEvenVisitCount({ price, periodDays: 30 }, servicePrices)).toBe(expected);
});
