import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { DeviceAdapters } from '@/adapters/types';
import { Text } from '@/components/common';
import { SheetHost } from '@/components/modal';
import type { OwnerFlow } from '@/constants';
import { AdaptersContext } from '@/providers/AdaptersContext';
import type { DeviceBinding } from '@/services/api';
import { configureApiClient } from '@/services/apiClient';
import { saveBinding } from '@/services/deviceBinding';
import { queryClient } from '@/services/queryClient';
import { setIsOnline } from '@/stores/connectionStore';
import { useDeviceStore } from '@/stores/deviceStore';
import { type Session, useSessionStore } from '@/stores/sessionStore';

import { createFakeAdapters } from './fakeAdapters';
import { ownerSession, testBinding } from './fixtures';
import { mockApi, TEST_API_URL } from './mockApi';

const Stack = createNativeStackNavigator();

// Garbage collection timers would keep Jest's process alive.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

afterEach(async () => {
  queryClient.clear();
  mockApi.reset();
  setIsOnline(true);
  useDeviceStore.setState(useDeviceStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  await AsyncStorage.clear();
});

type ScreenOptions = {
  params?: object;
  session?: Session | null;
  flow?: OwnerFlow;
  binding?: DeviceBinding;
  adapters?: Partial<DeviceAdapters>;
};

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/**
 * Renders one screen on a bound device, over a screen that shows "Previous screen".
 * The returned `onNavigate` receives `{ name, params }` when the screen opens another.
 */
export async function renderScreen(Screen: ComponentType<any>, options: ScreenOptions = {}) {
  const { params, session = ownerSession, flow = 'checkIn', binding = testBinding } = options;
  const adapters = createFakeAdapters(options.adapters);
  const onNavigate = jest.fn();
  configureApiClient(TEST_API_URL, adapters.secureStorage);
  await saveBinding(adapters.secureStorage, binding);
  useSessionStore.setState({ session, flow });

  render(
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer
          initialState={{ index: 1, routes: [{ name: 'Home' }, { name: 'Subject', params }] }}
          onUnhandledAction={({ payload }: any) => {
            const { name, params: nextParams } = payload.routes?.at(-1) ?? payload;
            onNavigate({ name, params: nextParams });
          }}
        >
          <SheetHost>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen component={PreviousScreen} name="Home" />
              <Stack.Screen component={Screen} name="Subject" />
            </Stack.Navigator>
          </SheetHost>
        </NavigationContainer>
      </QueryClientProvider>
    </AdaptersContext>,
  );
  await act(async () => {});
  return { adapters, onNavigate };
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function pressDigits(digits: string) {
  for (const digit of digits) await pressControl(digit);
}

export async function fillInput(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Sets a `DateTimeField` to a `YYYY-MM-DD` date or an `HH:MM` time. */
export async function pickValue(label: string, value: string) {
  await pressControl(new RegExp(`^${label}:`));
  await fillInput('Picker', value);
}
