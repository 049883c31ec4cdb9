import { applyDayChange } from './openingHours';

const monday = { weekday: 1, openTime: '08:00', closeTime: '18:00' };
const saturday = { weekday: 6, openTime: '10:00', closeTime: '14:00' };
const change = { ...saturday, isOpen: true, copyToOpenDays: false };

test('opening a day leaves the other days unchanged', () => {
  expect(applyDayChange([monday], change)).toEqual([monday, saturday]);
});

test('closing a day removes it and copies nothing', () => {
  expect(applyDayChange([monday, saturday], { ...change, isOpen: false, copyToOpenDays: true })).toEqual([
    monday,
  ]);
});

test('copying changes the open days only', () => {
  expect(applyDayChange([monday], { ...change, copyToOpenDays: true })).toEqual([
    { ...saturday, weekday: 1 },
    saturday,
  ]);
});

test('00:00 means 24:00 as a closing time only', () => {
  expect(applyDayChange([], { ...change, openTime: '00:00', closeTime: '00:00' })).toEqual([
    { weekday: 6, openTime: '00:00', closeTime: '24:00' },
  ]);
});
