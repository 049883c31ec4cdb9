import { screen } from '@testing-library/react-native';

import {
  adminSession,
  emptyTimesheet,
  getSentBodies,
  mockApi,
  pressControl,
  renderScreen,
  sundayEntry,
} from '@/testing';

import { TimesheetReviewScreen } from './TimesheetReviewScreen';

const TIMESHEET_PATH = /^\/admin\/timesheet(\?|$)/;
const ENTRY_PATH = '/admin/timesheet/entries/entry-1';

test('an approved entry leaves the list', async () => {
  mockApi
    .onGet(TIMESHEET_PATH)
    .replyOnce(200, { ...emptyTimesheet, reviewEntries: [{ ...sundayEntry, needsReview: true }] });
  mockApi.onGet(TIMESHEET_PATH).reply(200, emptyTimesheet);
  mockApi.onPost(`${ENTRY_PATH}/approve`).reply(200, sundayEntry);
  await renderScreen(TimesheetReviewScreen, { session: adminSession });

  await pressControl('Approve');

  expect(await screen.findByText('All reviewed')).toBeOnTheScreen();
  expect(getSentBodies('post', `${ENTRY_PATH}/approve`)).toHaveLength(1);
});

test('a stale entry asks for its end time instead of approval', async () => {
  const staleEntry = { ...sundayEntry, clockOut: null, durationMin: null, needsReview: true, stale: true };
  mockApi.onGet(TIMESHEET_PATH).reply(200, { ...emptyTimesheet, reviewEntries: [staleEntry] });

  await renderScreen(TimesheetReviewScreen, { session: adminSession });

  expect(await screen.findByRole('button', { name: 'Enter end time' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});
