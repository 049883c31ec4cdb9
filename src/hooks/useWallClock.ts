import { useSyncExternalStore } from 'react';

import { getServerTime } from '@/stores/deviceStore';
import { getWallClock } from '@/utils/timeZones';

import { useLocation } from './useLocation';

const TICK_INTERVAL_MS = 5_000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the location's current `YYYY-MM-DD` date, by the server's clock. */
export function useToday(): string {
  const { timezone } = useLocation();
  return useSyncExternalStore(subscribeToTicks, () => getWallClock(getServerTime(), timezone).date);
}

/** Returns the location's current `HH:MM` time, by the server's clock. */
export function useClockTime(): string {
  const { timezone } = useLocation();
  return useSyncExternalStore(subscribeToTicks, () => getWallClock(getServerTime(), timezone).time);
}
