import { screen } from '@testing-library/react-native';

import type { Booking } from '@/services/api';
import {
  buildBooking,
  buildCardDetails,
  buildPet,
  getSentBodies,
  getTestInstant,
  mockApi,
  pressControl,
  renderScreen,
  staffSession,
} from '@/testing';

import { MoveAppointmentScreen } from './MoveAppointmentScreen';

const MOVE_PATH = '/admin/appointments/appointment-1/move';

function renderMove(appointment: Booking) {
  mockApi
    .onGet('/admin/dashboard/appointments/appointment-1')
    .reply(200, buildCardDetails(buildPet(), { appointment }));
  mockApi
    .onGet(/free-times.*appointmentId=appointment-1/)
    .reply(200, { slots: [buildBooking()], unavailability: null });
  return renderScreen(MoveAppointmentScreen, {
    params: { appointmentId: 'appointment-1' },
    session: staffSession,
  });
}

test('an appointment cannot be moved to the time that it has', async () => {
  await renderMove(buildBooking());

  await pressControl('11:00 AM', 'radio');

  expect(screen.getByRole('button', { name: 'Choose a new time' })).toBeDisabled();
});

test('a no-show is rebooked for the selected time', async () => {
  mockApi.onPost(MOVE_PATH).reply(200, buildBooking());
  await renderMove(buildBooking({ status: 'no_show', start: getTestInstant('11:00', '2027-01-08') }));
  await pressControl('11:00 AM', 'radio');

  await pressControl('Rebook for 11:00 AM');

  await screen.findByText('Biscuit has a new time');
  expect(getSentBodies('post', MOVE_PATH)).toEqual([{ start: getTestInstant('11:00') }]);
});
