import { AdminScreen } from '@/components/layout';

export function TimesheetScreen() {
  return <AdminScreen title="Timesheet" />;
}
