import type { PropsWithChildren } from 'react';

import {
  Button,
  Card,
  Column,
  IconTile,
  Initials,
  ItemSummary,
  Notice,
  Row,
  Text,
} from '@/components/common';
import { DestructiveAction } from '@/components/modal';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { dismissRejectedEvent, type RejectedClockEvent } from '@/services/api';
import { joinDetails } from '@/utils/text';

import { getEventName, methodLabels, rejectionTexts } from '../timesheetText';

type RejectedEventProps = { event: RejectedClockEvent };

export function RejectedEventCard({ event, children }: PropsWithChildren<RejectedEventProps>) {
  const { formatDateTime } = useFormatters();
  const { staff, occurredAt, method, device, reason } = event;
  return (
    <Card>
      <ItemSummary
        leading={staff ? <Initials name={staff.name} /> : <IconTile icon="help" tone="neutral" />}
        subtitle={joinDetails(getEventName(event), occurredAt ? formatDateTime(occurredAt) : 'Time unknown')}
        title={staff?.name ?? 'Unknown person'}
      />
      <Notice tone="warning" {...rejectionTexts[reason]} />
      <Text color="textMuted" variant="caption">
        {joinDetails(`Saved offline on ${device.name}`, method && methodLabels[method])}
      </Text>
      {children}
    </Card>
  );
}

export function RejectedEventActions({ event }: RejectedEventProps) {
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
