import { useMutation } from '@tanstack/react-query';

import { Button, Card, Column, ErrorNotice, Notice, Row } from '@/components/common';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { approveTimeEntryMutation, type TimesheetEntry } from '@/services/api';

import { EntrySummary } from './EntrySummary';

export function ReviewEntryCard({ entry }: { entry: TimesheetEntry }) {
  const navigation = useStackNavigation();
  const approveEntry = useMutation(approveTimeEntryMutation());
  const openCorrection = () => navigation.navigate('TimeEntryCorrection', { entry });

  if (entry.stale) {
    return (
      <Card>
        <EntrySummary entry={entry} />
        <Notice
          message="These hours don't count until the shift has an end time."
          title="They never clocked out"
          tone="warning"
        />
        <Button label="Enter end time" onPress={openCorrection} size="compact" variant="soft" />
      </Card>
    );
  }
  return (
    <Card>
      <EntrySummary entry={entry} />
      <Notice
        message="They entered the end time themselves later."
        title="They forgot to clock out"
        tone="warning"
      />
      <ErrorNotice error={approveEntry.error} />
      <Row>
        <Column fill>
          <Button label="Correct" onPress={openCorrection} size="compact" variant="outline" />
        </Column>
        <Column fill>
          <Button
            icon="checkmark"
            label="Approve"
            loading={approveEntry.isPending}
            onPress={() => approveEntry.mutate({ path: { entry_id: entry.id } })}
            size="compact"
            variant="soft"
          />
        </Column>
      </Row>
    </Card>
  );
}
