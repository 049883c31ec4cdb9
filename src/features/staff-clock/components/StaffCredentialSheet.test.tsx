import { screen } from '@testing-library/react-native';

import { fillInput, pressControl, pressDigits, renderScreen } from '@/testing';

import { StaffCredentialSheet } from './StaffCredentialSheet';

const onCredential = jest.fn();
const onClose = jest.fn();

function SheetScreen() {
  return (
    <StaffCredentialSheet
      onClose={onClose}
      onCredential={onCredential}
      submitLabel="Confirm"
      title="Staff only"
    />
  );
}

async function scanBadge() {
  await pressControl('Scan badge', 'tab');
  await fillInput('QR code', 'badge-token');
}

beforeEach(async () => {
  onCredential.mockReset();
  onClose.mockReset();
  await renderScreen(SheetScreen);
});

test('a typed PIN is passed to onCredential', async () => {
  await pressDigits('12345');

  await pressControl('Confirm');

  expect(onCredential.mock.calls).toEqual([[{ pin: '12345' }]]);
});

test('a scanned badge is passed to onCredential', async () => {
  await scanBadge();

  expect(onCredential.mock.calls).toEqual([[{ badgeToken: 'badge-token' }]]);
});

test('a rejection is shown', async () => {
  onCredential.mockRejectedValue(new Error('Unexpected failure'));

  await scanBadge();

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

test('Close is ignored while onCredential is pending', async () => {
  onCredential.mockReturnValue(new Promise(() => {}));
  await scanBadge();

  await pressControl('Close');

  expect(onClose).not.toHaveBeenCalled();
});
