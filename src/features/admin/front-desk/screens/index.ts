import { AppointmentDetailsScreen } from './AppointmentDetailsScreen';
import { TodayScreen } from './TodayScreen';
import { VisitDetailsScreen } from './VisitDetailsScreen';

export const frontDeskScreens = {
  Today: TodayScreen,
  AppointmentDetails: AppointmentDetailsScreen,
  VisitDetails: VisitDetailsScreen,
};
