import { useState } from 'react';

import { Badge, type BadgeProps, Button, IconTile, ListGroup, ListRow, Section } from '@/components/common';
import { useIsManager } from '@/features/admin/hooks/useIsManager';
import type { Membership } from '@/services/api';
import { formatDate } from '@/utils/dates';

import { MembershipCancellationSheet } from './MembershipCancellationSheet';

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
        <MembershipCancellationSheet
          membership={membershipToCancel}
          onClose={() => setMembershipToCancel(null)}
        />
      )}
    </Section>
  );
}
