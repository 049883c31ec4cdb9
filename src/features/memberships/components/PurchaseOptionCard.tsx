import { Badge, Card, CheckMarkCard, ItemSummary, Row } from '@/components/common';
import { DetailsBadge } from '@/features/pets/components/DetailsBadge';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import type { PurchaseOption } from '@/services/api';
import { formatDate } from '@/utils/dates';

type PurchaseOptionCardProps = { option: PurchaseOption; selected: boolean; onPress: () => void };

export function PurchaseOptionCard({
  option: { pet, validThrough, missingFields },
  selected,
  onPress,
}: PurchaseOptionCardProps) {
  if (validThrough) {
    return (
      <Card muted>
        <ItemSummary
          leading={<PetPortrait pet={pet} size={56} />}
          subtitle="Already a member"
          title={pet.name}
          titleVariant="heading"
        />
        <Row>
          <Badge icon="ribbon" label={`Valid through ${formatDate(validThrough)}`} tone="purple" />
        </Row>
      </Card>
    );
  }
  return (
    <CheckMarkCard
      leading={<PetPortrait pet={pet} selected={selected} size={56} />}
      onPress={onPress}
      role="checkbox"
      selected={selected}
      title={pet.name}
      titleVariant="heading"
    >
      {missingFields.length > 0 && (
        <Row>
          <DetailsBadge isComplete={false} />
        </Row>
      )}
    </CheckMarkCard>
  );
}
