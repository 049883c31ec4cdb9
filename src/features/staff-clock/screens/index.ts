import { ClockConfirmationScreen } from './ClockConfirmationScreen';
import { OfflineClockScreen } from './OfflineClockScreen';
import { StaffClockScreen } from './StaffClockScreen';
import { StaffDayScreen } from './StaffDayScreen';

export const staffClockScreens = {
  StaffClock: StaffClockScreen,
  StaffDay: StaffDayScreen,
  OfflineClock: OfflineClockScreen,
  ClockConfirmation: ClockConfirmationScreen,
};
