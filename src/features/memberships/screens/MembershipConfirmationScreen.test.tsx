import { screen } from '@testing-library/react-native';

import { buildPayment, mockApi, pressControl, renderScreen } from '@/testing';

import { MembershipConfirmationScreen } from './MembershipConfirmationScreen';

function renderConfirmation() {
  mockApi.onGet('/owners/owner-1/memberships').timeout();
  const params = { planId: 'plan-1', petIds: ['pet-1'], payment: buildPayment() };
  return renderScreen(MembershipConfirmationScreen, { flow: 'membership', params });
}

test('the payment is confirmed even if the end date fails to load', async () => {
  await renderConfirmation();

  expect(await screen.findByText(/couldn't load its end date/)).toBeOnTheScreen();
  expect(screen.getByText('Paid $75.00')).toBeOnTheScreen();
});

test('Check in now opens check-in', async () => {
  const { onNavigate } = await renderConfirmation();

  await pressControl('Check in now');

  expect(onNavigate).toHaveBeenCalledWith({ name: 'CheckIn' });
});
