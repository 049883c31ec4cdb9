import { act, render } from '@testing-library/react-native';

import type { DeviceAdapters } from '@/adapters/types';
import { App } from '@/App';
import type { DeviceBinding } from '@/services/api';
import { saveBinding } from '@/services/deviceBinding';
import { useDeviceStore } from '@/stores/deviceStore';

import { createFakeAdapters, TEST_API_URL, testBinding } from '.';

/** Starts the whole app on a device that has `binding` in storage. */
export async function renderApp(
  binding: DeviceBinding | null = testBinding,
  adapters: DeviceAdapters = createFakeAdapters(),
) {
  if (binding) await saveBinding(adapters.secureStorage, binding);
  useDeviceStore.setState({ binding: null });
  render(<App adapters={adapters} apiUrl={TEST_API_URL} />);
  await act(async () => {});
  return { adapters };
}
