import { useMutation } from '@tanstack/react-query';

import { Text } from '@/components/common';
import { FormSheet, TextField } from '@/components/form';
import { useApiForm } from '@/hooks/useApiForm';
import {
  type Appointment,
  type BoardOwner,
  cancelAppointmentMutation,
  zBookingCancellation,
} from '@/services/api';
import { waitForRefetch } from '@/services/queryClient';

type CancellationSheetProps = { appointment: Appointment; owner: BoardOwner; onClose: () => void };

export function CancellationSheet({ appointment, owner, onClose }: CancellationSheetProps) {
  const cancelAppointment = useMutation(cancelAppointmentMutation());
  const form = useApiForm({
    schema: zBookingCancellation,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) =>
      cancelAppointment
        .mutateAsync({ path: { appointment_id: appointment.id }, body: { reason: reason?.trim() || null } })
        .then(waitForRefetch),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      destructive
      form={form}
      onClose={onClose}
      submitLabel="Yes, cancel it"
      title={`Cancel ${appointment.pet.name}'s appointment?`}
    >
      <Text color="textMuted">
        {owner.email
          ? `The time becomes free, and we'll e-mail ${owner.fullName}.`
          : `The time becomes free. ${owner.fullName} has no e-mail address, so please let them know.`}
      </Text>
      <TextField control={form.control} hint="Optional. Only staff see it." label="Reason" name="reason" />
    </FormSheet>
  );
}
