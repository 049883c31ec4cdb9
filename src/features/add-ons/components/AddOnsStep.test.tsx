import { screen, waitFor } from '@testing-library/react-native';

import {
  buildApiError,
  groomAppointment,
  groomAssignment,
  mockApi,
  nailTrimOffer,
  pressControl,
  renderScreen,
} from '@/testing';

import { AddOnsStep } from './AddOnsStep';

const offeredOption = { ...nailTrimOffer, assignment: null, removable: false };
const addedOption = { ...nailTrimOffer, assignment: groomAssignment, removable: true };

/** Each load of the menu returns the next of `optionStates`. */
function renderStep(...optionStates: object[]) {
  for (const option of optionStates) {
    const menu = { options: [option], total: '75.00', estimatedReadyAt: groomAssignment.end };
    mockApi.onGet('/appointments/appointment-1/addons').replyOnce(200, menu);
  }
  return renderScreen(() => (
    <AddOnsStep appointment={groomAppointment} onSubmit={jest.fn()} submitLabel="Check in" />
  ));
}

test('an add-on that has started cannot be removed', async () => {
  await renderStep({ ...addedOption, removable: false });

  expect(await screen.findByRole('checkbox', { name: /already started/ })).toBeDisabled();
});

test('an add-on that became unavailable shows the refusal', async () => {
  mockApi.onPost('/addons/assign').reply(409, buildApiError('no_availability', 'Nobody is free.'));
  await renderStep(offeredOption, { ...offeredOption, available: false });

  await pressControl(/Nail trim/, 'checkbox');

  expect(await screen.findByText('Nobody is free.')).toBeOnTheScreen();
  expect(screen.getByText('No availability')).toBeOnTheScreen();
});

test('a timed-out request that was applied shows no error', async () => {
  mockApi.onPost('/addons/assign').timeout();
  await renderStep(offeredOption, addedOption);

  await pressControl(/Nail trim/, 'checkbox');

  expect(await screen.findByRole('checkbox', { checked: true, disabled: false })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('the step cannot be submitted while an add-on is being saved', async () => {
  mockApi.onPost('/addons/assign').reply(() => new Promise(() => {}));
  await renderStep(offeredOption);

  await pressControl(/Nail trim/, 'checkbox');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled());
});

test('a menu that fails to load does not block the check-in', async () => {
  await renderStep();

  expect(await screen.findByText("That didn't load")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeEnabled();
});
