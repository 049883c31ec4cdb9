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

describe('where Intl numbers the first hour of the day 24', () => {
  beforeEach(() => {
    const { DateTimeFormat } = Intl;
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }));
  });
  afterEach(() => jest.restoreAllMocks());

  test('half past midnight is 00:30', () => {
    expect(getWallClock('2027-02-01T07:30:00Z', 'America/Denver')).toEqual({
      date: '2027-02-01',
      time: '00:30',
    });
  });

  test('a time whose first estimate falls in that hour has the correct instant', () => {
    expect(getInstant({ date: '2027-02-01', time: '07:30' }, 'America/Denver')).toBe(
      '2027-02-01T14:30:00.000Z',
    );
  });
});
