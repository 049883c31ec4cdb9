import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, IconTile, ItemSummary, Row, Section } from '@/components/common';
import { useScheduleFormatters } from '@/features/admin/hooks/useScheduleFormatters';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Appointment, Assignment, BoardOwner } from '@/services/api';
import { joinDetails } from '@/utils/text';

import { CancellationSheet } from './CancellationSheet';
import { ReassignmentSheet } from './ReassignmentSheet';

type ScheduleSectionProps = { appointment: Appointment; owner: BoardOwner };

export function ScheduleSection({ appointment, owner }: ScheduleSectionProps) {
  const { formatRelativeDay, formatTimeRange } = useScheduleFormatters();
  const isEditable = appointment.status === 'scheduled' || appointment.status === 'checked_in';
  const describeAssignment = ({ start, end, staff, room }: Assignment) =>
    `${formatTimeRange(start, end)}\n${joinDetails(staff?.name, room?.name)}`;

  return (
    <Section title={formatRelativeDay(appointment.start)}>
      <Card>
        <ItemSummary
          leading={<IconTile icon="calendar" />}
          subtitle={describeAssignment(appointment)}
          title={appointment.service.name}
        />
        {appointment.addOns.map((addOn) => (
          <ItemSummary
            key={addOn.id}
            leading={<IconTile icon="sparkles" tone="pink" />}
            subtitle={describeAssignment(addOn)}
            title={addOn.name}
          />
        ))}
        {isEditable && <ScheduleActions appointment={appointment} owner={owner} />}
      </Card>
    </Section>
  );
}

function ScheduleActions({ appointment, owner }: ScheduleSectionProps) {
  const navigation = useStackNavigation();
  const [openSheet, setOpenSheet] = useState<'reassignment' | 'cancellation' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const buttonProps = { size: 'compact', style: styles.button, variant: 'soft' } as const;

  return (
    <Row gap="sm" wrap>
      <Button
        {...buttonProps}
        icon="swap-horizontal"
        label="Reassign"
        onPress={() => setOpenSheet('reassignment')}
      />
      {appointment.status === 'scheduled' && (
        <>
          <Button
            {...buttonProps}
            icon="time-outline"
            label="Move"
            onPress={() => navigation.navigate('MoveAppointment', { appointmentId: appointment.id })}
          />
          <Button
            {...buttonProps}
            icon="close-circle-outline"
            label="Cancel appointment"
            onPress={() => setOpenSheet('cancellation')}
            variant="destructiveSoft"
          />
        </>
      )}
      {openSheet === 'reassignment' && <ReassignmentSheet appointment={appointment} onClose={closeSheet} />}
      {openSheet === 'cancellation' && (
        <CancellationSheet appointment={appointment} onClose={closeSheet} owner={owner} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexBasis: '40%', flexGrow: 1 },
});
