import { io } from 'socket.io-client';

import { useDeviceStore } from '@/stores/deviceStore';
import { useSessionStore } from '@/stores/sessionStore';
import { adminSession, testBinding } from '@/testing/fixtures';

import { client } from './api/generated/client.gen';
import { queryClient } from './queryClient';
import { subscribeToChanges } from './socket';

const mockSocket = { on: jest.fn(), disconnect: jest.fn() };
jest.mock('socket.io-client', () => ({ io: jest.fn(() => mockSocket) }));
jest.useFakeTimers();

const invalidateQueries = jest.spyOn(queryClient, 'invalidateQueries');

function emitEvent(eventName: string) {
  mockSocket.on.mock.calls.find(([name]) => name === eventName)[1]();
}

beforeEach(() => {
  client.setConfig({ baseURL: 'https://salon.example' });
  useDeviceStore.setState({ binding: testBinding });
  useSessionStore.setState({ session: adminSession });
});

test('the connection carries the device and session tokens', () => {
  subscribeToChanges();

  expect(io).toHaveBeenCalledWith('https://salon.example', {
    path: '/socket.io',
    transports: ['websocket'],
    auth: { deviceToken: 'device-token', sessionToken: 'admin-token' },
  });
});

test("the API's path prefix is not used as a namespace", () => {
  client.setConfig({ baseURL: 'https://salon.example/api' });

  subscribeToChanges();

  expect(io).toHaveBeenCalledWith(
    'https://salon.example',
    expect.objectContaining({ path: '/api/socket.io' }),
  );
});

test('each burst of changes causes one refetch', async () => {
  subscribeToChanges();

  emitEvent('changed');
  emitEvent('changed');
  await jest.runAllTimersAsync();
  emitEvent('changed');
  await jest.runAllTimersAsync();

  expect(invalidateQueries).toHaveBeenCalledTimes(2);
});

test('a reconnect causes a refetch', async () => {
  subscribeToChanges();

  emitEvent('connect');
  await jest.runAllTimersAsync();

  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});

test('unsubscribing disconnects and drops the pending refetch', async () => {
  const unsubscribe = subscribeToChanges();
  emitEvent('changed');

  unsubscribe?.();
  await jest.runAllTimersAsync();

  expect(mockSocket.disconnect).toHaveBeenCalled();
  expect(invalidateQueries).not.toHaveBeenCalled();
});
