import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { Button, Notice, Row } from '@/components/common';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { type ClockAction, createClockEvent } from '../clockEvents';
import { type ClockEvent, enqueueEvent } from '../clockQueue';
import { clockActionLabels } from '../clockText';
import type { PinOrBadge } from '../credential';
import { useClockQueue } from '../hooks/useClockQueue';

type OfflineClockButtonsProps = { credential: PinOrBadge; disabled?: boolean };

/** Offers both actions, because only the server knows who holds `credential` and whether they are clocked in. */
export function OfflineClockButtons({ credential, disabled = false }: OfflineClockButtonsProps) {
  const navigation = useStackNavigation();
  const queue = useClockQueue();
  const saveEvent = useMutation({
    mutationFn: (event: ClockEvent) => enqueueEvent(queue, event, credential),
    onSuccess: (_, event) => navigation.replace('ClockConfirmation', { result: { status: 'queued', event } }),
  });

  const getActionProps = (action: ClockAction) => ({
    disabled: disabled || saveEvent.isPending,
    label: clockActionLabels[action],
    onPress: () => saveEvent.mutate(createClockEvent(action)),
    style: styles.button,
  });

  return (
    <>
      {saveEvent.isError && (
        <Notice message="This device couldn't save the time. Try again, or tell your manager." tone="error" />
      )}
      <Row>
        <Button {...getActionProps('in')} />
        <Button variant="outline" {...getActionProps('out')} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
