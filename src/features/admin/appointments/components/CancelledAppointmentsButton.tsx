import { useState } from 'react';

import { Button, ListGroup } from '@/components/common';
import { Sheet } from '@/components/modal';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Booking } from '@/services/api';

import { AgendaRow } from './AgendaRow';

/** Cancelled appointments hold no time, so they are listed in a sheet instead of in the day's columns. */
export function CancelledAppointmentsButton({ bookings }: { bookings: Booking[] }) {
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openDetails(appointmentId: string) {
    setIsOpen(false);
    navigation.navigate('AppointmentDetails', { appointmentId });
  }

  return (
    <>
      <Button
        label={`${bookings.length} cancelled`}
        onPress={() => setIsOpen(true)}
        size="compact"
        variant="link"
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)} title="Cancelled appointments">
          <ListGroup>
            {bookings.map((booking) => (
              <AgendaRow
                booking={booking}
                description={booking.service.name}
                end={booking.end}
                key={booking.id}
                onPress={() => openDetails(booking.id)}
                start={booking.start}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
