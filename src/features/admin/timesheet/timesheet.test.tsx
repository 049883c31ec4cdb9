import { screen } from '@testing-library/react-native';

import type { RejectedClockEvent, Timesheet, TimesheetEntry } from '@/services/api';
import {
  adminSession,
  buildApiError,
  fillInput,
  getSentBodies,
  mockApi,
  pickValue,
  pressControl,
  renderScreen,
} from '@/testing';

import { ClockEventResolutionScreen } from './screens/ClockEventResolutionScreen';
import { NewTimeEntryScreen } from './screens/NewTimeEntryScreen';
import { TimeEntryCorrectionScreen } from './screens/TimeEntryCorrectionScreen';
import { TimesheetReviewScreen } from './screens/TimesheetReviewScreen';
import { TimesheetScreen } from './screens/TimesheetScreen';

const TIMESHEET_PATH = /^\/admin\/timesheet(\?|$)/;
const ENTRY_PATH = '/admin/timesheet/entries/entry-1';
const RESOLVE_PATH = '/admin/timesheet/rejected-events/event-1/resolve';

const staff = { id: 'staff-1', name: 'Dana Reyes' };
// Sunday, 9:00 to 17:00 in New York.
const entry: TimesheetEntry = {
  id: 'entry-1',
  staffId: staff.id,
  staff,
  clockIn: '2027-01-10T14:00:42+00:00',
  clockOut: '2027-01-10T22:00:10+00:00',
  method: 'qr',
  durationMin: 480,
  needsReview: false,
  stale: false,
  corrections: [],
};
const rejectedEvent: RejectedClockEvent = {
  id: 'event-1',
  eventId: 'device-event-1',
  staff,
  device: { id: 'device-1', name: 'Front door' },
  action: 'out',
  method: 'pin',
  occurredAt: '2027-01-10T22:00:00+00:00',
  receivedAt: '2027-01-11T14:00:00+00:00',
  reason: 'pin_limit_reached',
};
const emptyTimesheet: Timesheet = {
  startDate: '2027-01-11',
  endDate: '2027-01-11',
  entries: [],
  totals: [],
  totalDurationMin: 0,
  totalTips: '0.00',
  reviewEntries: [],
  rejectedEvents: [],
};

function renderAdminScreen(Screen: Parameters<typeof renderScreen>[0], params?: object) {
  mockApi.onGet('/admin/staff').reply(200, [staff]);
  return renderScreen(Screen, { params, session: adminSession });
}

describe('the timesheet', () => {
  test("opens on the location's today", async () => {
    mockApi.onGet(TIMESHEET_PATH).reply(200, emptyTimesheet);

    await renderAdminScreen(TimesheetScreen);

    await screen.findByText('No shifts on these dates');
    expect(mockApi.history.get[0]?.url).toBe('/admin/timesheet?startDate=2027-01-11&endDate=2027-01-11');
  });

  test('loads the entries of another period', async () => {
    const totals = [{ staff, durationMin: 480, tips: '0.00', hasOpenEntry: false, needsReview: false }];
    mockApi.onGet(/startDate=2027-01-10/).reply(200, { ...emptyTimesheet, entries: [entry], totals });
    mockApi.onGet(TIMESHEET_PATH).reply(200, emptyTimesheet);
    await renderAdminScreen(TimesheetScreen);

    await pressControl('Previous period');

    expect(await screen.findByText('9:00 AM – 5:00 PM')).toBeOnTheScreen();
  });

  test('shows the tips of a person who has no entry', async () => {
    const totals = [{ staff, durationMin: 0, tips: '12.50', hasOpenEntry: false, needsReview: false }];
    mockApi.onGet(TIMESHEET_PATH).reply(200, { ...emptyTimesheet, totals });
    await renderAdminScreen(TimesheetScreen);

    await pressControl('Per person', 'tab');

    expect(await screen.findByText('$12.50 tips')).toBeOnTheScreen();
  });

  test('loads on Retry after a timeout', async () => {
    mockApi.onGet(TIMESHEET_PATH).timeoutOnce();
    mockApi.onGet(TIMESHEET_PATH).reply(200, emptyTimesheet);
    await renderAdminScreen(TimesheetScreen);

    await pressControl('Retry');

    expect(await screen.findByText('No shifts on these dates')).toBeOnTheScreen();
  });
});

