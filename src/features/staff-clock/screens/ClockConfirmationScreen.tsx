import type { StaticScreenProps } from '@react-navigation/native';

import { Card, Initials, ItemSummary, Notice } from '@/components/common';
import { ConfirmationScreen } from '@/components/layout';
import { useFormatters } from '@/hooks/useFormatters';
import type { TimeEntry } from '@/services/api';
import { useSessionStore } from '@/stores/sessionStore';
import { formatDuration } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import type { ClockResult } from '../clockEvents';
import { type ClockEvent, useClockQueueStore } from '../clockQueue';
import { clockEventNames, formatQueuedCount } from '../clockText';

export function ClockConfirmationScreen({ route }: StaticScreenProps<{ result: ClockResult }>) {
  const { result } = route.params;
  if (result.status === 'queued') return <QueuedConfirmation event={result.event} />;
  return <RecordedConfirmation entry={result.entry} />;
}

function RecordedConfirmation({ entry }: { entry: TimeEntry }) {
  const { formatTime } = useFormatters();
  const session = useSessionStore((state) => state.session);
  const { clockIn, clockOut, durationMin } = entry;

  return (
    <ConfirmationScreen
      message={clockOut ? 'Thanks for your work. See you soon!' : 'Have a great shift!'}
      title={clockOut ? `Clocked out at ${formatTime(clockOut)}` : `Clocked in at ${formatTime(clockIn)}`}
    >
      {session?.kind === 'staff' && (
        <Card>
          <ItemSummary
            leading={<Initials name={session.staffName} />}
            subtitle={joinDetails(
              `Started ${formatTime(clockIn)}`,
              durationMin !== null && formatDuration(durationMin),
            )}
            title={session.staffName}
          />
        </Card>
      )}
    </ConfirmationScreen>
  );
}

function QueuedConfirmation({ event }: { event: ClockEvent }) {
  const { formatTime } = useFormatters();
  const eventCount = useClockQueueStore((state) => state.eventCount);

  return (
    <ConfirmationScreen
      message="You don't need to do it again."
      title={`${clockEventNames[event.action]} saved at ${formatTime(event.occurredAt)}`}
    >
      {eventCount > 0 ? (
        <Notice
          message="We'll do that once we're back online."
          title={formatQueuedCount(eventCount)}
          tone="primary"
        />
      ) : (
        <Notice message="We're back online, and it has been sent." tone="success" />
      )}
    </ConfirmationScreen>
  );
}
