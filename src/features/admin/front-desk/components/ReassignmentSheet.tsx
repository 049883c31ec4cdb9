import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, ErrorNotice, Initials, QueryContent } from '@/components/common';
import { Sheet } from '@/components/modal';
import { RadioCard, RadioSection } from '@/features/admin/components/RadioCard';
import {
  type Appointment,
  listReassignmentOptionsOptions,
  reassignAppointmentMutation,
  type Reassignment,
} from '@/services/api';
import { waitForRefetch } from '@/services/queryClient';

type ReassignmentSheetProps = { appointment: Appointment; onClose: () => void };

export function ReassignmentSheet({ appointment, onClose }: ReassignmentSheetProps) {
  const path = { appointment_id: appointment.id };
  const optionsQuery = useQuery(listReassignmentOptionsOptions({ path }));
  const reassign = useMutation({ ...reassignAppointmentMutation(), onSettled: waitForRefetch });
  const [changes, setChanges] = useState<Reassignment>({});
  const { staffId, roomId } = { ...appointment, ...changes };

  const footer = (
    <>
      <ErrorNotice error={reassign.error} />
      <Button
        disabled={staffId === appointment.staffId && roomId === appointment.roomId}
        label="Save changes"
        loading={reassign.isPending}
        onPress={() => reassign.mutate({ path, body: changes }, { onSuccess: onClose })}
      />
    </>
  );
  return (
    <Sheet footer={footer} onClose={onClose} title={`Reassign ${appointment.pet.name}`}>
      <QueryContent query={optionsQuery}>
        {({ staff, rooms }) => (
          <>
            {staff.length > 0 && (
              <RadioSection title="Staff member">
                {staff.map(({ id, name, available, clockedIn }) => (
                  <RadioCard
                    key={id}
                    leading={<Initials name={name} size={40} />}
                    onPress={() => setChanges({ ...changes, staffId: id })}
                    selected={id === staffId}
                    subtitle={clockedIn ? 'Clocked in' : 'Not clocked in'}
                    title={name}
                    unavailableReason={available ? undefined : 'Busy'}
                  />
                ))}
              </RadioSection>
            )}
            <RadioSection title="Room">
              {rooms.map(({ id, name, available }) => (
                <RadioCard
                  key={id}
                  onPress={() => setChanges({ ...changes, roomId: id })}
                  selected={id === roomId}
                  title={name}
                  unavailableReason={available ? undefined : 'Full'}
                />
              ))}
            </RadioSection>
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
