import { Badge, CheckMarkCard, Column, Icon, IconTile, Row, Text } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import type { MembershipPlan, Service } from '@/services/api';
import { isZeroAmount } from '@/utils/money';
import { formatCount } from '@/utils/text';

import { getBreakEvenVisitCount } from '../breakEven';

type PlanCardProps = {
  plan: MembershipPlan;
  coveredServices: Service[];
  selected: boolean;
  onPress: () => void;
};

export function PlanCard({ plan, coveredServices, selected, onPress }: PlanCardProps) {
  const { formatShortMoney } = useFormatters();
  const servicePrices = coveredServices.map(({ price }) => price);
  const breakEvenVisitCount = getBreakEvenVisitCount(plan, servicePrices);

  return (
    <CheckMarkCard
      leading={<IconTile fill={selected ? 'surface' : undefined} icon="ribbon" tone="purple" />}
      onPress={onPress}
      role="radio"
      selected={selected}
      title={plan.name}
      titleVariant="heading"
    >
      <Column gap="xs">
        <Row align="baseline" gap="sm" wrap>
          <Text variant="display">{isZeroAmount(plan.price) ? 'Free' : formatShortMoney(plan.price)}</Text>
          <Text color="textMuted">for {formatCount(plan.periodDays, 'day')}</Text>
        </Row>
        {coveredServices.map(({ id, name, price }) => (
          <Row align="flex-start" gap="sm" key={id}>
            <Icon color="success" name="checkmark-circle" size={18} />
            <Column fill>
              <Text variant="caption">
                {name}, usually {formatShortMoney(price)} a visit
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
      {breakEvenVisitCount !== null && (
        <Row>
          <Badge label={`Pays for itself in ${formatCount(breakEvenVisitCount, 'visit')}`} tone="success" />
        </Row>
      )}
    </CheckMarkCard>
  );
}
