import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import {
  Badge,
  type BadgeProps,
  Button,
  IconTile,
  ListGroup,
  ListRow,
  Section,
  Text,
} from '@/components/common';
import { FormSheet, TextField } from '@/components/form';
import { useIsManager } from '@/features/admin/hooks/useIsManager';
import { useApiForm } from '@/hooks/useApiForm';
import { cancelMembershipMutation, type Membership, zMembershipCancellation } from '@/services/api';
import { formatDate } from '@/utils/dates';

const badgesByStatus = {
  active: { label: 'Active', tone: 'success' },
  expired: { label: 'Ended', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'error' },
} satisfies Record<Membership['status'], BadgeProps>;

export function OwnerMembershipsSection({ memberships }: { memberships: Membership[] }) {
  const isManager = useIsManager();
  const [membershipToCancel, setMembershipToCancel] = useState<Membership | null>(null);
  if (memberships.length === 0) return null;

  return (
    <Section title="Memberships">
      <ListGroup>
        {memberships.map((membership) => (
          <ListRow
            key={membership.id}
            leading={<IconTile icon="ribbon" size={40} tone="purple" />}
            subtitle={`${formatDate(membership.startsOn)} – ${formatDate(membership.endsOn)}`}
            title={`${membership.plan.name} for ${membership.pet.name}`}
            trailing={<Badge {...badgesByStatus[membership.status]} />}
          >
            {isManager && membership.status === 'active' && (
              <Button
                label="Cancel membership"
                onPress={() => setMembershipToCancel(membership)}
                size="compact"
                variant="destructiveSoft"
              />
            )}
          </ListRow>
        ))}
      </ListGroup>
      {membershipToCancel && (
        <CancellationSheet membership={membershipToCancel} onClose={() => setMembershipToCancel(null)} />
      )}
    </Section>
  );
}

function CancellationSheet({ membership, onClose }: { membership: Membership; onClose: () => void }) {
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
