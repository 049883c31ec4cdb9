import { act, screen } from '@testing-library/react-native';

import { getIdleDurationMs } from '@/stores/idleStore';
import { renderScreen } from '@/testing';

import { LONG_WAIT_MS, ProcessingOverlay } from './ProcessingOverlay';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('it starts with no control', async () => {
  await renderScreen(ProcessingOverlay);

  expect(screen.getByText('Processing your payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('after a long wait it says that the outcome is unknown and offers Call staff', async () => {
  await renderScreen(ProcessingOverlay);

  act(() => jest.advanceTimersByTime(LONG_WAIT_MS));

  expect(screen.getByText("We're still checking")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call staff' })).toBeOnTheScreen();
});

test('waiting does not count as idle time', async () => {
  await renderScreen(ProcessingOverlay);

  act(() => jest.advanceTimersByTime(LONG_WAIT_MS));

  expect(getIdleDurationMs()).toBe(0);
});
