import { StaffClockScreen } from './StaffClockScreen';

export const staffClockScreens = {
  StaffClock: StaffClockScreen,
};
