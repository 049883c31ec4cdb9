import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getLocationOptions } from '@/services/api';
import { saveLocation } from '@/services/deviceBinding';

const REFRESH_INTERVAL_MS = 60_000;

/** Picks up changed settings, the server's clock and a revocation of this device. */
export function useLocationRefresh(): void {
  const { data: location } = useQuery({ ...getLocationOptions(), refetchInterval: REFRESH_INTERVAL_MS });

  useEffect(() => {
    if (location) void saveLocation(location);
  }, [location]);
}
