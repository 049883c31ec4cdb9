import { screen } from '@testing-library/react-native';

import { daycareOption, groomOption, mockApi, pressControl, renderScreen } from '@/testing';

import { CheckInScreen } from './CheckInScreen';

const OPTIONS_PATH = '/owners/owner-1/checkin-options';

test('a pet that is left out is not checked in', async () => {
  mockApi.onGet(OPTIONS_PATH).reply(200, [groomOption, daycareOption]);
  const { onNavigate } = await renderScreen(CheckInScreen);
  await pressControl(/Biscuit/, 'checkbox');

  await pressControl('Check in Miso');

  expect(onNavigate.mock.calls[0][0].params.draft.options).toEqual([daycareOption]);
});

test('with every pet left out, the button is disabled', async () => {
  mockApi.onGet(OPTIONS_PATH).reply(200, [groomOption]);
  await renderScreen(CheckInScreen);

  await pressControl(/Biscuit/, 'checkbox');

  expect(screen.getByRole('button', { name: 'Choose a pet' })).toBeDisabled();
});

test('an appointment outside its window shows the reason and Call staff', async () => {
  const reason = 'Check-in opens at 2:30 PM.';
  mockApi.onGet(OPTIONS_PATH).reply(200, [{ ...groomOption, eligible: false, reason }]);

  await renderScreen(CheckInScreen);

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.getByRole('button', { name: 'Call staff' })).toBeOnTheScreen();
});

test('the empty state offers no walk-in when there is no opening', async () => {
  const unavailability = { reason: 'closed', message: "We're closed right now." };
  mockApi.onGet(OPTIONS_PATH).reply(200, []);
  mockApi.onGet('/walkin/next-opening').reply(200, { start: null, unavailability });

  await renderScreen(CheckInScreen);

  expect(await screen.findByText(unavailability.message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start a walk-in' })).toBeNull();
});

test('Retry loads the list after a timeout', async () => {
  mockApi.onGet(OPTIONS_PATH).timeoutOnce().onGet(OPTIONS_PATH).reply(200, [groomOption]);
  await renderScreen(CheckInScreen);

  await pressControl('Retry');

  expect(await screen.findByRole('checkbox', { name: /Biscuit/ })).toBeChecked();
});
