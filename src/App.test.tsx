import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useSessionStore } from '@/stores/sessionStore';
import { buildApiError, mockApi, pressControl, pressDigits, testBinding, testOwner } from '@/testing';
import { renderApp } from '@/testing/renderApp';

test('an unbound device starts at Device Setup', async () => {
  await renderApp(null);

  expect(await screen.findByText('Set up this device')).toBeOnTheScreen();
});

test('a bound device starts at Home while the server is unreachable', async () => {
  mockApi.onAny().networkError();

  await renderApp();

  expect(await screen.findByText('Offline — check-in and payments unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Maple Street Grooming')).toBeOnTheScreen();
});

test('a revoked device returns to Device Setup', async () => {
  mockApi.onGet('/location').reply(401, buildApiError('device_unauthorized', 'Set up this device again.'));

  await renderApp();

  expect(await screen.findByText('Set up this device')).toBeOnTheScreen();
});

test('the device token is not written to AsyncStorage', async () => {
  await renderApp();

  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(storedItems)).not.toContain('device-token');
});

test("NetInfo checks the salon's own server", async () => {
  await renderApp();

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: '/health', useNativeReachability: false }),
  );
});

test('going back to Home ends the owner session', async () => {
  mockApi.onGet(/^\/owners\?/).reply(200, [{ id: 'owner-1', maskedName: 'Sa*** K.' }]);
  mockApi.onPost('/owners/owner-1/verify').reply(200, { sessionToken: 'owner-token', owner: testOwner });
  await renderApp();
  await pressControl('Check out');
  await pressDigits('2015550123');
  await pressControl('Find me');
  await screen.findByText('Is this you?');
  await pressDigits('0123');
  await screen.findByLabelText('Step 2 of 3');

  await pressControl('Back');

  expect(useSessionStore.getState().session).toBeNull();
});

if (Platform.OS === 'android') {
  test.each(['kiosk', 'desk'] as const)(
    "Android Back does not leave the app from a %s's first screen",
    async (role) => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderApp({ ...testBinding, role });
      await screen.findByText('Maple Street Grooming');

      const isConsumed = addListener.mock.calls.some(([, handleBack]) => handleBack());

      expect(isConsumed).toBe(true);
    },
  );
}
