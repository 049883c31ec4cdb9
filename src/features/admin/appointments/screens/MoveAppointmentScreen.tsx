import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import { QueryFallback, Section } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { SplitColumns } from '@/features/admin/components/SplitColumns';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocation } from '@/hooks/useLocation';
import { type Appointment, getAppointmentCardDetailsOptions, moveAppointmentMutation } from '@/services/api';
import { getWallClock } from '@/utils/timeZones';

import { AppointmentSummaryCard } from '../components/AppointmentSummaryCard';
import { BookingConfirmation } from '../components/BookingConfirmation';
import { SlotFooter } from '../components/SlotFooter';
import { SlotPicker } from '../components/SlotPicker';
import { useSlotSelection } from '../hooks/useSlotSelection';

const TITLE = 'Move appointment';

export function MoveAppointmentScreen({ route }: StaticScreenProps<{ appointmentId: string }>) {
  const path = { appointment_id: route.params.appointmentId };
  const detailsQuery = useQuery(getAppointmentCardDetailsOptions({ path }));
  const details = detailsQuery.data;

  if (details?.appointment)
    return <MoveForm appointment={details.appointment} ownerEmail={details.owner.email} />;
  return (
    <AdminScreen title={TITLE}>
      <QueryFallback query={detailsQuery} />
    </AdminScreen>
  );
}

function MoveForm({ appointment, ownerEmail }: { appointment: Appointment; ownerEmail: string | null }) {
  const { id: appointmentId, serviceId, petId, pet } = appointment;
  const { timezone } = useLocation();
  const { formatTime } = useFormatters();
  const initialDate = getWallClock(appointment.start, timezone).date;
  const selection = useSlotSelection({ serviceId, petId, appointmentId, initialDate });
  const { slot, staffId } = selection;
  const moveAppointment = useMutation(moveAppointmentMutation());
  const isNoShow = appointment.status === 'no_show';
  const isChanged =
    slot !== undefined &&
    (Date.parse(slot.start) !== Date.parse(appointment.start) || slot.staffId !== appointment.staffId);

  function getButtonLabel(): string {
    if (!isChanged) return 'Choose a new time';
    return `${isNoShow ? 'Rebook for' : 'Move to'} ${formatTime(slot.start)}`;
  }

  if (moveAppointment.isSuccess) {
    return (
      <BookingConfirmation
        booking={moveAppointment.data}
        ownerEmail={ownerEmail}
        screenTitle={TITLE}
        title={`${pet.name} has a new time`}
      />
    );
  }
  return (
    <AdminScreen
      footer={
        <SlotFooter
          disabled={!isChanged}
          error={moveAppointment.error}
          label={getButtonLabel()}
          loading={moveAppointment.isPending}
          onPress={() =>
            slot &&
            moveAppointment.mutate({
              path: { appointment_id: appointmentId },
              body: { start: slot.start, staffId },
            })
          }
          slot={slot}
        />
      }
      hasUnsavedChanges={isChanged}
      title={TITLE}
    >
      <SplitColumns
        left={
          <Section title={isNoShow ? 'Missed appointment' : 'Current appointment'}>
            <AppointmentSummaryCard appointment={appointment} />
          </Section>
        }
        right={<SlotPicker selection={selection} />}
      />
    </AdminScreen>
  );
}
