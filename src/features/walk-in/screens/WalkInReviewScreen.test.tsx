import { screen, waitFor } from '@testing-library/react-native';

import {
  biscuit,
  buildApiError,
  groomSlot,
  groomVisit,
  groomWalkInOption,
  mockApi,
  pressControl,
  renderScreen,
} from '@/testing';

import { WalkInReviewScreen } from './WalkInReviewScreen';

const SLOT_PATH = /walkin\/slot/;
const fullyBookedError = buildApiError('no_availability', "We're fully booked.");

/** The first search finds the day's last slot, and later searches find none. */
function renderLastSlot() {
  mockApi.onGet(SLOT_PATH).replyOnce(200, groomSlot).onGet(SLOT_PATH).reply(409, fullyBookedError);
  const draft = { pet: biscuit, option: groomWalkInOption };
  return renderScreen(WalkInReviewScreen, { flow: 'walkIn', params: { draft } });
}

test('add-ons that do not fit today block the confirmation', async () => {
  await renderLastSlot();

  await pressControl(/Nail trim/, 'checkbox');

  expect(await screen.findByText(/Try removing an extra/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
});

test('losing the last slot shows the reason and Call staff', async () => {
  mockApi.onPost('/walkin').reply(409, fullyBookedError);
  await renderLastSlot();

  await pressControl('Check in for 10:15 AM');

  expect(await screen.findByRole('button', { name: 'Call staff' })).toBeOnTheScreen();
  expect(screen.getByText(fullyBookedError.message)).toBeOnTheScreen();
});

test('Retry confirms a timed-out booking that was applied', async () => {
  const duplicateError = buildApiError('already_checked_in', 'Already checked in.');
  mockApi.onPost('/walkin').timeoutOnce().onPost('/walkin').reply(409, duplicateError);
  mockApi.onGet('/owners/owner-1/visits').reply(200, [groomVisit]);
  const { onNavigate } = await renderLastSlot();
  await pressControl('Check in for 10:15 AM');

  await pressControl('Retry');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith({ name: 'WalkInConfirmation', params: { visit: groomVisit } }),
  );
});
