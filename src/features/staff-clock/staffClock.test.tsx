import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ClockStatus, TimeEntry } from '@/services/api';
import { setIsOnline } from '@/stores/connectionStore';
import { useSessionStore } from '@/stores/sessionStore';
import {
  buildApiError,
  createFakeAdapters,
  fillInput,
  getSentBodies,
  mockApi,
  pickValue,
  pressControl,
  pressDigits,
  testBinding,
  testLocation,
} from '@/testing';
import { renderApp } from '@/testing/renderApp';

import { createClockEvent } from './clockEvents';
import { enqueueEvent, useClockQueueStore } from './clockQueue';

const IDENTIFY_PATH = '/staff/identify';
const CLOCK_PATH = '/staff/clock';
const REPLAY_PATH = '/staff/clock/replay';

const clockedOutStatus: ClockStatus = {
  id: 'staff-1',
  name: 'Dana Reyes',
  clockedIn: false,
  clockedInSince: null,
  staleEntry: null,
  minutesToday: 125,
  minutesThisWeek: 1600,
};
const clockedInStatus: ClockStatus = {
  ...clockedOutStatus,
  clockedIn: true,
  clockedInSince: '2027-01-11T13:02:00Z',
};
const staleStatus: ClockStatus = {
  ...clockedOutStatus,
  staleEntry: { id: 'entry-1', clockIn: '2027-01-10T14:00:00Z', latestClockOut: '2027-01-11T14:00:00Z' },
};
const openEntry: TimeEntry = {
  id: 'entry-1',
  staffId: 'staff-1',
  clockIn: '2027-01-11T15:07:00Z',
  clockOut: null,
  method: 'qr',
  durationMin: null,
  needsReview: false,
};

async function openStaffClock(adapters = createFakeAdapters()) {
  await renderApp(testBinding, adapters);
  await pressControl('Staff clock');
}

async function identifyByBadge(staff: ClockStatus) {
  mockApi.onPost(IDENTIFY_PATH).reply(200, { sessionToken: 'staff-token', staff });
  await openStaffClock();
  await fillInput('QR code', 'badge-token');
  await screen.findByText('Hi, Dana');
}

/** Returns the adapters of a device that had one event in storage when the app was closed. */
async function createAdaptersWithStoredEvent() {
  const adapters = createFakeAdapters();
  await enqueueEvent(
    { locationId: testLocation.id, secureStorage: adapters.secureStorage },
    createClockEvent('in'),
    { pin: '1111' },
  );
  useClockQueueStore.setState(useClockQueueStore.getInitialState());
  return adapters;
}

beforeEach(() => {
  mockApi.onGet('/staff/pets').reply(200, []);
});

test('one badge reported 30 times in a second gives one request', async () => {
  mockApi.onPost(IDENTIFY_PATH).reply(401, buildApiError('badge_not_recognized', 'Badge not recognized'));
  await openStaffClock();
  const scanner = await screen.findByLabelText('QR code');

  for (let frame = 0; frame < 30; frame += 1)
    await act(async () => fireEvent.changeText(scanner, 'badge-token'));

  await screen.findByText('Badge not recognized');
  expect(getSentBodies('post', IDENTIFY_PATH)).toEqual([{ badgeToken: 'badge-token' }]);
});

test('with the camera denied, only the PIN is offered', async () => {
  await openStaffClock(createFakeAdapters({ requestCameraPermission: async () => false }));

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.queryByText('Scan badge')).toBeNull();
});

test("the state and hours are shown in the location's time zone", async () => {
  await identifyByBadge(clockedInStatus);

  expect(screen.getByText('Clocked in since 8:02 AM')).toBeOnTheScreen();
  expect(screen.getByText('2 h 05 min')).toBeOnTheScreen();
  expect(screen.getByText('26 h 40 min')).toBeOnTheScreen();
});

test("the confirmation shows the server's time", async () => {
  mockApi.onPost(CLOCK_PATH).reply(200, openEntry);
  await identifyByBadge(clockedOutStatus);

  await pressControl('Clock In');

  expect(await screen.findByText('Clocked in at 10:07 AM')).toBeOnTheScreen();
});

test('an identification that is answered after Back starts no session', async () => {
  let sendResponse = () => {};
  const response = new Promise<[number, object]>((resolve) => {
    sendResponse = () => resolve([200, { sessionToken: 'staff-token', staff: clockedOutStatus }]);
  });
  mockApi.onPost(IDENTIFY_PATH).reply(() => response);
  await openStaffClock();
  await fillInput('QR code', 'badge-token');
  await pressControl('Back');

  await act(async () => sendResponse());

  expect(useSessionStore.getState().session).toBeNull();
});

