import { TimesheetScreen } from './TimesheetScreen';

export const timesheetScreens = {
  Timesheet: TimesheetScreen,
};
