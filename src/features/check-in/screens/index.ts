import { CheckInScreen } from './CheckInScreen';

export const checkInScreens = {
  CheckIn: CheckInScreen,
};
