import { screen } from '@testing-library/react-native';

import { adminSession, mockApi, renderScreen, staffSession } from '@/testing';

import { SetupChecklist } from './SetupChecklist';

beforeEach(() => {
  mockApi.onGet('/admin/setup-checklist').reply(200, {
    hasOpeningHours: false,
    hasRooms: true,
    hasStaff: false,
    hasServices: false,
    complete: false,
  });
});

test('a finished step is labelled as done', async () => {
  await renderScreen(SetupChecklist, { session: adminSession });

  expect(await screen.findByRole('button', { name: 'Add a room, done' })).toBeOnTheScreen();
});

test('a staff session does not request the checklist', async () => {
  await renderScreen(SetupChecklist, { session: staffSession });

  expect(mockApi.history.get).toEqual([]);
});
