import { Column } from '@/components/common';
import type { Timesheet } from '@/services/api';

import { ReviewNotice } from './ReviewNotice';
import { TotalCards } from './TotalCards';

export function TimesheetSummary({ timesheet }: { timesheet: Timesheet }) {
  return (
    <Column>
      <ReviewNotice timesheet={timesheet} />
      <TotalCards
        durationMin={timesheet.totalDurationMin}
        entryCount={timesheet.entries.length}
        tips={timesheet.totalTips}
      />
    </Column>
  );
}