test('an event that timed out is replayed under the same eventId', async () => {
  mockApi.onPost(CLOCK_PATH).timeout();
  mockApi.onPost(REPLAY_PATH).reply(204);
  await identifyByBadge(clockedOutStatus);

  await pressControl('Clock In');

  await screen.findByText("We're back online, and it has been sent.");
  const [{ eventId }] = getSentBodies('post', CLOCK_PATH);
  expect(getSentBodies('post', REPLAY_PATH)).toMatchObject([
    { events: [{ eventId, action: 'in', badgeToken: 'badge-token' }] },
  ]);
});

test('a refused event is explained and not queued', async () => {
  mockApi.onPost(CLOCK_PATH).reply(409, buildApiError('already_clocked_in', "You're already clocked in."));
  await identifyByBadge(clockedOutStatus);

  await pressControl('Clock In');

  expect(await screen.findByText("You're already clocked in.")).toBeOnTheScreen();
  expect(useClockQueueStore.getState().eventCount).toBe(0);
});

test('stored events are replayed at start-up', async () => {
  mockApi.onPost(REPLAY_PATH).reply(204);

  await renderApp(testBinding, await createAdaptersWithStoredEvent());

  await waitFor(() => expect(getSentBodies('post', REPLAY_PATH)).toHaveLength(1));
});

test('stored events are replayed before the next person is identified', async () => {
  mockApi.onPost(REPLAY_PATH).timeoutOnce();
  mockApi.onPost(REPLAY_PATH).reply(204);
  mockApi.onPost(IDENTIFY_PATH).reply(200, { sessionToken: 'staff-token', staff: clockedInStatus });
  await openStaffClock(await createAdaptersWithStoredEvent());

  await fillInput('QR code', 'badge-token');

  await screen.findByText('Hi, Dana');
  expect(mockApi.history.post.map(({ url }) => url)).toEqual([REPLAY_PATH, REPLAY_PATH, IDENTIFY_PATH]);
});

describe('offline', () => {
  beforeEach(async () => {
    mockApi.onAny().networkError();
    await openStaffClock();
    await pressControl('Enter PIN', 'tab');
    await pressDigits('1111');
  });

  test('a queued event survives the session reset and is counted', async () => {
    await pressControl('Clock Out');
    await pressControl('Done');

    await pressControl('Staff clock');

    expect(await screen.findByText('1 saved time waiting to be sent')).toBeOnTheScreen();
  });

  test('a queued event is replayed when the connection returns', async () => {
    await pressControl('Clock Out');
    await screen.findByText(/^Clock-out saved at/);
    mockApi.resetHandlers();
    mockApi.onPost(REPLAY_PATH).reply(204);

    await act(async () => setIsOnline(true));

    await screen.findByText("We're back online, and it has been sent.");
    expect(getSentBodies('post', REPLAY_PATH)).toMatchObject([{ events: [{ action: 'out', pin: '1111' }] }]);
  });

  test('a storage failure is reported instead of a confirmation', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Storage is full'));

    await pressControl('Clock In');

    expect(await screen.findByText(/couldn't save the time/)).toBeOnTheScreen();
  });
});

describe('a forgotten clock-out', () => {
  beforeEach(async () => {
    await identifyByBadge(staleStatus);
    await pressControl('Enter end time');
  });

  test("is closed at the chosen time in the location's time zone", async () => {
    mockApi.onPost(CLOCK_PATH).reply(200, openEntry);
    mockApi.onGet(CLOCK_PATH).reply(200, clockedOutStatus);
    await pressControl('The next day', 'radio');
    await pickValue('End time', '01:30');

    await pressControl('Save end time');

    await screen.findByText('End time saved');
    expect(getSentBodies('post', CLOCK_PATH)).toMatchObject([
      { action: 'out', staleClockOut: '2027-01-11T06:30:00.000Z' },
    ]);
  });

  test("shows the server's objection to the time", async () => {
    const fields = { staleClockOut: 'Choose a time after the shift started.' };
    mockApi.onPost(CLOCK_PATH).reply(422, buildApiError('validation_failed', 'Please check.', { fields }));
    await pickValue('End time', '05:00');

    await pressControl('Save end time');

    expect(await screen.findByText(fields.staleClockOut)).toBeOnTheScreen();
  });
});
