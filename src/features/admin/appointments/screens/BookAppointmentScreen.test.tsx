import { screen } from '@testing-library/react-native';

import {
  buildApiError,
  buildBooking,
  buildDayLayout,
  buildPet,
  getSentBodies,
  mockApi,
  pressControl,
  renderScreen,
  staffSession,
} from '@/testing';

import { BookAppointmentScreen } from './BookAppointmentScreen';

const BOOKING_PATH = '/admin/appointments';
const FREE_TIMES_PATH = /free-times/;
const booking = buildBooking();
const owner = {
  id: 'owner-1',
  fullName: 'Sam Keller',
  phone: '+12015550123',
  email: null,
  pets: [buildPet()],
  upcomingAppointments: [],
};
const services = [
  { id: 'groom', name: 'Full groom', durationMin: 60, price: '75.00', skillTag: 'grooming' },
  { id: 'daycare', name: 'Daycare', durationMin: 240, price: '30.00', skillTag: null },
];

beforeEach(() => {
  mockApi.onGet('/admin/owners/owner-1').reply(200, owner);
  mockApi.onGet('/services').reply(200, services);
  mockApi.onGet(/day-layout/).reply(200, buildDayLayout());
  mockApi.onGet(FREE_TIMES_PATH).reply(200, { slots: [booking], unavailability: null });
  mockApi.onPost(BOOKING_PATH).reply(201, booking);
});

function renderBooking(date?: string) {
  return renderScreen(BookAppointmentScreen, { params: { ownerId: 'owner-1', date }, session: staffSession });
}

async function bookFreeTime() {
  await pressControl('11:00 AM', 'radio');
  await pressControl('Book for 11:00 AM');
}

describe('with a service selected', () => {
  beforeEach(async () => {
    await renderBooking();
    await pressControl(/Full groom/, 'radio');
  });

  test('the booking names the chosen staff member', async () => {
    await pressControl('Lee Park', 'radio');

    await bookFreeTime();

    await screen.findByText('Biscuit is booked');
    expect(getSentBodies('post', BOOKING_PATH)).toEqual([
      { petId: 'pet-1', serviceId: 'groom', staffId: 'lee', start: booking.start },
    ]);
  });

  test('a booking that was stored despite a timeout is confirmed', async () => {
    mockApi.onPost(BOOKING_PATH).timeout();
    mockApi.onGet('/admin/owners/owner-1').reply(200, { ...owner, upcomingAppointments: [booking] });

    await bookFreeTime();

    expect(await screen.findByText('Biscuit is booked')).toBeOnTheScreen();
  });

  test('a timeout that stored no booking is reported', async () => {
    mockApi.onPost(BOOKING_PATH).timeout();

    await bookFreeTime();

    expect(await screen.findByText(/taking longer than it should/)).toBeOnTheScreen();
  });

  test('the staff member is dropped for a service that they do not do', async () => {
    await pressControl('Lee Park', 'radio');
    await pressControl(/Daycare/, 'radio');

    await bookFreeTime();

    await screen.findByText('Biscuit is booked');
    expect(getSentBodies('post', BOOKING_PATH)).toEqual([
      { petId: 'pet-1', serviceId: 'daycare', start: booking.start },
    ]);
  });

  test('the confirmation says when the owner gets no mail', async () => {
    await bookFreeTime();

    expect(await screen.findByText(/Sam Keller has no e-mail address/)).toBeOnTheScreen();
  });

  test('a refused booking shows the reason and keeps the service', async () => {
    mockApi.onPost(BOOKING_PATH).reply(409, buildApiError('slot_conflict', 'Dana is busy at that time.'));

    await bookFreeTime();

    expect(await screen.findByText('Dana is busy at that time.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Full groom/ })).toBeChecked();
  });

  test('a full day offers the next one', async () => {
    const unavailability = { reason: 'fully_booked', message: 'This day is fully booked.' };
    mockApi.onGet(FREE_TIMES_PATH).reply(200, { slots: [], unavailability });
    await pressControl('Tuesday, January 12', 'radio');

    await pressControl('Next day');

    expect(screen.getByRole('radio', { name: 'Wednesday, January 13' })).toBeChecked();
  });

  test('leaving with a time selected asks first', async () => {
    await pressControl('11:00 AM', 'radio');

    await pressControl('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

test('a booking opened from a past day starts today', async () => {
  await renderBooking('2027-01-04');

  expect(await screen.findByRole('radio', { name: 'Monday, January 11' })).toBeChecked();
});

test('with no services, a staff member is sent to the manager', async () => {
  mockApi.onGet('/services').reply(200, []);

  await renderBooking();

  expect(await screen.findByText('Ask your manager to add one.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open Services' })).toBeNull();
});
