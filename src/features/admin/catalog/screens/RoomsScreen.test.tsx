import { screen } from '@testing-library/react-native';

import { adminSession, mockApi, pressControl, renderScreen } from '@/testing';

import { RoomsScreen } from './RoomsScreen';

test('placeholders show while the rooms load', async () => {
  mockApi.onGet('/admin/rooms').reply(() => new Promise(() => {}));

  await renderScreen(RoomsScreen, { session: adminSession });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads the rooms after a timeout', async () => {
  mockApi.onGet('/admin/rooms').timeoutOnce();
  mockApi
    .onGet('/admin/rooms')
    .replyOnce(200, [{ id: 'room-1', name: 'Tub 1', roomType: 'tub', capacity: 1 }]);
  await renderScreen(RoomsScreen, { session: adminSession });

  await pressControl('Retry');

  expect(await screen.findByText('Tub · 1 pet at a time')).toBeOnTheScreen();
});
