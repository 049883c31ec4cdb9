import { Card, Divider, IconTile, ItemSummary } from '@/components/common';
import { useScheduleFormatters } from '@/features/admin/hooks/useScheduleFormatters';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import type { Appointment } from '@/services/api';
import { joinDetails } from '@/utils/text';

export function AppointmentSummaryCard({ appointment }: { appointment: Appointment }) {
  const { pet, service, staff, room, start, estimatedReadyAt } = appointment;
  const { formatRelativeDay, formatTimeRange } = useScheduleFormatters();
  return (
    <Card>
      <ItemSummary
        leading={<PetPortrait pet={pet} />}
        subtitle={joinDetails(service.name, staff?.name, room?.name)}
        title={pet.name}
      />
      <Divider />
      <ItemSummary
        leading={<IconTile icon="calendar" />}
        subtitle={formatTimeRange(start, estimatedReadyAt)}
        title={formatRelativeDay(start)}
      />
    </Card>
  );
}
