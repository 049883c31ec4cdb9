import { act, screen } from '@testing-library/react-native';

import type { Dashboard } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import {
  adminSession,
  getTestInstant,
  mockApi,
  PHONE_WIDTH,
  pressControl,
  renderScreen,
  setWindowWidth,
  staffSession,
} from '@/testing';

import { TodayScreen } from './TodayScreen';

const emptyBoard: Dashboard = {
  date: '2027-01-11',
  petsHereCount: 0,
  staffInCount: 1,
  takenToday: '0.00',
  needsReviewCount: 1,
  alerts: [],
  expected: [],
  here: [],
  ready: [],
};
const visitCard = {
  visitId: 'visit-1',
  petName: 'Miso',
  species: 'cat',
  photoId: null,
  description: 'Daycare Club',
} as const;
const hereCard = {
  ...visitCard,
  isWalkIn: false,
  staffName: null,
  roomName: null,
  checkedInAt: getTestInstant('09:06'),
  bookedUntil: null,
  hasAnswers: false,
};

function renderBoard(overrides: Partial<Dashboard> = {}, session = staffSession) {
  mockApi.onGet('/admin/dashboard').reply(200, { ...emptyBoard, ...overrides });
  return renderScreen(TodayScreen, { session });
}

beforeEach(() => setWindowWidth(PHONE_WIDTH));

test('a board with no cards says so', async () => {
  await renderBoard();

  expect(await screen.findByText('No pets here or expected')).toBeOnTheScreen();
});

test('a board that failed to load can be retried', async () => {
  mockApi.onGet('/admin/dashboard').timeoutOnce();
  await renderBoard();

  await pressControl('Retry');

  expect(await screen.findByText('Pets here')).toBeOnTheScreen();
});

test('a failed refetch keeps the board and reports the failure', async () => {
  await renderBoard();
  await screen.findByText('Pets here');
  mockApi.onGet('/admin/dashboard').timeout();

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText(/taking longer than it should/)).toBeOnTheScreen();
  expect(screen.getByText('Pets here')).toBeOnTheScreen();
});

test('"Needs review" opens the timesheet for a manager', async () => {
  const { onNavigate } = await renderBoard({}, adminSession);

  await pressControl(/Needs review/);

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Timesheet' });
});

test("a staff member is offered none of the manager's screens", async () => {
  await renderBoard();
  await screen.findByText('Needs review');

  expect(screen.queryByRole('button', { name: /Staff in|Taken today|Needs review/ })).toBeNull();
});

test('a card under Here opens its visit', async () => {
  const { onNavigate } = await renderBoard({ here: [hereCard] });
  await pressControl('Here 1', 'tab');

  await pressControl(/Miso/);

  expect(onNavigate).toHaveBeenCalledWith({ name: 'VisitDetails', params: { visitId: 'visit-1' } });
});

test('a visit left open from an earlier day shows its date', async () => {
  await renderBoard({ here: [{ ...hereCard, checkedInAt: getTestInstant('21:06', '2027-01-10') }] });

  await pressControl('Here 1', 'tab');

  expect(screen.getByText('In since Jan 10, 2027, 9:06 PM')).toBeOnTheScreen();
});

test('a ready pet whose owner got no mail asks for a call', async () => {
  await renderBoard({
    ready: [{ ...visitCard, readyAt: getTestInstant('09:50'), ownerEmailed: false, amountDue: '0.00' }],
  });

  await pressControl('Ready 1', 'tab');

  expect(screen.getByText('Call the owner')).toBeOnTheScreen();
});
