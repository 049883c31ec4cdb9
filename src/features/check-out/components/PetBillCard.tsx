import { Badge, CheckMarkCard, Column, Divider, Icon, Row, Text } from '@/components/common';
import { LineItemRows } from '@/features/payments/components/LineItemRows';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { useFormatters } from '@/hooks/useFormatters';
import type { LineItem, Visit } from '@/services/api';
import { getServerTime } from '@/stores/deviceStore';

import type { PetVisits } from '../petVisits';

type PetBillCardProps = PetVisits & { lineItems: LineItem[]; selected: boolean; onPress: () => void };

export function PetBillCard({ pet, visits, lineItems, selected, onPress }: PetBillCardProps) {
  const unfinishedVisit = visits.find(({ serviceInProgress }) => serviceInProgress);
  const isReady = !unfinishedVisit && visits.some(({ readyAt }) => readyAt !== null);

  return (
    <CheckMarkCard
      leading={<PetPortrait pet={pet} selected={selected} />}
      onPress={onPress}
      role="checkbox"
      selected={selected}
      subtitle={selected ? undefined : 'Staying for now'}
      title={pet.name}
      trailing={isReady && <Badge label="Ready" tone="success" />}
    >
      <Divider />
      <Column gap="sm">
        <LineItemRows lineItems={lineItems} />
      </Column>
      {unfinishedVisit && <NotReadyNote estimatedReadyAt={unfinishedVisit.estimatedReadyAt} />}
    </CheckMarkCard>
  );
}

function NotReadyNote({ estimatedReadyAt }: Pick<Visit, 'estimatedReadyAt'>) {
  const { formatTime } = useFormatters();
  const isEstimateAhead = estimatedReadyAt !== null && Date.parse(estimatedReadyAt) > getServerTime();
  return (
    <Row align="flex-start" gap="sm">
      <Icon color="warning" name="time" size={18} />
      <Column fill>
        <Text color="warning" variant="caption">
          Not ready {isEstimateAhead ? `until about ${formatTime(estimatedReadyAt)}` : 'yet'}. You can still
          check out now.
        </Text>
      </Column>
    </Row>
  );
}
