import { Initials, ItemSummary } from '@/components/common';
import { useLocation } from '@/hooks/useLocation';
import type { TimesheetEntry } from '@/services/api';
import { formatDay, formatDuration } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { getWallClock } from '@/utils/timeZones';

import { formatEntryTimes } from '../timesheetText';

export function EntrySummary({ entry }: { entry: TimesheetEntry }) {
  const { timezone } = useLocation();
  const day = formatDay(getWallClock(entry.clockIn, timezone).date);
  const times = joinDetails(
    formatEntryTimes(entry, timezone),
    entry.durationMin !== null && formatDuration(entry.durationMin),
  );
  return (
    <ItemSummary
      leading={<Initials name={entry.staff.name} />}
      subtitle={`${day}\n${times}`}
      title={entry.staff.name}
    />
  );
}
