import { CheckInScreen } from './CheckInScreen';
import { CheckInStepScreen } from './CheckInStepScreen';

export const checkInScreens = {
  CheckIn: CheckInScreen,
  CheckInStep: CheckInStepScreen,
};
