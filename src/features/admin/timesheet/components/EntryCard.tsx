import { Badge, Card, Column, Icon, Initials, ItemSummary, Row, Text } from '@/components/common';
import { useLocation } from '@/hooks/useLocation';
import type { TimesheetEntry } from '@/services/api';
import { formatDuration } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { formatEntryTimes, methodLabels } from '../timesheetText';

export function EntryCard({ entry, onPress }: { entry: TimesheetEntry; onPress: () => void }) {
  const { timezone } = useLocation();
  const wasCorrected = entry.corrections.some((correction) => correction.previousClockIn !== null);
  return (
    <Card onPress={onPress}>
      <ItemSummary
        leading={<Initials name={entry.staff.name} />}
        subtitle={formatEntryTimes(entry, timezone)}
        title={entry.staff.name}
        trailing={<Icon color="inputBorder" name="chevron-forward" size={20} />}
      />
      <Row gap="sm">
        <Column fill>
          <Text color="textMuted" variant="caption">
            {joinDetails(methodLabels[entry.method], wasCorrected && 'Corrected')}
          </Text>
        </Column>
        <EntryStatusBadge entry={entry} />
      </Row>
    </Card>
  );
}

function EntryStatusBadge({ entry }: { entry: TimesheetEntry }) {
  if (entry.stale) return <Badge label="No clock-out" tone="warning" />;
  if (entry.durationMin === null) return <Badge label="Clocked in" tone="success" />;
  const label = joinDetails(formatDuration(entry.durationMin), entry.needsReview && 'Needs review');
  return <Badge label={label} tone={entry.needsReview ? 'warning' : 'primary'} />;
}
