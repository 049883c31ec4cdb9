import { IconTile, ListGroup, ListRow, Section } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocation } from '@/hooks/useLocation';
import type { TimeEntryCorrection } from '@/services/api';
import { formatClockTime, formatDate } from '@/utils/dates';
import { getWallClock } from '@/utils/timeZones';

import { formatEntryTimes } from '../timesheetText';

export function CorrectionHistory({ corrections }: { corrections: TimeEntryCorrection[] }) {
  if (corrections.length === 0) return null;
  return (
    <Section title="History">
      <ListGroup>
        {corrections.map((correction) => (
          <CorrectionRow correction={correction} key={correction.id} />
        ))}
      </ListGroup>
    </Section>
  );
}

function CorrectionRow({ correction }: { correction: TimeEntryCorrection }) {
  const { previousClockIn, previousClockOut, reason, createdAt } = correction;
  const { formatDateTime } = useFormatters();
  const { timezone } = useLocation();
  const subtitle = previousClockIn
    ? `Corrected ${formatDateTime(createdAt)}\n${formatPreviousTimes(previousClockIn, previousClockOut, timezone)}`
    : `Added ${formatDateTime(createdAt)}`;
  return (
    <ListRow
      leading={<IconTile icon={previousClockIn ? 'create' : 'add'} size={40} />}
      subtitle={subtitle}
      title={reason}
    />
  );
}

function formatPreviousTimes(clockIn: string, clockOut: string | null, timeZone: string): string {
  const { date, time } = getWallClock(clockIn, timeZone);
  const times = clockOut
    ? formatEntryTimes({ clockIn, clockOut }, timeZone)
    : `${formatClockTime(time)}, no end time`;
  return `Was ${formatDate(date)}, ${times}`;
}
