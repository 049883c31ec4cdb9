import { screen } from '@testing-library/react-native';

import { adminSession, groomer, mockApi, pressControl, renderScreen } from '@/testing';

import { NewTimeEntryScreen } from './NewTimeEntryScreen';

beforeEach(() => void mockApi.onGet('/admin/staff').reply(200, [groomer]));

test('a new entry requires a staff member, a start time and a reason', async () => {
  await renderScreen(NewTimeEntryScreen, { params: { date: '2027-01-11' }, session: adminSession });
  await screen.findByText('Staff member');

  await pressControl('Save shift');

  expect(await screen.findAllByText('This is required.')).toHaveLength(3);
});
