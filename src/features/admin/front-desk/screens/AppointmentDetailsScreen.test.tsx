import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { BoardCardDetails } from '@/services/api';
import {
  buildApiError,
  buildBoardVisit,
  buildBooking,
  buildCardDetails,
  buildPet,
  fillInput,
  getSentBodies,
  getTestInstant,
  mockApi,
  pressControl,
  renderScreen,
  staffSession,
  testBinding,
} from '@/testing';

import { AppointmentDetailsScreen } from './AppointmentDetailsScreen';

const APPOINTMENT_PATH = '/admin/appointments/appointment-1';
const PRICE_PATH = '/admin/visits/visit-1/price';

async function renderDetails(overrides: Partial<BoardCardDetails> = {}) {
  mockApi
    .onGet('/admin/dashboard/appointments/appointment-1')
    .reply(200, buildCardDetails(buildPet(), overrides));
  mockApi.onGet('/pets/pet-1/photos').reply(200, []);
  const result = await renderScreen(AppointmentDetailsScreen, {
    binding: { ...testBinding, role: 'desk' },
    params: { appointmentId: 'appointment-1' },
    session: staffSession,
  });
  await screen.findByText('Biscuit');
  return result;
}

test('an appointment on another day cannot be checked in', async () => {
  await renderDetails({ appointment: buildBooking({ start: getTestInstant('11:00', '2027-01-12') }) });

  expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
});

test("a refused check-in shows the server's reason", async () => {
  mockApi
    .onPost(`${APPOINTMENT_PATH}/checkin`)
    .reply(409, buildApiError('already_checked_in', 'Biscuit is already here.'));
  await renderDetails();

  await pressControl('Check in');

  expect(await screen.findByText('Biscuit is already here.')).toBeOnTheScreen();
});

test('a no-show is rebooked by moving it', async () => {
  const { onNavigate } = await renderDetails({ appointment: buildBooking({ status: 'no_show' }) });

  await pressControl('Rebook');

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'MoveAppointment',
    params: { appointmentId: 'appointment-1' },
  });
});

test('an expired vaccine is told apart from an empty field', async () => {
  await renderDetails({
    pet: buildPet({ rabiesExpiry: '2026-12-02' }),
    missingFields: ['weightKg', 'rabiesExpiry'],
  });

  expect(screen.getByText('Weight, Rabies vaccine (expired)')).toBeOnTheScreen();
});

test('"Not ready yet" undoes Mark ready', async () => {
  await renderDetails({ visit: buildBoardVisit({ readyAt: getTestInstant('09:58') }) });

  await pressControl('Not ready yet');

  expect(mockApi.history.delete.map(({ url }) => url)).toEqual(['/admin/visits/visit-1/ready']);
});

test('a visit with an amount due cannot be checked out at the desk', async () => {
  await renderDetails({ visit: buildBoardVisit() });

  expect(screen.queryByRole('button', { name: 'Check out' })).toBeNull();
});

test('a price adjustment needs a reason', async () => {
  await renderDetails({ visit: buildBoardVisit() });
  await pressControl('Adjust price');
  await fillInput('New price', '60');
  await fillInput('Reason', '  ');

  await pressControl('Save price');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(getSentBodies('put', PRICE_PATH)).toEqual([]);
});

test('an emptied adjustment is sent as a null price', async () => {
  await renderDetails({ visit: buildBoardVisit({ adjustedPrice: '60.00' }) });
  await pressControl('Adjust price');
  await fillInput('New price', '');
  await fillInput('Reason', 'Wrong pet');

  await pressControl('Save price');

  expect(getSentBodies('put', PRICE_PATH)).toEqual([{ price: null, reason: 'Wrong pet' }]);
});

test('a busy staff member cannot be chosen for reassignment', async () => {
  const staff = [{ id: 'lee', name: 'Lee Park', available: false, clockedIn: true }];
  mockApi.onGet(`${APPOINTMENT_PATH}/reassignment-options`).reply(200, { staff, rooms: [] });
  await renderDetails();

  await pressControl('Reassign');

  expect(await screen.findByRole('radio', { name: /Lee Park/ })).toBeDisabled();
});

test('a device with no dialer says so', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('Unable to open URL'));
  await renderDetails();

  await pressControl('Call');

  expect(await screen.findByText("This device can't make calls.")).toBeOnTheScreen();
});
