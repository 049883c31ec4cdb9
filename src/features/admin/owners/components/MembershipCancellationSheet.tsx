import { useMutation } from '@tanstack/react-query';

import { Text } from '@/components/common';
import { FormSheet, TextField } from '@/components/form';
import { useApiForm } from '@/hooks/useApiForm';
import { cancelMembershipMutation, type Membership, zMembershipCancellation } from '@/services/api';

type MembershipCancellationSheetProps = { membership: Membership; onClose: () => void };

export function MembershipCancellationSheet({ membership, onClose }: MembershipCancellationSheetProps) {
  const cancelMembership = useMutation(cancelMembershipMutation());
  const form = useApiForm({
    schema: zMembershipCancellation,
    defaultValues: { reason: '' },
    onSubmit: (body) => cancelMembership.mutateAsync({ path: { membership_id: membership.id }, body }),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      destructive
      form={form}
      onClose={onClose}
      submitLabel="Yes, cancel it"
      title={`Cancel ${membership.pet.name}'s ${membership.plan.name}?`}
    >
      <Text color="textMuted">It ends at once. To give money back, refund its payment in Payments.</Text>
      <TextField control={form.control} label="Reason" name="reason" />
    </FormSheet>
  );
}
