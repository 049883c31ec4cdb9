import { Button, EmptySectionCard, ListGroup, ListRow, Section } from '@/components/common';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { OwnerDetails } from '@/services/api';
import { joinDetails } from '@/utils/text';

export function UpcomingAppointmentsSection({ owner }: { owner: OwnerDetails }) {
  const navigation = useStackNavigation();
  const { formatDateTime } = useFormatters();
  const openBooking = () => navigation.push('BookAppointment', { ownerId: owner.id });

  return (
    <Section
      action={<Button icon="add" label="Book" onPress={openBooking} size="compact" variant="link" />}
      title="Upcoming appointments"
    >
      {owner.upcomingAppointments.length === 0 ? (
        <EmptySectionCard message="Nothing booked." />
      ) : (
        <ListGroup>
          {owner.upcomingAppointments.map(({ id, pet, service, staff, start }) => (
            <ListRow
              key={id}
              leading={<PetPortrait pet={pet} size={40} />}
              onPress={() => navigation.push('AppointmentDetails', { appointmentId: id })}
              subtitle={joinDetails(formatDateTime(start), staff?.name)}
              title={joinDetails(pet.name, service.name)}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
