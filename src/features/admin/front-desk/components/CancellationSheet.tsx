import { Text } from '@/components/common';
import { FormSheet, TextField } from '@/components/form';
import { useRecordForm } from '@/hooks/useRecordForm';
import { type Appointment, type BoardOwner, cancelAppointment, zBookingCancellation } from '@/services/api';

type CancellationSheetProps = { appointment: Appointment; owner: BoardOwner; onClose: () => void };

export function CancellationSheet({ appointment, owner, onClose }: CancellationSheetProps) {
  const form = useRecordForm({
    schema: zBookingCancellation,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) =>
      cancelAppointment({
        path: { appointment_id: appointment.id },
        body: { reason: reason?.trim() || null },
      }),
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
