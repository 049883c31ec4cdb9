import { screen } from '@testing-library/react-native';

import {
  adminSession,
  fillInput,
  getSentBodies,
  groomer,
  mockApi,
  pressControl,
  rejectedEvent,
  renderScreen,
  sundayEntry,
} from '@/testing';

import { ClockEventResolutionScreen } from './ClockEventResolutionScreen';

const RESOLVE_PATH = '/admin/timesheet/rejected-events/event-1/resolve';

beforeEach(() => void mockApi.onGet('/admin/staff').reply(200, [groomer]));

test('a rejected clock-out is resolved with its own time and no start', async () => {
  mockApi.onPost(RESOLVE_PATH).reply(200, sundayEntry);
  await renderScreen(ClockEventResolutionScreen, { params: { event: rejectedEvent }, session: adminSession });
  await fillInput('Reason', 'Dana confirmed it');

  await pressControl('Save shift');

  await screen.findByText('Previous screen');
  expect(getSentBodies('post', RESOLVE_PATH)).toEqual([
    { staffId: groomer.id, clockOut: '2027-01-10T22:00:00.000Z', reason: 'Dana confirmed it' },
  ]);
});

test('an implausible time is not prefilled', async () => {
  const event = { ...rejectedEvent, occurredAt: '2000-01-01T12:00:00+00:00', reason: 'implausible_time' };

  await renderScreen(ClockEventResolutionScreen, { params: { event }, session: adminSession });

  expect(await screen.findByRole('button', { name: 'End time: Pick a time' })).toBeOnTheScreen();
});
