import { screen } from '@testing-library/react-native';

import { pressControl, renderScreen } from '@/testing';

import { DeskLockScreen } from './DeskLockScreen';

test('opening Admin releases the camera', async () => {
  await renderScreen(DeskLockScreen, { session: null });
  await pressControl('Scan badge', 'tab');
  await screen.findByLabelText('QR code');

  await pressControl('Admin');

  expect(screen.queryByLabelText('QR code')).toBeNull();
});
