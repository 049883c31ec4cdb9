import { type LocationChanges, updateLocationSettings } from '@/services/api';
import { saveLocation } from '@/services/deviceBinding';

/** Saves `changes` on the server and applies the resulting location to this device. */
export async function saveSettings(changes: LocationChanges): Promise<void> {
  const { data: location } = await updateLocationSettings({ body: changes });
  await saveLocation(location);
}
