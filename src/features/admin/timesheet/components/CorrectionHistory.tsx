import { IconTile, ListGroup, ListRow, Section, Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocation } from '@/hooks/useLocation';
import type { TimeEntryCorrection } from '@/services/api';
import { formatClockTime, formatDate } from '@/utils/dates';
import { getWallClock } from '@/utils/timeZones';

import { formatEntryTimes } from '../timesheetText';

function formatPreviousTimes(clockIn: string, clockOut: string | null, timeZone: string): string {
  const { date, time } = getWallClock(clockIn, timeZone);
  const times = clockOut
    ? formatEntryTimes({ clockIn, clockOut }, timeZone)
    : `${formatClockTime(time)}, no end time`;
  return `Was ${formatDate(date)}, ${times}`;
}

export function CorrectionHistory({ corrections }: { corrections: TimeEntryCorrection[] }) {
  const { formatDateTime } = useFormatters();
  const { timezone } = useLocation();
  if (corrections.length === 0) return null;

  return (
    <Section title="History">
      <ListGroup>
        {corrections.map(({ id, previousClockIn, previousClockOut, reason, createdAt }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={previousClockIn ? 'create' : 'add'} size={40} />}
            subtitle={`${previousClockIn ? 'Corrected' : 'Added'} ${formatDateTime(createdAt)}`}
            title={reason}
          >
            {previousClockIn !== null && (
              <Text variant="caption">
                {formatPreviousTimes(previousClockIn, previousClockOut, timezone)}
              </Text>
            )}
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}
