import { Badge, Card, Icon, Initials, ItemSummary, Row, Text } from '@/components/common';
import { useLocation } from '@/hooks/useLocation';
import type { TimesheetEntry } from '@/services/api';
import { formatDate, formatDuration } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { getWallClock } from '@/utils/timeZones';

import { formatEntryTimes, methodLabels } from '../timesheetText';

type EntrySummaryProps = { entry: TimesheetEntry; showDate?: boolean };

export function EntrySummary({ entry, showDate = false }: EntrySummaryProps) {
  const { timezone } = useLocation();
  const dateText = showDate && formatDate(getWallClock(entry.clockIn, timezone).date);
  return (
    <ItemSummary
      leading={<Initials name={entry.staff.name} />}
      subtitle={joinDetails(dateText, formatEntryTimes(entry, timezone))}
      title={entry.staff.name}
      trailing={entry.durationMin !== null && <Text weight="bold">{formatDuration(entry.durationMin)}</Text>}
    />
  );
}

export function EntryCard({ entry, onPress }: { entry: TimesheetEntry; onPress: () => void }) {
  const wasCorrected = entry.corrections.some((correction) => correction.previousClockIn !== null);
  return (
    <Card onPress={onPress}>
      <EntrySummary entry={entry} />
      <Row gap="xs">
        <Row fill>
          <Text color="textMuted" variant="caption">
            {joinDetails(methodLabels[entry.method], wasCorrected && 'Corrected')}
          </Text>
        </Row>
        <EntryStatusBadge entry={entry} />
        <Icon color="inputBorder" name="chevron-forward" size={20} />
      </Row>
    </Card>
  );
}

function EntryStatusBadge({ entry }: { entry: TimesheetEntry }) {
  if (entry.stale) return <Badge label="No clock-out" tone="warning" />;
  if (entry.needsReview) return <Badge label="Needs review" tone="warning" />;
  return entry.clockOut ? null : <Badge label="Clocked in" tone="success" />;
}
