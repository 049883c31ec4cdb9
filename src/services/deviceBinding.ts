import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/adapters/types';
import { useDeviceStore } from '@/stores/deviceStore';

import type { DeviceBinding, Location } from './api';
import { resetSession } from './session';

const BINDING_KEY = 'wagdesk.binding';
const TOKEN_KEY = 'wagdesk.deviceToken';

export async function restoreBinding(secureStorage: SecureStorage): Promise<void> {
  const [storedBinding, token] = await Promise.all([
    AsyncStorage.getItem(BINDING_KEY),
    secureStorage.getItem(TOKEN_KEY),
  ]);
  if (storedBinding && token) useDeviceStore.setState({ binding: { ...JSON.parse(storedBinding), token } });
}

export async function saveBinding(secureStorage: SecureStorage, binding: DeviceBinding): Promise<void> {
  await secureStorage.setItem(TOKEN_KEY, binding.token);
  await applyBinding(binding);
}

/** Keeps a just-fetched `location`, so that the kiosk can start while it is offline. */
export async function saveLocation(location: Location): Promise<void> {
  const { binding } = useDeviceStore.getState();
  if (binding) await applyBinding({ ...binding, location });
}

/** Returns the device to Device Setup. Queued clock events stay in storage. */
export async function clearBinding(secureStorage: SecureStorage): Promise<void> {
  resetSession();
  useDeviceStore.setState({ binding: null, setupToken: null });
  await Promise.all([AsyncStorage.removeItem(BINDING_KEY), secureStorage.removeItem(TOKEN_KEY)]);
}

async function applyBinding(binding: DeviceBinding): Promise<void> {
  const { id, role, location } = binding;
  const clockOffsetMs = Date.parse(location.serverTime) - Date.now();
  useDeviceStore.setState({ binding, setupToken: null, clockOffsetMs });
  await AsyncStorage.setItem(BINDING_KEY, JSON.stringify({ id, role, location }));
}
