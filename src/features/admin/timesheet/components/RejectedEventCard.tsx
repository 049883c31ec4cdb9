import type { PropsWithChildren } from 'react';

import { Card, IconTile, Initials, ItemSummary, Notice, Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import type { RejectedClockEvent } from '@/services/api';
import { joinDetails } from '@/utils/text';

import { getEventName, methodLabels, rejectionTexts } from '../timesheetText';

export function RejectedEventCard({ event, children }: PropsWithChildren<{ event: RejectedClockEvent }>) {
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
