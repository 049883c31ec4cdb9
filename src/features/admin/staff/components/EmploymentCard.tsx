import { useMutation } from '@tanstack/react-query';

import { Button, Card, ErrorNotice, Text } from '@/components/common';
import { DestructiveAction } from '@/components/modal';
import { archiveStaff, type Staff, updateStaff } from '@/services/api';

export function EmploymentCard({ staff, onDeleted }: { staff: Staff; onDeleted: () => void }) {
  const path = { staff_id: staff.id };
  const reactivateStaff = useMutation({ mutationFn: () => updateStaff({ path, body: { active: true } }) });
  const shiftWarning = staff.clockedInSince ? ' Their shift ends now and is marked for review.' : '';

  return (
    <Card>
      <Text color="textMuted" variant="caption">
        {staff.active
          ? 'Deactivate someone who is away for a while. Delete someone who has left for good.'
          : "While inactive, they can't clock in and get no new bookings."}
      </Text>
      <ErrorNotice error={reactivateStaff.error} />
      {staff.active ? (
        <DestructiveAction
          confirmLabel="Yes, deactivate"
          icon="pause"
          label="Deactivate"
          message={`Their PIN and badge stop working until you reactivate them.${shiftWarning}`}
          onConfirm={() => updateStaff({ path, body: { active: false } })}
          title={`Deactivate ${staff.name}?`}
        />
      ) : (
        <Button
          icon="play"
          label="Reactivate"
          loading={reactivateStaff.isPending}
          onPress={reactivateStaff.mutate}
          size="compact"
          variant="soft"
        />
      )}
      <DestructiveAction
        confirmLabel="Yes, delete"
        label="Delete staff member"
        message="Their PIN and badge stop working for good. Their hours stay in the timesheet."
        onConfirm={() => archiveStaff({ path })}
        onSuccess={onDeleted}
        title={`Delete ${staff.name}?`}
      />
    </Card>
  );
}
