import { EmptySectionCard, ListGroup, ListRow, Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import type { AdminAddOn } from '@/services/api';
import { formatDuration } from '@/utils/dates';

import { ResourceBadges } from './ResourceBadges';

type AddOnListProps = { addOns: AdminAddOn[]; onEdit: (addOn: AdminAddOn) => void };

export function AddOnList({ addOns, onEdit }: AddOnListProps) {
  const { formatShortMoney } = useFormatters();
  if (addOns.length === 0) {
    return (
      <EmptySectionCard
        heading={{ title: 'No add-ons yet', icon: 'sparkles', tone: 'warning' }}
        message="Add extras, like a nail trim, for owners to pick at check-in."
      />
    );
  }
  return (
    <ListGroup>
      {addOns.map((addOn) => (
        <ListRow
          key={addOn.id}
          onPress={() => onEdit(addOn)}
          subtitle={formatDuration(addOn.durationMin)}
          title={addOn.name}
          trailing={<Text variant="label">{formatShortMoney(addOn.price)}</Text>}
        >
          <ResourceBadges record={addOn} />
        </ListRow>
      ))}
    </ListGroup>
  );
}
