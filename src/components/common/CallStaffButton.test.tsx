import { screen } from '@testing-library/react-native';

import { mockApi, pressControl, renderScreen } from '@/testing';

import { CallStaffButton } from './CallStaffButton';

test('a call that cannot be sent directs the owner to the front desk', async () => {
  mockApi.onPost('/alerts').networkError();
  await renderScreen(() => <CallStaffButton topic="general" />);

  await pressControl('Call staff');

  expect(await screen.findByText('Please come to the front desk.')).toBeOnTheScreen();
});
