import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { Button, CallStaffButton } from '@/components/common';
import { Input } from '@/components/form';
import { DeskPaymentSheet } from '@/features/payments/components/DeskPaymentSheet';
import { useIdlePause } from '@/hooks/useIdlePause';
import { useSessionStore } from '@/stores/sessionStore';
import { fillInput, getSentBodies, mockApi, pressControl, renderScreen } from '@/testing';

import { IdleTimer } from './IdleTimer';

function TimedScreen({ isPaused = false }) {
  useIdlePause(isPaused);
  return (
    <>
      <Input label="Name" />
      <Button label="Next" onPress={jest.fn()} />
      <IdleTimer />
    </>
  );
}

const advanceSeconds = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const hasSession = () => useSessionStore.getState().session !== null;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the warning opens 15 seconds before the timeout', async () => {
  await renderScreen(TimedScreen);
  await advanceSeconds(74);
  expect(screen.queryByText('Still there?')).toBeNull();

  await advanceSeconds(1);

  expect(screen.getByText('Still there?')).toBeOnTheScreen();
});

test('the session is reset after 90 idle seconds', async () => {
  await renderScreen(TimedScreen);

  await advanceSeconds(90);

  expect(hasSession()).toBe(false);
});

test('typing counts as activity', async () => {
  await renderScreen(TimedScreen);
  await advanceSeconds(60);
  await fillInput('Name', 'S');

  await advanceSeconds(60);

  expect(hasSession()).toBe(true);
});

test('a press without a touch counts as activity', async () => {
  await renderScreen(TimedScreen);
  await advanceSeconds(60);
  await pressControl('Next');

  await advanceSeconds(60);

  expect(hasSession()).toBe(true);
});

test('"I\'m still here" restarts the timeout', async () => {
  await renderScreen(TimedScreen);
  await advanceSeconds(80);
  await pressControl("I'm still here");

  await advanceSeconds(70);

  expect(hasSession()).toBe(true);
});

test('a pause lasts two minutes at most', async () => {
  await renderScreen(() => <TimedScreen isPaused />);
  await advanceSeconds(209);
  expect(hasSession()).toBe(true);

  await advanceSeconds(1);

  expect(hasSession()).toBe(false);
});

test('the timer pauses while an owner waits after Call staff', async () => {
  mockApi.onPost('/alerts').reply(201, {});
  await renderScreen(() => (
    <>
      <CallStaffButton topic="general" />
      <IdleTimer />
    </>
  ));
  await pressControl('Call staff');
  await screen.findByText("We've told our staff.");

  await advanceSeconds(180);

  expect(hasSession()).toBe(true);
});

describe('at Pay at the desk', () => {
  beforeEach(() =>
    renderScreen(() => (
      <>
        <DeskPaymentSheet amount="75.00" onClose={jest.fn()} onSubmit={jest.fn()} />
        <IdleTimer />
      </>
    )),
  );

  test('the timer pauses', async () => {
    await advanceSeconds(180);

    expect(hasSession()).toBe(true);
  });

  test('the pause continues after that of Call staff has ended', async () => {
    mockApi.onPost('/alerts').reply(201, {});
    await pressControl('Call staff');
    await screen.findByText("We've told our staff.");
    await pressControl(/Cash/);

    await advanceSeconds(180);

    expect(hasSession()).toBe(true);
  });
});

test('returning from the background after the timeout resets at once', async () => {
  await renderScreen(TimedScreen);
  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  jest.setSystemTime(Date.now() + 91_000);

  act(() => handleAppStateChange('active'));

  expect(hasSession()).toBe(false);
});

test('the session of someone who keeps typing is extended on the server', async () => {
  await renderScreen(TimedScreen);

  for (const text of ['B', 'Bi', 'Bis', 'Bisc', 'Biscu']) {
    await advanceSeconds(60);
    await fillInput('Name', text);
  }

  expect(getSentBodies('post', '/auth/session/extend')).toHaveLength(1);
});
