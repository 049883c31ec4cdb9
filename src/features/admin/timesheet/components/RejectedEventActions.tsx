import { Button, Column, Row } from '@/components/common';
import { DestructiveAction } from '@/components/modal';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { dismissRejectedEvent, type RejectedClockEvent } from '@/services/api';

export function RejectedEventActions({ event }: { event: RejectedClockEvent }) {
  const navigation = useStackNavigation();
  return (
    <Row>
      <DestructiveAction
        confirmLabel="Dismiss this time"
        icon="close"
        label="Dismiss"
        message="It won't count toward anyone's hours. You can still add a shift later."
        onConfirm={() => dismissRejectedEvent({ path: { rejected_event_id: event.id } })}
        title="Dismiss this time?"
      />
      <Column fill>
        <Button
          label="Count it"
          onPress={() => navigation.navigate('ClockEventResolution', { event })}
          size="compact"
          variant="soft"
        />
      </Column>
    </Row>
  );
}
