import { StaffDetailsScreen } from './StaffDetailsScreen';
import { StaffEditorScreen } from './StaffEditorScreen';
import { StaffScreen } from './StaffScreen';

export const staffAdminScreens = {
  Staff: StaffScreen,
  StaffDetails: StaffDetailsScreen,
  StaffEditor: StaffEditorScreen,
};
