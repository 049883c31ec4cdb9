import { DevicesScreen } from './DevicesScreen';
import { OpeningHoursScreen } from './OpeningHoursScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Settings: SettingsScreen,
  OpeningHours: OpeningHoursScreen,
  Devices: DevicesScreen,
};