describe('a correction', () => {
  beforeEach(() => renderAdminScreen(TimeEntryCorrectionScreen, { entry }));

  async function saveCorrection() {
    mockApi.onPatch(ENTRY_PATH).reply(200, entry);
    await fillInput('Reason', 'Stayed late');
    await pressControl('Save correction');
    await screen.findByText('Previous screen');
    return getSentBodies('patch', ENTRY_PATH)[0];
  }

  test('keeps the seconds of the time that was not edited', async () => {
    await pickValue('End time', '17:30');

    expect(await saveCorrection()).toEqual({
      clockIn: entry.clockIn,
      clockOut: '2027-01-10T22:30:00.000Z',
      reason: 'Stayed late',
    });
  });

  test('can end on the next day across a clock change', async () => {
    await pickValue('Date', '2026-10-31');
    await pickValue('Start time', '22:00');
    await pickValue('End time', '06:00');
    await pressControl(/Ends the next day/, 'checkbox');

    expect(await saveCorrection()).toMatchObject({
      clockIn: '2026-11-01T02:00:00.000Z',
      clockOut: '2026-11-01T11:00:00.000Z',
    });
  });

  test('is not sent with a blank reason', async () => {
    await fillInput('Reason', '  ');

    await pressControl('Save correction');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(getSentBodies('patch', ENTRY_PATH)).toEqual([]);
  });

  test('keeps what was typed when the server refuses it', async () => {
    mockApi.onPatch(ENTRY_PATH).reply(409, buildApiError('entry_overlap', 'That overlaps another shift.'));
    await fillInput('Reason', 'Stayed late');

    await pressControl('Save correction');

    expect(await screen.findByText('That overlaps another shift.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Stayed late');
  });
});

test('a new entry requires a staff member, a start time and a reason', async () => {
  await renderAdminScreen(NewTimeEntryScreen, { date: '2027-01-11' });
  await screen.findByText('Staff member');

  await pressControl('Save shift');

  expect(await screen.findAllByText('This is required.')).toHaveLength(3);
});

describe('review', () => {
  test('an approved entry leaves the list', async () => {
    mockApi
      .onGet(TIMESHEET_PATH)
      .replyOnce(200, { ...emptyTimesheet, reviewEntries: [{ ...entry, needsReview: true }] });
    mockApi.onGet(TIMESHEET_PATH).reply(200, emptyTimesheet);
    mockApi.onPost(`${ENTRY_PATH}/approve`).reply(200, entry);
    await renderAdminScreen(TimesheetReviewScreen);

    await pressControl('Approve');

    expect(await screen.findByText('All reviewed')).toBeOnTheScreen();
    expect(getSentBodies('post', `${ENTRY_PATH}/approve`)).toHaveLength(1);
  });

  test('a stale entry asks for its end time instead of approval', async () => {
    const staleEntry = { ...entry, clockOut: null, durationMin: null, needsReview: true, stale: true };
    mockApi.onGet(TIMESHEET_PATH).reply(200, { ...emptyTimesheet, reviewEntries: [staleEntry] });

    await renderAdminScreen(TimesheetReviewScreen);

    expect(await screen.findByRole('button', { name: 'Enter end time' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  test('a rejected clock-out is resolved with its own time and no start', async () => {
    mockApi.onPost(RESOLVE_PATH).reply(200, entry);
    await renderAdminScreen(ClockEventResolutionScreen, { event: rejectedEvent });
    await fillInput('Reason', 'Dana confirmed it');

    await pressControl('Save shift');

    await screen.findByText('Previous screen');
    expect(getSentBodies('post', RESOLVE_PATH)).toEqual([
      { staffId: staff.id, clockOut: '2027-01-10T22:00:00.000Z', reason: 'Dana confirmed it' },
    ]);
  });

  test('an implausible time is not prefilled', async () => {
    const event = { ...rejectedEvent, occurredAt: '2000-01-01T12:00:00+00:00', reason: 'implausible_time' };

    await renderAdminScreen(ClockEventResolutionScreen, { event });

    expect(await screen.findByRole('button', { name: 'End time: Pick a time' })).toBeOnTheScreen();
  });
});
