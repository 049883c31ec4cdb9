import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { QueryContent } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { DateRangeControl } from '@/features/admin/components/DateRangeControl';
import { ExportCsvButton } from '@/features/admin/components/ExportCsvButton';
import { getDayRange } from '@/features/admin/dateRanges';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToday } from '@/hooks/useWallClock';
import { exportTimesheet, getTimesheetOptions } from '@/services/api';

import { TimesheetPanels, type TimesheetTab } from '../components/TimesheetPanels';

const REFETCH_INTERVAL_MS = 30_000;

export function TimesheetScreen() {
  const navigation = useStackNavigation();
  const today = useToday();
  const [range, setRange] = useState(getDayRange(today));
  const [tab, setTab] = useState<TimesheetTab>('entries');
  const timesheetQuery = useQuery({
    ...getTimesheetOptions({ query: range }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const newEntryDate = range.endDate < today ? range.endDate : today;

  return (
    <AdminScreen
      headerControls={
        <ExportCsvButton loadExport={async () => (await exportTimesheet({ query: range })).data} />
      }
      primaryAction={{
        icon: 'add',
        label: 'Add shift',
        onPress: () => navigation.navigate('NewTimeEntry', { date: newEntryDate }),
      }}
      scrollable={false}
      title="Timesheet"
    >
      <DateRangeControl onChange={setRange} range={range} />
      <QueryContent query={timesheetQuery}>
        {(timesheet) => <TimesheetPanels onTabChange={setTab} tab={tab} timesheet={timesheet} />}
      </QueryContent>
    </AdminScreen>
  );
}
