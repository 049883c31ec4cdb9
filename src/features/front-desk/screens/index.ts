import { AppointmentDetailsScreen } from './AppointmentDetailsScreen';
import { TodayScreen } from './TodayScreen';

export const frontDeskScreens = {
  Today: TodayScreen,
  AppointmentDetails: AppointmentDetailsScreen,
};
