import { useQuery } from '@tanstack/react-query';

import { Button, Column, IllustratedMessage, QueryContent, Section } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getTimesheetOptions, type Timesheet } from '@/services/api';

import { RejectedEventActions } from '../components/RejectedEventActions';
import { RejectedEventCard } from '../components/RejectedEventCard';
import { ReviewEntryCard } from '../components/ReviewEntryCard';

export function TimesheetReviewScreen() {
  const timesheetQuery = useQuery(getTimesheetOptions());
  return (
    <AdminScreen subtitle="From every date" title="Needs review" width="form">
      <QueryContent query={timesheetQuery}>
        {(timesheet) => <ReviewItems timesheet={timesheet} />}
      </QueryContent>
    </AdminScreen>
  );
}

function ReviewItems({ timesheet }: { timesheet: Timesheet }) {
  const navigation = useStackNavigation();
  const { reviewEntries, rejectedEvents } = timesheet;

  if (reviewEntries.length === 0 && rejectedEvents.length === 0) {
    return (
      <IllustratedMessage
        illustration="success"
        message="Nothing is waiting for your decision."
        title="All reviewed"
      >
        <Button label="Done" onPress={navigation.goBack} variant="soft" />
      </IllustratedMessage>
    );
  }
  return (
    <Column gap="xl">
      {reviewEntries.length > 0 && (
        <Section title="Shifts to check">
          {reviewEntries.map((entry) => (
            <ReviewEntryCard entry={entry} key={entry.id} />
          ))}
        </Section>
      )}
      {rejectedEvents.length > 0 && (
        <Section title="Times that weren't counted">
          {rejectedEvents.map((event) => (
            <RejectedEventCard event={event} key={event.id}>
              <RejectedEventActions event={event} />
            </RejectedEventCard>
          ))}
        </Section>
      )}
    </Column>
  );
}
