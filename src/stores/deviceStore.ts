import { create } from 'zustand';

import type { DeviceBinding } from '@/services/api/generated';

type DeviceState = {
  binding: DeviceBinding | null;
  /** The administrator's token, held only between sign-in and binding. */
  setupToken: string | null;
  /** The server's clock minus the device's clock. */
  clockOffsetMs: number;
};

export const useDeviceStore = create<DeviceState>(() => ({
  binding: null,
  setupToken: null,
  clockOffsetMs: 0,
}));

/** Returns the server's current time in milliseconds since the epoch. */
export function getServerTime(): number {
  return Date.now() + useDeviceStore.getState().clockOffsetMs;
}
