import AsyncStorage from '@react-native-async-storage/async-storage';

import { configureApiClient } from '@/services/apiClient';
import { saveBinding } from '@/services/deviceBinding';
import { resetSession } from '@/services/session';
import {
  buildApiError,
  createFakeAdapters,
  getSentBodies,
  mockApi,
  TEST_API_URL,
  testBinding,
  testLocation,
} from '@/testing';

import { type ClockEvent, type ClockQueue, enqueueEvent } from './clockQueue';
import { replayQueue } from './replayQueue';

const REPLAY_PATH = '/staff/clock/replay';
const PIN = '864213';

let queue: ClockQueue;

function buildEvent(eventId: string): ClockEvent {
  return { eventId, action: 'in', occurredAt: '2027-01-11T14:00:00.000Z' };
}

function enqueueEvents(...eventIds: string[]) {
  return Promise.all(eventIds.map((eventId) => enqueueEvent(queue, buildEvent(eventId), { pin: PIN })));
}

function getSentBatches(): string[][] {
  return getSentBodies('post', REPLAY_PATH).map(({ events }) =>
    events.map((event: ClockEvent) => event.eventId),
  );
}

beforeEach(async () => {
  queue = { locationId: testLocation.id, secureStorage: createFakeAdapters().secureStorage };
  configureApiClient(TEST_API_URL, queue.secureStorage);
  await saveBinding(queue.secureStorage, testBinding);
});

test('the PIN is not written to AsyncStorage', async () => {
  await enqueueEvents('event-1');

  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

  expect(storedText).toContain('event-1');
  expect(storedText).not.toContain(PIN);
});

test('an event is sent with its time and credential', async () => {
  mockApi.onPost(REPLAY_PATH).reply(204);
  await enqueueEvents('event-1');

  await replayQueue(queue);

  expect(getSentBodies('post', REPLAY_PATH)).toEqual([{ events: [{ ...buildEvent('event-1'), pin: PIN }] }]);
});

test("a sent event's credential is removed from secure storage", async () => {
  mockApi.onPost(REPLAY_PATH).reply(204);
  const setItem = jest.spyOn(queue.secureStorage, 'setItem');
  await enqueueEvents('event-1');

  await replayQueue(queue);

  expect(await queue.secureStorage.getItem(setItem.mock.calls[0]![0])).toBeNull();
});

test('60 events that were enqueued concurrently are sent in order, 25 at a time', async () => {
  mockApi.onPost(REPLAY_PATH).reply(204);
  const eventIds = Array.from({ length: 60 }, (_, index) => `event-${index}`);
  await enqueueEvents(...eventIds);

  await replayQueue(queue);

  expect(getSentBatches()).toEqual([eventIds.slice(0, 25), eventIds.slice(25, 50), eventIds.slice(50)]);
});

test('two concurrent replays send an event once', async () => {
  mockApi.onPost(REPLAY_PATH).reply(204);
  await enqueueEvents('event-1');

  await Promise.all([replayQueue(queue), replayQueue(queue)]);

  expect(getSentBatches()).toEqual([['event-1']]);
});

test('an event that is enqueued during a replay is sent after it', async () => {
  mockApi.onPost(REPLAY_PATH).replyOnce(async () => {
    await enqueueEvents('event-2');
    return [204];
  });
  mockApi.onPost(REPLAY_PATH).reply(204);
  await enqueueEvents('event-1');

  await replayQueue(queue);

  expect(getSentBatches()).toEqual([['event-1'], ['event-2']]);
});

test('a batch that timed out is sent again unchanged', async () => {
  mockApi.onPost(REPLAY_PATH).timeoutOnce();
  mockApi.onPost(REPLAY_PATH).reply(204);
  await enqueueEvents('event-1');
  await expect(replayQueue(queue)).rejects.toThrow('timeout');

  await replayQueue(queue);

  const [firstBody, secondBody] = getSentBodies('post', REPLAY_PATH);
  expect(secondBody).toEqual(firstBody);
});

test('a session reset does not abort a running replay', async () => {
  mockApi.onPost(REPLAY_PATH).reply(() => {
    resetSession();
    return [204];
  });
  await enqueueEvents('event-1');

  await expect(replayQueue(queue)).resolves.toBeUndefined();
});

test('a revoked device sends its events once it is bound to the location again', async () => {
  mockApi
    .onPost(REPLAY_PATH)
    .replyOnce(401, buildApiError('device_unauthorized', 'Set up this device again.'));
  mockApi.onPost(REPLAY_PATH).reply(204);
  await enqueueEvents('event-1');
  await expect(replayQueue(queue)).rejects.toThrow('401');
  await saveBinding(queue.secureStorage, { ...testBinding, id: 'device-2' });

  await replayQueue(queue);

  expect(getSentBodies('post', REPLAY_PATH)[1]).toMatchObject({ events: [{ eventId: 'event-1', pin: PIN }] });
});

test('events are never sent to another location', async () => {
  mockApi.onPost(REPLAY_PATH).reply(204);
  await enqueueEvents('event-1');
  await saveBinding(queue.secureStorage, { ...testBinding, location: { ...testLocation, id: 'location-2' } });

  await replayQueue(queue);
  await replayQueue({ ...queue, locationId: 'location-2' });

  expect(getSentBatches()).toEqual([]);
});

test('an event whose credential is missing is still sent', async () => {
  mockApi.onPost(REPLAY_PATH).reply(204);
  await enqueueEvents('event-1');

  await replayQueue({ ...queue, secureStorage: createFakeAdapters().secureStorage });

  expect(getSentBodies('post', REPLAY_PATH)).toEqual([{ events: [buildEvent('event-1')] }]);
});
