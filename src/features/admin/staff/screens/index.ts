import { StaffScreen } from './StaffScreen';

export const staffAdminScreens = {
  Staff: StaffScreen,
};
