import { Badge, Card, Icon, ItemSummary, Row } from '@/components/common';
import { useToday } from '@/hooks/useWallClock';
import type { Membership, Pet } from '@/services/api';
import { formatDate } from '@/utils/dates';

import { describePet } from '../petText';

import { DetailsBadge } from './DetailsBadge';
import { PetPortrait } from './PetPortrait';

type PetCardProps = {
  pet: Pet;
  /** The household's memberships; the card shows this pet's active ones. */
  memberships: Membership[];
  onPress: () => void;
};

export function PetCard({ pet, memberships, onPress }: PetCardProps) {
  const today = useToday();
  const activeMemberships = memberships.filter(
    ({ petId, status }) => petId === pet.id && status === 'active',
  );
  return (
    <Card onPress={onPress}>
      <ItemSummary
        leading={<PetPortrait pet={pet} size={56} />}
        subtitle={describePet(pet, today)}
        title={pet.name}
        titleVariant="heading"
        trailing={<Icon color="inputBorder" name="chevron-forward" />}
      />
      <Row gap="sm" wrap>
        <DetailsBadge isComplete={pet.missingFields.length === 0} />
        {activeMemberships.map(({ id, plan, endsOn }) => (
          <Badge icon="ribbon" key={id} label={`${plan.name} through ${formatDate(endsOn)}`} tone="purple" />
        ))}
      </Row>
    </Card>
  );
}
