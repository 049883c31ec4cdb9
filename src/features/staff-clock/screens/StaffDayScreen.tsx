import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, ErrorNotice, Notice, Section } from '@/components/common';
import { StepScreen } from '@/components/layout';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToday } from '@/hooks/useWallClock';
import { type ClockStatus, getClockStatusOptions } from '@/services/api';
import { formatDay } from '@/utils/dates';
import { getFirstName } from '@/utils/text';

import { createClockEvent, sendClockEvent } from '../clockEvents';
import { clockActionLabels } from '../clockText';
import { AssignedPets } from '../components/AssignedPets';
import { ClockStatusSummary } from '../components/ClockStatusSummary';
import { StaleEntrySheet } from '../components/StaleEntrySheet';
import type { PinOrBadge } from '../credential';
import { useClockQueue } from '../hooks/useClockQueue';

type StaffDayScreenProps = StaticScreenProps<{
  initialStatus: ClockStatus;
  /** Queued with the event if the server stops answering. */
  credential: PinOrBadge;
}>;

export function StaffDayScreen({ route }: StaffDayScreenProps) {
  const { initialStatus, credential } = route.params;
  const navigation = useStackNavigation();
  const { isWide } = useScreenSize();
  const today = useToday();
  const queue = useClockQueue();
  const [isEnteringEndTime, setIsEnteringEndTime] = useState(false);
  const { data: staff } = useQuery({
    ...getClockStatusOptions(),
    initialData: initialStatus,
    staleTime: Infinity,
  });
  const action = staff.clockedIn ? 'out' : 'in';
  const sendEvent = useMutation({
    mutationFn: () => sendClockEvent(queue, createClockEvent(action), credential),
    onSuccess: (result) => navigation.replace('ClockConfirmation', { result }),
  });
  const greeting = `Hi, ${getFirstName(staff.name)}`;

  const footer = staff.staleEntry ? (
    <>
      <Notice
        message="Tell us when it ended, then clock in."
        title="Your last shift is still open"
        tone="warning"
      />
      <Button label="Enter end time" onPress={() => setIsEnteringEndTime(true)} />
    </>
  ) : (
    <>
      {initialStatus.staleEntry && (
        <Notice message="Clock in if you're starting a shift now." title="End time saved" tone="success" />
      )}
      <ErrorNotice error={sendEvent.error} />
      <Button label={clockActionLabels[action]} loading={sendEvent.isPending} onPress={sendEvent.mutate} />
    </>
  );
  return (
    <StepScreen
      contentHasTitle
      flowName="Staff clock"
      footer={footer}
      isNavigationLocked={sendEvent.isPending}
      subtitle={formatDay(today)}
      title={greeting}
    >
      <ClockStatusSummary heading={isWide ? staff.name : greeting} staff={staff} />
      <Section title="Your pets today">
        <AssignedPets />
      </Section>
      {isEnteringEndTime && staff.staleEntry && (
        <StaleEntrySheet onClose={() => setIsEnteringEndTime(false)} staleEntry={staff.staleEntry} />
      )}
    </StepScreen>
  );
}
