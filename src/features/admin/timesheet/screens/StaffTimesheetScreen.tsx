import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { QueryContent } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { type DateRange, formatRange } from '@/features/admin/dateRanges';
import { getTimesheetOptions, type NamedRecord, type Timesheet } from '@/services/api';

import { EntryList } from '../components/EntryList';
import { TotalCards } from '../components/TotalCards';

export function StaffTimesheetScreen({ route }: StaticScreenProps<{ staff: NamedRecord; range: DateRange }>) {
  const { staff, range } = route.params;
  const timesheetQuery = useQuery(getTimesheetOptions({ query: range }));
  return (
    <AdminScreen scrollable={false} subtitle={formatRange(range)} title={staff.name} width="form">
      <QueryContent query={timesheetQuery}>
        {(timesheet) => <StaffEntries staffId={staff.id} timesheet={timesheet} />}
      </QueryContent>
    </AdminScreen>
  );
}

function StaffEntries({ timesheet, staffId }: { timesheet: Timesheet; staffId: string }) {
  const entries = timesheet.entries.filter((entry) => entry.staffId === staffId);
  const total = timesheet.totals.find(({ staff }) => staff.id === staffId);
  const header = total && (
    <TotalCards durationMin={total.durationMin} entryCount={entries.length} tips={total.tips} />
  );
  return <EntryList entries={entries} header={header} />;
}
