import { useMemo } from 'react';

import { useLocation } from '@/hooks/useLocation';
import { useAdapters } from '@/providers/AdaptersContext';

import type { ClockQueue } from '../clockQueue';

/** Returns the queue of the location that the device is bound to. */
export function useClockQueue(): ClockQueue {
  const { secureStorage } = useAdapters();
  const locationId = useLocation().id;
  return useMemo(() => ({ locationId, secureStorage }), [locationId, secureStorage]);
}
