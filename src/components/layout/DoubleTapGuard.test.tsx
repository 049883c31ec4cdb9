import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/common';
import { pressControl, renderScreen } from '@/testing';

import { AdminScreen } from './AdminScreen';
import { StepScreen } from './StepScreen';

jest.unmock('./DoubleTapGuard');

function ClockScreen() {
  return <StepScreen footer={<Button label="Clock Out" onPress={jest.fn()} />} title="Hi, Dana" />;
}

function AppointmentScreen() {
  const [label, setLabel] = useState('Check in');
  return <AdminScreen primaryAction={{ label, onPress: () => setLabel('Mark ready') }} title="Appointment" />;
}

const advancePastDoubleTap = () => act(() => jest.advanceTimersByTimeAsync(400));
const queryGuard = () => screen.queryByTestId('double-tap-guard');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a step's footer is covered when the step opens", async () => {
  await renderScreen(ClockScreen);

  expect(queryGuard()).toBeOnTheScreen();
});

test('the footer is uncovered after the interval of a double tap', async () => {
  await renderScreen(ClockScreen);

  await advancePastDoubleTap();

  expect(queryGuard()).toBeNull();
});

test("Admin's main button is covered again when its action changes", async () => {
  await renderScreen(AppointmentScreen);
  await advancePastDoubleTap();

  await pressControl('Check in');

  expect(queryGuard()).toBeOnTheScreen();
});
