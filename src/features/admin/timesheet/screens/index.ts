import { ClockEventResolutionScreen } from './ClockEventResolutionScreen';
import { NewTimeEntryScreen } from './NewTimeEntryScreen';
import { StaffTimesheetScreen } from './StaffTimesheetScreen';
import { TimeEntryCorrectionScreen } from './TimeEntryCorrectionScreen';
import { TimesheetReviewScreen } from './TimesheetReviewScreen';
import { TimesheetScreen } from './TimesheetScreen';

export const timesheetScreens = {
  Timesheet: TimesheetScreen,
  StaffTimesheet: StaffTimesheetScreen,
  NewTimeEntry: NewTimeEntryScreen,
  TimeEntryCorrection: TimeEntryCorrectionScreen,
  TimesheetReview: TimesheetReviewScreen,
  ClockEventResolution: ClockEventResolutionScreen,
};
