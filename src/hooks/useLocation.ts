import type { Location } from '@/services/api';
import { useDeviceStore } from '@/stores/deviceStore';

/** Returns the location that the device is bound to. */
export function useLocation(): Location {
  const location = useDeviceStore((state) => state.binding?.location);
  if (!location) throw new Error('useLocation requires a bound device');
  return location;
}
