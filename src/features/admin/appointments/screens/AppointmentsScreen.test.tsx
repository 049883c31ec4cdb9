import { screen } from '@testing-library/react-native';

import type { Booking } from '@/services/api';
import {
  buildBooking,
  buildDayLayout,
  mockApi,
  PHONE_WIDTH,
  pickValue,
  pressControl,
  renderScreen,
  setWindowWidth,
  staffSession,
  TABLET_WIDTH,
} from '@/testing';

import { AppointmentsScreen } from './AppointmentsScreen';

const BOOKINGS_PATH = /^\/admin\/appointments\?/;

function renderDay(bookings: Booking[] = [], layout = buildDayLayout()) {
  mockApi.onGet(/day-layout/).reply(200, layout);
  mockApi.onGet(BOOKINGS_PATH).reply(200, bookings);
  return renderScreen(AppointmentsScreen, { session: staffSession });
}

beforeEach(() => setWindowWidth(PHONE_WIDTH));

test('a day without opening hours says that the salon is closed', async () => {
  await renderDay([], buildDayLayout({ opensAt: null, closesAt: null }));

  expect(await screen.findByText('Closed on this day')).toBeOnTheScreen();
});

test('a day whose appointments failed to load can be retried', async () => {
  mockApi.onGet(BOOKINGS_PATH).timeoutOnce();
  await renderDay([buildBooking()]);

  await pressControl('Retry');

  expect(await screen.findByText(/Biscuit/)).toBeOnTheScreen();
});

test.each([PHONE_WIDTH, TABLET_WIDTH])('a no-show stays in the day at width %i', async (width) => {
  setWindowWidth(width);

  await renderDay([buildBooking({ status: 'no_show' })]);

  expect(await screen.findByText(/No-show/)).toBeOnTheScreen();
});

test('"Next week" keeps the weekday', async () => {
  await renderDay();
  await pressControl('Wednesday, January 13', 'radio');

  await pressControl('Next week');

  expect(screen.getByRole('radio', { name: 'Wednesday, January 20' })).toBeChecked();
});

test('a booking starts on the date that is showing', async () => {
  const { onNavigate } = await renderDay();
  await pickValue('Date', '2027-03-02');

  await pressControl('Book appointment');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'BookAppointment', params: { date: '2027-03-02' } });
});
