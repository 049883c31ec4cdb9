import { screen, waitFor } from '@testing-library/react-native';

import type { LocationSettings } from '@/services/api';
import { useDeviceStore } from '@/stores/deviceStore';
import {
  adminSession,
  buildApiError,
  fillInput,
  getSentBodies,
  mockApi,
  pressControl,
  renderScreen,
  testLocation,
} from '@/testing';

import { SettingsScreen } from './SettingsScreen';

const SETTINGS_PATH = '/admin/location';
const settings: LocationSettings = { ...testLocation, currencyFixed: false, currencyFixedReason: null };

function renderSettings(overrides: Partial<LocationSettings> = {}) {
  mockApi.onGet(SETTINGS_PATH).reply(200, { ...settings, ...overrides });
  mockApi.onGet('/regions').reply(200, { countries: [], currencies: [], timezones: [] });
  return renderScreen(SettingsScreen, { session: adminSession });
}

test('a fixed currency shows the reason and cannot be opened', async () => {
  await renderSettings({ currencyFixed: true, currencyFixedReason: 'A payment was taken.' });

  expect(await screen.findByText(/A payment was taken/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Currency/ })).toBeNull();
});

test('a refused currency shows the reason in its sheet', async () => {
  mockApi
    .onPatch(SETTINGS_PATH)
    .reply(409, buildApiError('price_not_representable', 'Change that price first.'));
  await renderSettings();
  await pressControl(/Currency/);

  await pressControl('Save');

  expect(await screen.findByText('Change that price first.')).toBeOnTheScreen();
});

test('a saved setting applies to this device at once', async () => {
  mockApi.onPatch(SETTINGS_PATH, { idleTimeoutSec: 300 }).reply(200, { ...settings, idleTimeoutSec: 300 });
  await renderSettings();
  await pressControl(/Idle timeout/);
  await pressControl('5 minutes', 'radio');

  await pressControl('Save');

  await waitFor(() => expect(useDeviceStore.getState().binding?.location.idleTimeoutSec).toBe(300));
});

test('an idle timeout that is no preset is offered and selected', async () => {
  await renderSettings({ idleTimeoutSec: 45 });

  await pressControl(/Idle timeout/);

  expect(screen.getByRole('radio', { name: '45 seconds' })).toBeChecked();
});

test('admin PINs that differ are not sent', async () => {
  await renderSettings();
  await pressControl(/Admin PIN/);
  await fillInput('New admin PIN', '1357');
  await fillInput('Repeat the PIN', '1358');

  await pressControl('Save');

  expect(await screen.findByText("The two PINs don't match.")).toBeOnTheScreen();
  expect(getSentBodies('patch', SETTINGS_PATH)).toEqual([]);
});

test('a changed admin PIN is confirmed', async () => {
  mockApi.onPatch(SETTINGS_PATH).reply(200, testLocation);
  await renderSettings();
  await pressControl(/Admin PIN/);
  await fillInput('New admin PIN', '1357');
  await fillInput('Repeat the PIN', '1357');

  await pressControl('Save');

  expect(await screen.findByText('Admin PIN changed')).toBeOnTheScreen();
});

test('the device stays bound if Exit kiosk cannot revoke it', async () => {
  mockApi.onDelete('/admin/devices/device-1').networkError();
  await renderSettings();
  await pressControl('Exit kiosk');

  await pressControl('Yes, exit kiosk');

  expect(await screen.findByText("We're offline right now. Please try again in a moment.")).toBeOnTheScreen();
  expect(useDeviceStore.getState().binding).not.toBeNull();
});
