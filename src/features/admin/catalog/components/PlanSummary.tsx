import { useQuery } from '@tanstack/react-query';

import { Badge, IconTile, ItemSummary, Row } from '@/components/common';
import { listAdminServicesOptions, type MembershipPlan } from '@/services/api';
import { formatCount } from '@/utils/text';

import { PriceLine } from './PriceLine';

export function PlanSummary({ plan }: { plan: MembershipPlan }) {
  const { name, price, periodDays, coveredServiceIds, questions } = plan;
  const { data: services = [] } = useQuery(listAdminServicesOptions());
  const coveredServices = services.filter(({ id }) => coveredServiceIds.includes(id));
  return (
    <>
      <ItemSummary
        leading={<IconTile icon="ribbon" tone="purple" />}
        subtitle={questions.length > 0 ? formatCount(questions.length, 'question') : 'No questions'}
        title={name}
      />
      <PriceLine period={formatCount(periodDays, 'day')} price={price} />
      <Row gap="sm" wrap>
        {coveredServices.map((service) => (
          <Badge icon="checkmark-circle" key={service.id} label={service.name} tone="success" />
        ))}
        {coveredServiceIds.length === 0 && <Badge label="Covers no services" tone="neutral" />}
      </Row>
    </>
  );
}
