import { screen } from '@testing-library/react-native';

import {
  adminSession,
  emptyTimesheet,
  groomer,
  mockApi,
  pressControl,
  renderScreen,
  sundayEntry,
} from '@/testing';

import { TimesheetScreen } from './TimesheetScreen';

const TIMESHEET_PATH = /^\/admin\/timesheet(\?|$)/;

describe('the timesheet', () => {
  test("opens on the location's today", async () => {
    mockApi.onGet(TIMESHEET_PATH).reply(200, emptyTimesheet);

    await renderScreen(TimesheetScreen, { session: adminSession });

    await screen.findByText('No shifts on these dates');
    expect(mockApi.history.get[0]?.url).toBe('/admin/timesheet?startDate=2027-01-11&endDate=2027-01-11');
  });

  test('loads the entries of another period', async () => {
    const totals = [
      { staff: groomer, durationMin: 480, tips: '0.00', hasOpenEntry: false, needsReview: false },
    ];
    mockApi.onGet(/startDate=2027-01-10/).reply(200, { ...emptyTimesheet, entries: [sundayEntry], totals });
    mockApi.onGet(TIMESHEET_PATH).reply(200, emptyTimesheet);
    await renderScreen(TimesheetScreen, { session: adminSession });

    await pressControl('Previous period');

    expect(await screen.findByText('9:00 AM – 5:00 PM')).toBeOnTheScreen();
  });

  test('shows the tips of a person who has no entry', async () => {
    const totals = [
      { staff: groomer, durationMin: 0, tips: '12.50', hasOpenEntry: false, needsReview: false },
    ];
    mockApi.onGet(TIMESHEET_PATH).reply(200, { ...emptyTimesheet, totals });
    await renderScreen(TimesheetScreen, { session: adminSession });

    await pressControl('Per person', 'tab');

    expect(await screen.findByText('$12.50 tips')).toBeOnTheScreen();
  });

  test('loads on Retry after a timeout', async () => {
    mockApi.onGet(TIMESHEET_PATH).timeoutOnce();
    mockApi.onGet(TIMESHEET_PATH).reply(200, emptyTimesheet);
    await renderScreen(TimesheetScreen, { session: adminSession });

    await pressControl('Retry');

    expect(await screen.findByText('No shifts on these dates')).toBeOnTheScreen();
  });
});
