import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, Card, Initials, ItemSummary } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { SplitColumns } from '@/features/admin/components/SplitColumns';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocation } from '@/hooks/useLocation';
import {
  bookAppointmentMutation,
  type BookAppointmentData,
  type Booking,
  isRefusal,
  type OwnerDetails,
} from '@/services/api';
import { formatPhone } from '@/utils/phones';

import { useSlotSelection } from '../hooks/useSlotSelection';

import { BookingConfirmation } from './BookingConfirmation';
import { PetPicker } from './PetPicker';
import { ServicePicker } from './ServicePicker';
import { SlotFooter } from './SlotFooter';
import { SlotPicker } from './SlotPicker';

export const BOOKING_TITLE = 'Book appointment';

export type BookingFormProps = { owner: OwnerDetails; initialDate?: string; onChangeOwner: () => void };

export function BookingForm({ owner, initialDate, onChangeOwner }: BookingFormProps) {
  const { formatTime } = useFormatters();
  const pets = owner.pets.filter(({ archived }) => !archived);
  const [petId, setPetId] = useState(pets.length === 1 ? pets[0]?.id : undefined);
  const [serviceId, setServiceId] = useState<string>();
  const selection = useSlotSelection({ serviceId, petId, initialDate });
  const { slot, staffId } = selection;
  const bookAppointment = useMutation(bookAppointmentMutation());
  const body = petId && serviceId && slot && { petId, serviceId, staffId, start: slot.start };

  function getButtonLabel(): string {
    if (!petId) return 'Choose a pet';
    if (!serviceId) return 'Choose a service';
    return slot ? `Book for ${formatTime(slot.start)}` : 'Choose a time';
  }

  function startNextBooking() {
    setServiceId(undefined);
    bookAppointment.reset();
  }

  const isOutcomeUnknown = bookAppointment.isError && !isRefusal(bookAppointment.error);
  const booking = isOutcomeUnknown
    ? findBooking(owner, bookAppointment.variables.body)
    : bookAppointment.data;

  if (booking) {
    return (
      <BookingConfirmation
        booking={booking}
        ownerEmail={owner.email}
        screenTitle={BOOKING_TITLE}
        title={`${booking.pet.name} is booked`}
      >
        <Button icon="add" label="Book another" onPress={startNextBooking} size="compact" variant="link" />
      </BookingConfirmation>
    );
  }
  return (
    <AdminScreen
      footer={
        <SlotFooter
          disabled={!body}
          error={bookAppointment.error}
          label={getButtonLabel()}
          loading={bookAppointment.isPending}
          onPress={() => body && bookAppointment.mutate({ body })}
          slot={slot}
        />
      }
      hasUnsavedChanges={slot !== undefined}
      title={BOOKING_TITLE}
    >
      <SplitColumns
        left={
          <>
            <OwnerCard onChange={onChangeOwner} owner={owner} />
            <PetPicker onSelect={setPetId} ownerId={owner.id} pets={pets} selectedId={petId} />
            <ServicePicker onSelect={setServiceId} selectedId={serviceId} />
          </>
        }
        right={<SlotPicker selection={selection} />}
      />
    </AdminScreen>
  );
}

/** Returns the appointment that `request` stored although its response was lost, once `owner` is refetched. */
function findBooking(owner: OwnerDetails, request: BookAppointmentData['body']): Booking | undefined {
  const appointment = owner.upcomingAppointments.find(
    ({ petId, serviceId, start }) =>
      petId === request.petId &&
      serviceId === request.serviceId &&
      Date.parse(start) === Date.parse(request.start),
  );
  return appointment && { ...appointment, ownerId: owner.id, ownerName: owner.fullName };
}

function OwnerCard({ owner, onChange }: { owner: OwnerDetails; onChange: () => void }) {
  const { country } = useLocation();
  return (
    <Card>
      <ItemSummary
        leading={<Initials name={owner.fullName} size={44} />}
        subtitle={formatPhone(owner.phone, country)}
        title={owner.fullName}
        trailing={
          <Button
            accessibilityLabel="Change owner"
            label="Change"
            onPress={onChange}
            size="compact"
            variant="soft"
          />
        }
      />
    </Card>
  );
}
